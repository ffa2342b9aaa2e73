import { sql } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildSearchKey, buildTenantForeignKey, instant, tenantRecordColumns } from './columns.js';
import { tenants } from './tenants.js';
import { groups } from './users.js';

export const subscriberStatus = pgEnum('subscriber_status', ['active', 'suspended', 'cancelled']);

export const subscribers = pgTable(
  'subscribers',
  {
    ...tenantRecordColumns,
    accountNo: text().notNull(),
    name: text().notNull(),
    /** E.164 for a valid number, otherwise the provider's text; empty without a number. */
    phone: text().notNull().default(''),
    email: text(),
    address: text().notNull().default(''),
    plan: text().notNull().default(''),
    status: subscriberStatus().notNull().default('active'),
    groupId: uuid(),
    balanceCents: bigint({ mode: 'number' }).notNull().default(0),
    lastPaymentAt: instant(),
    /** Every word has a space before it. The migration `search_functions` defines `fold_search_text`. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`fold_search_text(' ' || name || ' ' || replace(account_no, ' ', '') || ' ' || replace(phone, ' ', '') || ' ' || address)`,
      ),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    foreignKey({ columns: [table.tenantId], foreignColumns: [tenants.id] }),
    buildTenantForeignKey('subscribers_group_fk', [table.tenantId, table.groupId], groups),
    uniqueIndex('subscribers_account_no_key').on(table.tenantId, sql`lower(${table.accountNo})`),
    index('subscribers_account_no_length_index').on(
      table.tenantId,
      sql`length(${table.accountNo})`,
      buildSearchKey(table.accountNo),
    ),
    index('subscribers_search_index').using('gin', table.tenantId, table.searchText.op('gin_trgm_ops')),
  ],
);
