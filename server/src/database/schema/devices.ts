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
import {
  buildSearchKey,
  buildTenantForeignKey,
  CURRENT_TIME,
  instant,
  tenantRecordColumns,
  transactionId,
} from './columns.js';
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
    /** The subscriber's `accountNo`, for the search index. Triggers maintain it. */
    subscriberAccountNo: text(),
    /** The transaction that last changed the row, for the stock sync. A trigger maintains it. */
    changeTransactionId: transactionId()
      .notNull()
      .default(sql`pg_current_xact_id()`),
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
    // An index of 4-byte hashes is a third the size of one on the text, which makes a large import faster.
    index('devices_pon_serial_hash_index')
      .on(sql`hashtext(lower(${table.ponSerial}))`)
      .where(sql`${table.ponSerial} is not null`),
    index('devices_mac_address_hash_index')
      .on(sql`hashtext(lower(${table.macAddress}))`)
      .where(sql`${table.macAddress} is not null`),
    index('devices_change_index').on(table.tenantId, table.state, table.changeTransactionId, table.id),
    // device-search.repository.ts repeats the expressions of these three indexes.
    index('devices_serial_search_index').on(
      table.tenantId,
      sql`length(${table.serial})`,
      sql`(${table.kind} = 'ONT')`,
      sql`(${table.state} = 'stock')`,
      buildSearchKey(table.serial),
    ),
    index('devices_model_search_index').on(
      table.tenantId,
      buildSearchKey(table.model),
      sql`(${table.kind} = 'ONT')`,
      sql`(${table.state} = 'stock')`,
      buildSearchKey(table.serial),
    ),
    index('devices_account_no_search_index')
      .on(
        table.tenantId,
        sql`length(${table.subscriberAccountNo})`,
        sql`(${table.kind} = 'ONT')`,
        buildSearchKey(table.serial),
        buildSearchKey(table.subscriberAccountNo),
      )
      .where(sql`${table.subscriberAccountNo} is not null`),
    check(
      'devices_subscriber_check',
      sql`(${table.state} = 'installed') = (${table.subscriberId} is not null)`,
    ),
  ],
);
