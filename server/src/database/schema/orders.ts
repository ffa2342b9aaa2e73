import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  buildSearchKey,
  buildTenantForeignKey,
  CURRENT_TIME,
  instant,
  tenantRecordColumns,
} from './columns.js';
import { subscribers } from './subscribers.js';

export const orderStatus = pgEnum('order_status', [
  'new',
  'scheduled',
  'in_progress',
  'completed',
  'cancelled',
]);

export interface OrderHistoryEntry {
  status: (typeof orderStatus.enumValues)[number];
  at: string;
}

export const orders = pgTable(
  'orders',
  {
    ...tenantRecordColumns,
    number: text().notNull(),
    subscriberId: uuid().notNull(),
    type: text().notNull(),
    status: orderStatus().notNull().default('new'),
    history: jsonb().$type<OrderHistoryEntry[]>().notNull().default([]),
    createdAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('orders_subscriber_fk', [table.tenantId, table.subscriberId], subscribers),
    uniqueIndex('orders_number_key').on(table.tenantId, sql`lower(${table.number})`),
    index('orders_subscriber_index').on(table.tenantId, table.subscriberId),
    // order-search.repository.ts repeats the expressions of these two indexes.
    index('orders_number_prefix_index').on(table.tenantId, buildSearchKey(table.number)),
    index('orders_number_infix_index').using(
      'gin',
      table.tenantId,
      sql`substr(lower(${table.number}), 2) gin_trgm_ops`,
    ),
  ],
);
