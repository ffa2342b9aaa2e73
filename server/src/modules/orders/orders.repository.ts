import { and, desc, eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { escapeLikePattern } from '../../database/like-patterns.js';
import { orders, subscribers, tasks, type OrderHistoryEntry } from '../../database/schema/index.js';
import type { Order, OrderSummary } from './orders.schemas.js';

const MAX_SEARCH_RESULT_COUNT = 20;

const SUBSCRIBER_JOIN = and(
  eq(subscribers.tenantId, orders.tenantId),
  eq(subscribers.id, orders.subscriberId),
);

/** Selects the orders that satisfy `condition`, newest first. */
async function selectOrders(database: Executor, tenantId: string, condition: SQL): Promise<Order[]> {
  const rows = await database
    .select({ order: orders, subscriber: subscribers, task: tasks })
    .from(orders)
    .innerJoin(subscribers, SUBSCRIBER_JOIN)
    .leftJoin(tasks, and(eq(tasks.tenantId, orders.tenantId), eq(tasks.orderId, orders.id)))
    .where(and(eq(orders.tenantId, tenantId), condition))
    .orderBy(desc(orders.createdAt), desc(orders.number), tasks.dueAt, tasks.id);

  const ordersById = new Map<string, Order>();
  for (const { order, subscriber, task } of rows) {
    const linkedTasks = ordersById.get(order.id)?.tasks ?? [];
    if (task) linkedTasks.push({ ...task, subscriber });
    ordersById.set(order.id, { ...order, subscriber, tasks: linkedTasks });
  }
  return [...ordersById.values()];
}

export async function findOrder(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Order | undefined> {
  const [order] = await selectOrders(database, tenantId, eq(orders.id, id));
  return order;
}

export function listSubscriberOrders(
  database: Executor,
  tenantId: string,
  subscriberIds: string[],
): Promise<Order[]> {
  return selectOrders(database, tenantId, inArray(orders.subscriberId, subscriberIds));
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
