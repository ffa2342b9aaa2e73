import { createSubscriber } from './records';
import { insertRow, insertRows } from './rows';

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

/** Adds "Note 0", the oldest, and its successors. */
export function createTicketNotes(ticket, noteCount) {
  const { id: ticketId, tenantId, createdBy: authorId, createdAt } = ticket;
  return insertRows(
    'notes',
    Array.from({ length: noteCount }, (_, index) => ({
      tenantId,
      ticketId,
      authorId,
      createdAt,
      body: `Note ${index}`,
    })),
  );
}
