import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { tickets } from '../../database/schema/index.js';

export async function hasTicket(database: Executor, tenantId: string, id: string): Promise<boolean> {
  return (await database.$count(tickets, and(eq(tickets.tenantId, tenantId), eq(tickets.id, id)))) > 0;
}

/** Returns false if the tenant already has a ticket with this id. */
export async function insertTicket(
  database: Executor,
  ticket: typeof tickets.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await database.insert(tickets).values(ticket).onConflictDoNothing();
  return rowCount === 1;
}
