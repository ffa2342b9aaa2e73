import type { UnsentChange } from '@/types/queue';
import type { Ticket } from '@/types/tickets';

export interface TicketEntry {
  record: Ticket;
  unsentChanges: UnsentChange[];
}

/**
 * Lists the server's tickets in their stored form, which holds the user's changes. It adds the stored tickets
 * that the server could not have listed as they are now: those with unsent changes or in `sentRecordIds`.
 */
export function mergeTicketEntries(
  remoteTickets: Ticket[],
  storedEntries: TicketEntry[],
  sentRecordIds: string[],
): TicketEntry[] {
  const entriesById = new Map<string, TicketEntry>(
    remoteTickets.map((record) => [record.id, { record, unsentChanges: [] }]),
  );
  for (const entry of storedEntries) {
    const { id } = entry.record;
    if (entriesById.has(id) || entry.unsentChanges.length > 0 || sentRecordIds.includes(id))
      entriesById.set(id, entry);
  }
  return [...entriesById.values()];
}
