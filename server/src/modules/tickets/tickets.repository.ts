import { and, desc, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { notes, subscribers, tickets } from '../../database/schema/index.js';
import { convertNoteRow, NOTE_RELATIONS } from '../notes/notes.repository.js';
import type { Ticket, TicketFields } from './tickets.schemas.js';

export const NEWEST_FIRST = [desc(tickets.createdAt), desc(tickets.id)];

function matchTicket(tenantId: string, id: string): SQL | undefined {
  return and(eq(tickets.tenantId, tenantId), eq(tickets.id, id));
}

export async function selectTickets(
  database: Executor,
  tenantId: string,
  condition: SQL | undefined,
  limit?: number,
): Promise<Ticket[]> {
  const rows = await database.query.tickets.findMany({
    where: and(eq(tickets.tenantId, tenantId), condition),
    orderBy: NEWEST_FIRST,
    limit,
    with: {
      subscriber: true,
      creator: { columns: { name: true } },
      task: { columns: { id: true, type: true, dueAt: true } },
      notes: { with: NOTE_RELATIONS, orderBy: notes.sequenceNumber },
    },
  });
  return rows.map((row) => ({ ...row, creatorName: row.creator.name, notes: row.notes.map(convertNoteRow) }));
}

export async function findTicket(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Ticket | undefined> {
  const [ticket] = await selectTickets(database, tenantId, eq(tickets.id, id));
  return ticket;
}

/** Lists the tickets that were raised from `tasks`, and the open and pending tickets of their subscribers. */
export function listOfflineTickets(
  database: Executor,
  tenantId: string,
  tasks: { id: string; subscriberId: string }[],
): Promise<Ticket[]> {
  const taskIds = tasks.map((task) => task.id);
  const subscriberIds = tasks.map((task) => task.subscriberId);
  return selectTickets(
    database,
    tenantId,
    and(
      inArray(tickets.subscriberId, subscriberIds),
      or(inArray(tickets.taskId, taskIds), inArray(tickets.status, ['open', 'pending'])),
    ),
  );
}

export async function hasTicket(database: Executor, tenantId: string, id: string): Promise<boolean> {
  return (await database.$count(tickets, matchTicket(tenantId, id))) > 0;
}

/** Locks the ticket until the transaction ends, and returns its editable fields. */
export async function lockTicketFields(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Record<string, string> | undefined> {
  const [fields] = await database
    .select({ status: tickets.status, priority: tickets.priority })
    .from(tickets)
    .where(matchTicket(tenantId, id))
    .for('no key update');
  return fields;
}

export async function updateTicketFields(
  database: Executor,
  tenantId: string,
  id: string,
  fields: TicketFields,
): Promise<void> {
  await database.update(tickets).set(fields).where(matchTicket(tenantId, id));
}

/** Returns false if the tenant already has a ticket with this id. */
export async function insertTicket(
  database: Executor,
  ticket: typeof tickets.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await database.insert(tickets).values(ticket).onConflictDoNothing();
  return rowCount === 1;
}

export async function hasSubscriber(database: Executor, tenantId: string, id: string): Promise<boolean> {
  return (
    (await database.$count(subscribers, and(eq(subscribers.tenantId, tenantId), eq(subscribers.id, id)))) > 0
  );
}
