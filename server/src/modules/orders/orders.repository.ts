import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { orders, subscribers, tasks, type OrderHistoryEntry } from '../../database/schema/index.js';
import type { Order } from './orders.schemas.js';

/** Selects the orders that satisfy `condition`, newest first. */
async function selectOrders(database: Executor, tenantId: string, condition: SQL): Promise<Order[]> {
  const rows = await database
    .select({ order: orders, subscriber: subscribers, task: tasks })
    .from(orders)
    .innerJoin(
      subscribers,
      and(eq(subscribers.tenantId, orders.tenantId), eq(subscribers.id, orders.subscriberId)),
    )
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
