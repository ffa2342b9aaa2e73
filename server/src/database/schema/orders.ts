import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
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
    index('orders_number_search_index').using(
      'gin',
      table.tenantId,
      sql`lower(${table.number}) gin_trgm_ops`,
    ),
  ],
);
