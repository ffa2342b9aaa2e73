import type { Order, OrderSummary } from '@/types/subscribers';
import { rankOrders } from '@/utils/orders/rankOrders';
import { MAX_RESULT_COUNT } from '@/utils/subscribers/searchText';
import { compareDueTimes } from '@/utils/tasks/compareDueTimes';
import { defineUserRoute, type Route } from '../http/routes';
import type { TenantScope } from '../scopes';
import { orders, type OrderRow } from './orders';
import { subscribers } from './subscribers';
import { buildTaskSummary, tasks } from './tasks';

function buildOrderSummary(
  scope: TenantScope,
  { id, number, type, status, subscriberId }: OrderRow,
): OrderSummary {
  return { id, number, type, status, subscriberId, subscriber: subscribers.getRow(scope, subscriberId) };
}

function buildOrder(scope: TenantScope, row: OrderRow): Order {
  const linkedTasks = tasks.listRows(scope).filter((task) => task.orderId === row.id);
  return {
    ...buildOrderSummary(scope, row),
    history: row.history,
    tasks: linkedTasks.map((task) => buildTaskSummary(scope, task)).sort(compareDueTimes),
  };
}

/** The seed creates all orders at one time, so the number decides which is the newest. */
function compareNewestFirst(left: OrderRow, right: OrderRow): number {
  return right.number.localeCompare(left.number);
}

export function listSubscriberOrders(scope: TenantScope, subscriberId: string): Order[] {
  const rows = orders.listRows(scope).filter((order) => order.subscriberId === subscriberId);
  return rows.sort(compareNewestFirst).map((row) => buildOrder(scope, row));
}

export const orderRoutes: Route[] = [
  defineUserRoute('searchOrders', (scope, { query }) => {
    const rows = rankOrders(orders.listRows(scope), query.q).slice(0, MAX_RESULT_COUNT);
    return { items: rows.map((row) => buildOrderSummary(scope, row)) };
  }),
  defineUserRoute('getOrder', (scope, { params }) => buildOrder(scope, orders.getRow(scope, params.id))),
];
