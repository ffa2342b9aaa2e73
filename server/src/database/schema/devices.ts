import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { subscribers } from './subscribers.js';
import { tenants } from './tenants.js';

export const deviceKind = pgEnum('device_kind', ['ONT', 'router', 'STB', 'other']);
export const deviceState = pgEnum('device_state', ['stock', 'installed', 'returned']);

export const devices = pgTable(
  'devices',
  {
    ...tenantRecordColumns,
    serial: text().notNull(),
    ponSerial: text(),
    /** Twelve upper-case hexadecimal digits, without separators. */
    macAddress: text(),
    model: text().notNull(),
    kind: deviceKind().notNull(),
    state: deviceState().notNull().default('stock'),
    subscriberId: uuid(),
    createdAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    foreignKey({ columns: [table.tenantId], foreignColumns: [tenants.id] }),
    buildTenantForeignKey('devices_subscriber_fk', [table.tenantId, table.subscriberId], subscribers),
    uniqueIndex('devices_serial_key').on(table.tenantId, sql`lower(${table.serial})`),
    index('devices_subscriber_index')
      .on(table.tenantId, table.subscriberId)
      .where(sql`${table.subscriberId} is not null`),
    check(
      'devices_subscriber_check',
      sql`(${table.state} = 'installed') = (${table.subscriberId} is not null)`,
    ),
  ],
);
