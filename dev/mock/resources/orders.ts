import { randomUUID } from 'node:crypto';
import type { Order } from '@/types/subscribers';
import { advanceOrder } from '@/utils/orders/advanceOrder';
import { Collection } from '../Collection';
import type { SeedScope, WriteScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { getSubscriberId } from './subscribers';

export type OrderRow = Omit<Order, 'subscriber' | 'tasks'>;
type SeedOrder = Pick<Order, 'number' | 'type' | 'history'> & { accountNo: string };

export const orders = new Collection<OrderRow>('Order');

export function seedOrders(scope: SeedScope): void {
  for (const { accountNo, ...record } of readSeedRecords<SeedOrder>(scope, 'orders')) {
    orders.insertRow(scope, {
      ...record,
      id: randomUUID(),
      subscriberId: getSubscriberId(scope, accountNo),
      status: record.history.at(-1)?.status ?? 'new',
    });
  }
}

export function markOrderInProgress(scope: WriteScope, id: string): void {
  orders.updateRow(scope, id, advanceOrder(orders.getRow(scope, id), scope.actionTime));
}
