import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { orders, type OrderHistoryEntry } from '../../database/schema/index.js';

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
