import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { escapeLikePattern } from '../../database/like-patterns.js';
import { bindParameter, TENANT_ID } from '../../database/prepared-query.js';
import { buildPrefixEnd, buildSearchKey } from '../../database/schema/columns.js';
import { ORDER_SUMMARY_PROJECTION } from './orders.projections.js';
import type { OrderSummary } from './orders.schemas.js';

// The trigram index reads every match before it returns the first. It is therefore left out for a query that is
// common among the highest numbers, and it omits each number's first character: a prefix such as "SO-5" can
// match most orders, and comes in order from a B-tree.

const RESULT_LIMIT = sql.raw('20');
const SAMPLE_SIZE = 1_000;
const TRIGRAM_LENGTH = 3;

const NUMBER_KEY = buildSearchKey(sql`number`);
const QUERY_KEY = buildSearchKey(bindParameter('query', 'text'));
const PATTERN = sql`(select lower(${sql.placeholder('pattern')}))`;
const TENANT_ORDERS = sql`select id, ${NUMBER_KEY} as number_key from orders where tenant_id = ${TENANT_ID}`;
const SAMPLE_LIMIT = bindParameter('sampleSize', 'int');
const IS_SAMPLE_INSUFFICIENT = sql`${SAMPLE_LIMIT} is not null and (select count(*) from sample_matches) < ${RESULT_LIMIT}`;

const queryOrders = defineJsonQuery(
  'search_orders',
  ORDER_SUMMARY_PROJECTION,
  sql`(
      with sample_matches as (
        select * from (${TENANT_ORDERS} order by number_key desc limit ${SAMPLE_LIMIT}) as sample
        where number_key like ${PATTERN} limit ${RESULT_LIMIT}
      )
      select * from (
        (${TENANT_ORDERS} and lower(number) = lower(${bindParameter('query', 'text')}))
        union select * from sample_matches
        union (
          ${TENANT_ORDERS} and ${NUMBER_KEY} >= ${QUERY_KEY} and ${NUMBER_KEY} < ${buildPrefixEnd(QUERY_KEY)}
          order by number_key desc limit ${RESULT_LIMIT}
        )
        union (
          with infix_matches as materialized (
            ${TENANT_ORDERS} and ${IS_SAMPLE_INSUFFICIENT} and substr(lower(number), 2) like ${PATTERN}
          )
          select * from infix_matches order by number_key desc limit ${RESULT_LIMIT}
        )
      ) as candidates
      order by number_key = ${QUERY_KEY} desc, number_key desc limit ${RESULT_LIMIT}
    ) as matches
    join orders on orders.tenant_id = ${TENANT_ID} and orders.id = matches.id
    order by number_key = ${QUERY_KEY} desc, number_key desc`,
);

/** Lists the orders whose number contains `query`: an exact match, then the highest numbers. */
export function searchOrders(database: Executor, tenantId: string, query: string): Promise<OrderSummary[]> {
  // A shorter query cannot use the trigram index, so its sample has no limit.
  const sampleSize = query.length < TRIGRAM_LENGTH ? null : SAMPLE_SIZE;
  return queryOrders(database, { tenantId, query, sampleSize, pattern: `%${escapeLikePattern(query)}%` });
}
