import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { escapeLikePattern } from '../../database/like-patterns.js';
import { foldSearchText, parseNumberQuery } from '../../database/search-text.js';
import type { SubscriberSummary } from './subscribers.schemas.js';

// A common name matches too many subscribers to rank. The search collects candidates from its sources in
// order of relevance, stops reading at MAX_CANDIDATE_COUNT, and ranks only those.

const MAX_RESULT_COUNT = 20;
/** A subscriber can come from each of at most five sources, so this many hold MAX_RESULT_COUNT distinct ones. */
const MAX_CANDIDATE_COUNT = 5 * MAX_RESULT_COUNT;
const SAMPLE_SIZE = 2_000;
/** A shorter term has a trigram, which the index needs, only at the start of a word. */
const MIN_INFIX_LENGTH = 3;
/** Up to this length, a term occurs inside so many words that those could displace the words it starts. */
const MAX_AMBIGUOUS_LENGTH = 4;

const COLUMNS = sql`id, account_no, name, phone, address, plan, status, group_id, search_text`;

function splitTerms(foldedQuery: string): string[] {
  const number = parseNumberQuery(foldedQuery);
  return number ? [number] : foldedQuery.split(/\s+/).filter(Boolean);
}

function buildWordStartPattern(term: string): string {
  return `% ${escapeLikePattern(term)}%`;
}

function buildPattern(term: string): string {
  const isShortWord = term.length < MIN_INFIX_LENGTH && /^[\p{L}\p{N}]/u.test(term);
  return isShortWord ? buildWordStartPattern(term) : `%${escapeLikePattern(term)}%`;
}

function matchPatterns(patterns: string[]): SQL {
  // ORDER BY refuses the constant `false`.
  if (patterns.length === 0) return sql`1 = 0`;
  return sql.join(
    patterns.map((pattern) => sql`search_text like ${pattern}`),
    sql` and `,
  );
}

/**
 * The trigram index reads every match before it returns the first, so a sample of rows goes before it: a term
 * that is common enough to make the index slow fills the candidates from the sample.
 */
function selectMatches(tenantId: string, condition: SQL): SQL {
  // MATERIALIZED hides the outer limit, with which the planner prefers a sequential scan.
  return sql`
    (select * from (
      select ${COLUMNS} from subscribers where tenant_id = ${tenantId} order by id limit ${SAMPLE_SIZE}
    ) as sample where ${condition})
    union all
    (with matches as materialized (
      select ${COLUMNS} from subscribers where tenant_id = ${tenantId} and ${condition}
    ) select * from matches)`;
}

export async function buildSubscriberSearchStatement(
  database: Executor,
  tenantId: string,
  query: string,
): Promise<SQL> {
  const terms = splitTerms(await foldSearchText(database, query));
  const isAccountNo = sql`lower(account_no) = lower(${query})`;
  const phrase = terms.join(' ');
  const matchesWordStarts = matchPatterns(terms.map(buildWordStartPattern));
  const matchesTerms = matchPatterns(terms.map(buildPattern));
  const isAmbiguous = phrase.length >= MIN_INFIX_LENGTH && phrase.length <= MAX_AMBIGUOUS_LENGTH;
  const conditions = isAmbiguous ? [matchesWordStarts, matchesTerms] : [matchesTerms];
  const matchLists = conditions.map((condition) => selectMatches(tenantId, condition));

  return sql`
    select id, account_no as "accountNo", name, phone, address, plan, status, group_id as "groupId"
    from (
      select distinct on (id) * from (
        (select ${COLUMNS} from subscribers where tenant_id = ${tenantId} and ${isAccountNo})
        union all ${sql.join(matchLists, sql` union all `)}
        limit ${MAX_CANDIDATE_COUNT}
      ) as candidates
    ) as distinct_candidates
    order by ${isAccountNo} desc, starts_with(search_text, ${` ${phrase}`}) desc,
      (${matchesWordStarts}) desc, search_text collate "C"
    limit ${MAX_RESULT_COUNT}`;
}

/** Lists the subscribers that have every term of `query` in their name, account number, phone or address. */
export async function searchSubscribers(
  database: Executor,
  tenantId: string,
  query: string,
): Promise<SubscriberSummary[]> {
  const statement = await buildSubscriberSearchStatement(database, tenantId, query);
  return (await database.execute<SubscriberSummary>(statement)).rows;
}
