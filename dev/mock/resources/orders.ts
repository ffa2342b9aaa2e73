import { randomUUID } from 'node:crypto';
import { Collection } from '../Collection';
import type { SeedScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';

/** The API exposes only an order's id and number, on its tasks. */
export const orders = new Collection<{ id: string; number: string }>('Order');

export function seedOrders(scope: SeedScope): void {
  for (const { number } of readSeedRecords<{ number: string }>(scope, 'orders')) {
    orders.insertRow(scope, { id: randomUUID(), number });
  }
}
