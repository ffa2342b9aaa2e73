import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { matchRecordKey } from '../../database/prepared-query.js';
import { orders, type OrderHistoryEntry } from '../../database/schema/index.js';
import { ORDER_PROJECTION } from './orders.projections.js';
import type { Order } from './orders.schemas.js';

const queryOrder = defineJsonQuery(
  'find_order',
  ORDER_PROJECTION,
  sql`${orders} where ${matchRecordKey(orders)}`,
);

export async function findOrder(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Order | undefined> {
  const [order] = await queryOrder(database, { tenantId, id });
  return order;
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
