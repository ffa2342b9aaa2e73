import { createDevice, createSubscriber } from './records';
import type { Row } from './rows';
import { createTask } from './tasks';

export const OLD_ONT_SERIAL = 'ALCLB2F4190E';
export const NEW_ONT_SERIAL = 'HWTC8A41F3D0';

/** Creates Priya Raman's ONT swap task, her installed ONTs and a replacement in stock. */
export async function createSwapTask(tenant: Row, technician: Row, oldSerials = [OLD_ONT_SERIAL]) {
  const subscriber = await createSubscriber(tenant, {
    name: 'Priya Raman',
    accountNo: '100517',
    address: '1290 Harbor View Drive',
    plan: 'Fiber 500',
  });
  const oldOnts = await Promise.all(
    oldSerials.map((serial) =>
      createDevice(tenant, { serial, model: 'G-140W-C', state: 'installed', subscriberId: subscriber.id }),
    ),
  );
  const newOnt = await createDevice(tenant, { serial: NEW_ONT_SERIAL });
  const task = await createTask(technician, { type: 'ont_swap', subscriberId: subscriber.id });
  return { task, subscriber, oldOnts, newOnt };
}

/** Creates a device that is installed for another subscriber. */
export async function createInstalledDevice(tenant: Row, values = {}) {
  const subscriber = await createSubscriber(tenant, { name: 'Marcus Lindqvist' });
  return createDevice(tenant, { state: 'installed', subscriberId: subscriber.id, ...values });
}
