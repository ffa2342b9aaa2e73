import { foreignKey, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { tenants } from './tenants.js';

export const apiKeys = pgTable(
  'api_keys',
  {
    ...tenantRecordColumns,
    name: text().notNull(),
    keyHash: text().notNull().unique('api_keys_hash_key'),
    createdAt: instant().notNull().default(CURRENT_TIME),
    revokedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    foreignKey({ columns: [table.tenantId], foreignColumns: [tenants.id] }),
  ],
);
