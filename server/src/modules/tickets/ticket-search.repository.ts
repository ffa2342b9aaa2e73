import { and, desc, eq, gte, inArray, like, sql, type SQL } from 'drizzle-orm';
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

type TicketKey = Pick<Ticket, 'id' | 'createdAt'>;

/** Selects the page's newest tickets that satisfy `textCondition`. */
function selectTicketKeys(
  database: Executor,
  tenantId: string,
  { status, before, limit }: TicketSearch,
  textCondition?: SQL,
): Promise<TicketKey[]> {
  return database
    .select({ id: tickets.id, createdAt: tickets.createdAt })
    .from(tickets)
    .where(
      and(
        eq(tickets.tenantId, tenantId),
        status && eq(tickets.status, status),
        before && sql`(${tickets.createdAt}, ${tickets.id}) < (${before[0]}, ${before[1]})`,
        textCondition,
      ),
    )
    .orderBy(desc(tickets.createdAt), desc(tickets.id))
    .limit(limit);
}

/** Runs one query per table, because PostgreSQL uses no index for an OR across the two. */
async function listCandidates(
  database: Executor,
  tenantId: string,
  search: TicketSearch,
): Promise<TicketKey[]> {
  if (!search.text) return selectTicketKeys(database, tenantId, search);

  const pattern = sql`fold_search_text(${`%${escapeLikePattern(search.text)}%`})`;
  const subjectMatches = await selectTicketKeys(
    database,
    tenantId,
    search,
    like(tickets.searchText, pattern),
  );
  // If the subjects fill the page, no older ticket can be on it.
  const oldestOnPage = subjectMatches[search.limit - 1];
  const subscriberIds = database
    .select({ id: subscribers.id })
    .from(subscribers)
    .where(and(eq(subscribers.tenantId, tenantId), like(subscribers.searchText, pattern)));
  const matchesSubscriber = and(
    inArray(tickets.subscriberId, subscriberIds),
    oldestOnPage && gte(tickets.createdAt, oldestOnPage.createdAt),
  );
  return [...subjectMatches, ...(await selectTicketKeys(database, tenantId, search, matchesSubscriber))];
}

/** Lists the matching tickets, newest first. */
export async function searchTickets(
  database: Executor,
  tenantId: string,
  search: TicketSearch,
): Promise<Ticket[]> {
  const candidateIds = (await listCandidates(database, tenantId, search)).map(({ id }) => id);
  return (await listTicketsByIds(database, tenantId, candidateIds)).slice(0, search.limit);
}
