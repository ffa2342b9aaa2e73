import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, instant } from './columns.js';
import { users } from './users.js';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    tenantId: uuid().notNull(),
    userId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    buildTenantForeignKey('sessions_user_fk', [table.tenantId, table.userId], users),
    index('sessions_user_index').on(table.tenantId, table.userId),
  ],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
