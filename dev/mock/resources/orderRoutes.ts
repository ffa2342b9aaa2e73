import type { Order } from '@/types/subscribers';
import { compareDueTimes } from '@/utils/tasks/compareDueTimes';
import { defineUserRoute, type Route } from '../http/routes';
import type { TenantScope } from '../scopes';
import { orders, type OrderRow } from './orders';
import { subscribers } from './subscribers';
import { buildTaskSummary, tasks } from './tasks';

function buildOrder(scope: TenantScope, row: OrderRow): Order {
  const linkedTasks = tasks.listRows(scope).filter((task) => task.orderId === row.id);
  return {
    ...row,
    subscriber: subscribers.getRow(scope, row.subscriberId),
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
  defineUserRoute('getOrder', (scope, { params }) => buildOrder(scope, orders.getRow(scope, params.id))),
];
