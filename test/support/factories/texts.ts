import { createTenantWithTechnician } from './accounts';
import { createSubscriber } from './records';
import { insertRow, type Row, type Values } from './rows';
import { createTask } from './tasks';

/** Creates a technician who has one task, for Dana Okafor. */
export async function createTextScenario(messagingEnabled: boolean, subscriberValues: Values = {}) {
  const { tenant, technician } = await createTenantWithTechnician({ messagingEnabled });
  const subscriber = await createSubscriber(tenant, subscriberValues);
  const task = await createTask(technician, { subscriberId: subscriber.id });
  return { tenant, technician, subscriber, task };
}

export function createText(sender: Row, subscriber: Row, values: Values = {}): Promise<Row> {
  return insertRow('textMessages', {
    tenantId: sender.tenantId,
    senderId: sender.id,
    subscriberId: subscriber.id,
    recipientNumber: subscriber.phone,
    body: 'Your visit is booked for Monday at 10:00 AM.',
    channel: 'service',
    status: 'sent',
    createdAt: new Date().toISOString(),
    ...values,
  });
}
