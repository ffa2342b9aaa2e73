import { and, desc, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { escapeLikePattern } from '../../database/like-patterns.js';
import { subscribers, tickets } from '../../database/schema/index.js';
import { listTicketsByIds } from './tickets.repository.js';
import type { Ticket } from './tickets.schemas.js';

interface TicketSearch {
  text: string | undefined;
  status: Ticket['status'] | undefined;
  before: [createdAt: string, id: string] | undefined;
  limit: number;
}

/** Lists the matching tickets, newest first. */
export async function searchTickets(
  database: Executor,
  tenantId: string,
  { text, status, before, limit }: TicketSearch,
): Promise<Ticket[]> {
  const pageCondition = and(
    status && eq(tickets.status, status),
    before && sql`(${tickets.createdAt}, ${tickets.id}) < (${before[0]}, ${before[1]})`,
  );

  function selectIds(textCondition?: SQL) {
    return database
      .select({ id: tickets.id })
      .from(tickets)
      .where(and(eq(tickets.tenantId, tenantId), pageCondition, textCondition))
      .orderBy(desc(tickets.createdAt), desc(tickets.id))
      .limit(limit);
  }

  if (!text)
    return listTicketsByIds(
      database,
      tenantId,
      (await selectIds()).map(({ id }) => id),
    );
  const pattern = sql`fold_search_text(${`%${escapeLikePattern(text)}%`})`;
  const subscriberIds = database
    .select({ id: subscribers.id })
    .from(subscribers)
    .where(and(eq(subscribers.tenantId, tenantId), like(subscribers.searchText, pattern)));
  // One limited query per table, because PostgreSQL uses no index for an OR across the two.
  const candidates = await selectIds(like(tickets.searchText, pattern)).unionAll(
    selectIds(inArray(tickets.subscriberId, subscriberIds)),
  );
  const candidateIds = candidates.map(({ id }) => id);
  return (await listTicketsByIds(database, tenantId, candidateIds)).slice(0, limit);
}
