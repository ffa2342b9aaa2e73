import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { matchRecordKey, matchRecordKeys } from '../../database/prepared-query.js';
import { subscribers, tickets } from '../../database/schema/index.js';
import { TICKET_PROJECTION } from './tickets.projections.js';
import type { Ticket, TicketFields } from './tickets.schemas.js';

const queryTicket = defineJsonQuery(
  'find_ticket',
  TICKET_PROJECTION,
  sql`${tickets} where ${matchRecordKey(tickets)}`,
);

const queryTicketsByIds = defineJsonQuery(
  'list_tickets_by_ids',
  TICKET_PROJECTION,
  sql`${tickets} where ${matchRecordKeys(tickets)} order by created_at desc, id desc`,
);

function matchTicket(tenantId: string, id: string): SQL | undefined {
  return and(eq(tickets.tenantId, tenantId), eq(tickets.id, id));
}

export async function findTicket(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Ticket | undefined> {
  const [ticket] = await queryTicket(database, { tenantId, id });
  return ticket;
}

/** Lists the tickets in `ids`, newest first. */
export function listTicketsByIds(database: Executor, tenantId: string, ids: string[]): Promise<Ticket[]> {
  return queryTicketsByIds(database, { tenantId, ids });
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
