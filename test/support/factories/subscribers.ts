import { createTenantWithTechnician, createUser } from './accounts';
import { createDevice, createOrder, createSubscriber } from './records';
import type { Values } from './rows';
import { createTask } from './tasks';

const DAY_MS = 86_400_000;

export function buildPastInstant(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

interface ScenarioValues {
  role?: string;
  tenant?: Values;
  subscriber?: Values;
}

/** Creates Dana Okafor's account with an ONT and the scheduled order SO-10482, whose open task `user` has. */
export async function createAccountScenario({ role = 'technician', ...values }: ScenarioValues = {}) {
  const { tenant } = await createTenantWithTechnician(values.tenant);
  const user = await createUser(tenant, { role });
  const subscriber = await createSubscriber(tenant, {
    accountNo: '100482',
    balanceCents: 7900,
    ...values.subscriber,
  });
  await createDevice(tenant, { serial: 'HWTC8A41F2C7', state: 'installed', subscriberId: subscriber.id });
  const order = await createOrder(subscriber, {
    number: 'SO-10482',
    status: 'scheduled',
    history: [
      { status: 'new', at: buildPastInstant(8.2) },
      { status: 'scheduled', at: buildPastInstant(7.1) },
    ],
  });
  const task = await createTask(user, { status: 'open', subscriberId: subscriber.id, orderId: order.id });
  return { tenant, user, subscriber, order, task };
}
