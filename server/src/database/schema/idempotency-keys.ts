import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant } from './columns.js';
import { users } from './users.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    tenantId: uuid().notNull(),
    userId: uuid().notNull(),
    key: uuid().notNull(),
    /** `operationId` and `requestHash` are null for a key that was cancelled before its request arrived. */
    operationId: text(),
    requestHash: text(),
    status: integer(),
    recordId: uuid(),
    problem: jsonb(),
    receivedAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.userId, table.key] }),
    buildTenantForeignKey('idempotency_keys_user_fk', [table.tenantId, table.userId], users),
  ],
);
