import type { Sql } from '@/database/LocalDatabase';
import { findRecord, replaceRecords, saveRecords } from '@/database/recordQueries';
import { findSyncState, saveSyncState } from '@/database/syncStateQueries';
import type { Ticket } from '@/types/tickets';
import { mergeOpenTickets, replaceTickets } from '@/utils/tickets/ticketRules';

/** How many tickets stay stored because the user listed, opened or changed them. */
export const MAX_RECENT_TICKET_COUNT = 300;

async function listRecentTicketIds(sql: Sql): Promise<string[]> {
  return (await findSyncState(sql, 'recentTicketIds')) ?? [];
}

export async function storeRecentTickets(sql: Sql, tickets: Ticket[]): Promise<void> {
  await saveRecords(sql, 'ticket', tickets);
  const recentIds = new Set([...tickets.map(({ id }) => id), ...(await listRecentTicketIds(sql))]);
  await saveSyncState(sql, 'recentTicketIds', [...recentIds].slice(0, MAX_RECENT_TICKET_COUNT));
}

/** Stores a ticket, and updates its summary in its account and its task if those are stored. */
export async function storeTicket(sql: Sql, ticket: Ticket): Promise<void> {
  await storeRecentTickets(sql, [ticket]);
  const { id, subscriberId, taskId, subject, status, priority, createdBy, createdAt } = ticket;
  const summaries = [{ id, subscriberId, taskId, subject, status, priority, createdBy, createdAt }];

  const account = await findRecord(sql, 'subscriber', subscriberId);
  if (account)
    await saveRecords(sql, 'subscriber', [{ ...account, openTickets: mergeOpenTickets(account, summaries) }]);
  const task = taskId && (await findRecord(sql, 'task', taskId));
  if (task) await saveRecords(sql, 'task', [{ ...task, tickets: replaceTickets(task.tickets, summaries) }]);
}

/** Stores the tickets of the user's tasks. Others are evicted, unless on screen, recent or holding input. */
export async function storeTaskTickets(sql: Sql, tickets: Ticket[], openRecordIds: string[]): Promise<void> {
  await replaceRecords(sql, 'ticket', tickets, [...openRecordIds, ...(await listRecentTicketIds(sql))]);
}
