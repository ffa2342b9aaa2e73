import { and, desc, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { escapeLikePattern } from '../../database/like-patterns.js';
import { defineJsonQuery, matchRecordKey } from '../../database/prepared-query.js';
import { orders, subscribers, type OrderHistoryEntry } from '../../database/schema/index.js';
import { ORDER_JSON } from './orders.projections.js';
import type { Order, OrderSummary } from './orders.schemas.js';

const MAX_SEARCH_RESULT_COUNT = 20;

const SUBSCRIBER_JOIN = and(
  eq(subscribers.tenantId, orders.tenantId),
  eq(subscribers.id, orders.subscriberId),
);

const queryOrder = defineJsonQuery('find_order', ORDER_JSON, sql`${orders} where ${matchRecordKey(orders)}`);

export async function findOrder(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Order | undefined> {
  const [order] = await queryOrder(database, { tenantId, id });
  return order;
}

/** Lists the orders whose number contains `query`: an exact match, then the highest numbers. */
export async function searchOrders(
  database: Executor,
  tenantId: string,
  query: string,
): Promise<OrderSummary[]> {
  const numberKey = sql`lower(${orders.number})`;
  const selectMatches = (condition: SQL) =>
    database
      .select({ order: orders, subscriber: subscribers })
      .from(orders)
      .innerJoin(subscribers, SUBSCRIBER_JOIN)
      .where(and(eq(orders.tenantId, tenantId), condition))
      .orderBy(desc(numberKey))
      .limit(MAX_SEARCH_RESULT_COUNT);
  const isExactMatch = eq(numberKey, sql`lower(${query})`);
  const containsQuery = like(numberKey, sql`lower(${`%${escapeLikePattern(query)}%`})`);

  const matchLists = await Promise.all([
    selectMatches(isExactMatch),
    selectMatches(sql`${containsQuery} and not ${isExactMatch}`),
  ]);
  return matchLists
    .flat()
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map(({ order, subscriber }) => ({ ...order, subscriber }));
}

/** Moves a new or scheduled order to `in_progress`. An order in another status is left unchanged. */
export async function markOrderInProgress(
  database: Executor,
  tenantId: string,
  id: string,
  at: string,
): Promise<void> {
  const entry: OrderHistoryEntry = { status: 'in_progress', at };
  await database
    .update(orders)
    .set({ status: entry.status, history: sql`${orders.history} || ${JSON.stringify([entry])}::jsonb` })
    .where(
      and(eq(orders.tenantId, tenantId), eq(orders.id, id), inArray(orders.status, ['new', 'scheduled'])),
    );
}
