import { createTenantWithTechnician } from './accounts';
import { createSubscriber } from './records';
import { insertRow, insertRows, type Row, type Values } from './rows';
import { createTask } from './tasks';

/** Creates a technician who has one task, for Dana Okafor. */
export async function createTextScenario(messagingEnabled: boolean, subscriberValues: Values = {}) {
  const { tenant, technician } = await createTenantWithTechnician({ messagingEnabled });
  const subscriber = await createSubscriber(tenant, subscriberValues);
  const task = await createTask(technician, { subscriberId: subscriber.id });
  return { tenant, technician, subscriber, task };
}

function buildText(sender: Row, subscriber: Row, values: Values): Values {
  return {
    tenantId: sender.tenantId,
    senderId: sender.id,
    subscriberId: subscriber.id,
    recipientNumber: subscriber.phone,
    body: 'Your visit is booked for Monday at 10:00 AM.',
    channel: 'service',
    status: 'sent',
    createdAt: new Date().toISOString(),
    ...values,
  };
}

export function createText(sender: Row, subscriber: Row, values: Values = {}): Promise<Row> {
  return insertRow('textMessages', buildText(sender, subscriber, values));
}

/** Creates "Text 0", the oldest, and its successors, a minute apart. */
export function createTextHistory(sender: Row, subscriber: Row, textCount: number): Promise<Row[]> {
  const texts = Array.from({ length: textCount }, (_, index) =>
    buildText(sender, subscriber, {
      body: `Text ${index}`,
      createdAt: new Date(Date.now() - (textCount - index) * 60_000).toISOString(),
    }),
  );
  return insertRows('textMessages', texts);
}
