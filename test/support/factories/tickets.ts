import { createSubscriber } from './records';
import { insertRow } from './rows';

/** Creates an open ticket of normal priority, by default for a new subscriber. */
export async function createTicket(creator, values = {}) {
  return insertRow('tickets', {
    tenantId: creator.tenantId,
    subscriberId: values.subscriberId ?? (await createSubscriber({ id: creator.tenantId })).id,
    subject: 'No light on the ONT',
    createdBy: creator.id,
    createdAt: new Date().toISOString(),
    ...values,
  });
}
