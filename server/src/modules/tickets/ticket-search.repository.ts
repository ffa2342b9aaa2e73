import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { escapeLikePattern } from '../../database/like-patterns.js';
import { foldSearchText, parseNumberQuery } from '../../database/search-text.js';
import { listTicketsByIds } from './tickets.repository.js';
import type { Ticket } from './tickets.schemas.js';

// The trigram index reads every match before it returns the first, so it is slow for a common term. The search
// first scans the newest tickets in the list's index, where a common term fills the page.

/** Scanning this many index entries takes about as long as the trigram index needs for a term that they miss. */
const SCAN_SIZE = 10_000;
const NEWEST_FIRST = sql`order by created_at desc, id desc`;

interface TicketSearch {
  text: string | undefined;
  status: Ticket['status'] | undefined;
  before: [createdAt: string, id: string] | undefined;
  limit: number;
}

/** Builds the FROM and WHERE clauses of the tickets that the page may hold, whatever their text. */
function buildSource(tenantId: string, { status, before }: TicketSearch): SQL {
  const source = sql`from tickets where tenant_id = ${tenantId}`;
  if (status) source.append(sql` and status = ${status}`);
  if (before) source.append(sql` and (created_at, id) < (${before[0]}, ${before[1]})`);
  return source;
}

function matchAnyTerm(terms: string[], matchTerm: (term: string) => SQL): SQL {
  return sql`(${sql.join(terms.map(matchTerm), sql` or `)})`;
}

function matchTicketText(term: string): SQL {
  const pattern = `%${escapeLikePattern(term)}%`;
  return sql`search_text like ${pattern} or subscriber_search_text like ${pattern}`;
}

function selectRecentMatches(source: SQL, terms: string[]): SQL {
  // `indexed_search_text` is null for a text that is too long for the index. The subquery then reads the row.
  return sql`
    select id from (
      select tenant_id, created_at, id, indexed_search_text ${source} ${NEWEST_FIRST} limit ${SCAN_SIZE}
    ) as recent
    where coalesce(
      ${matchAnyTerm(terms, (term) => sql`strpos(indexed_search_text, ${term}) > 0`)},
      (select ${matchAnyTerm(terms, matchTicketText)} from tickets where tenant_id = recent.tenant_id and id = recent.id)
    )`;
}

function selectAllMatches(source: SQL, terms: string[]): SQL {
  // MATERIALIZED hides the page's limit, with which the planner prefers to scan every ticket in order.
  return sql`
    with matches as materialized (select created_at, id ${source} and ${matchAnyTerm(terms, matchTicketText)})
    select id from matches`;
}

async function listPageIds(database: Executor, selection: SQL, limit: number): Promise<string[]> {
  const { rows } = await database.execute<{ id: string }>(sql`${selection} ${NEWEST_FIRST} limit ${limit}`);
  return rows.map(({ id }) => id);
}

async function listMatchingIds(
  database: Executor,
  tenantId: string,
  search: TicketSearch,
): Promise<string[]> {
  const { text, limit } = search;
  const source = buildSource(tenantId, search);
  if (!text) return listPageIds(database, sql`select id ${source}`, limit);

  const foldedText = await foldSearchText(database, text);
  // A subscriber's phone number is stored without spaces, and a subject may hold one with them.
  const terms = [...new Set([foldedText, parseNumberQuery(foldedText) ?? foldedText])];
  const recentIds = await listPageIds(database, selectRecentMatches(source, terms), limit);
  return recentIds.length === limit
    ? recentIds
    : listPageIds(database, selectAllMatches(source, terms), limit);
}

/** Lists the matching tickets, newest first. */
export async function searchTickets(
  database: Executor,
  tenantId: string,
  search: TicketSearch,
): Promise<Ticket[]> {
  return listTicketsByIds(database, tenantId, await listMatchingIds(database, tenantId, search));
}
