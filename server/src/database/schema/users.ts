import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { tenants } from './tenants.js';

export const userRole = pgEnum('user_role', ['technician', 'office', 'admin']);

export const users = pgTable(
  'users',
  {
    ...tenantRecordColumns,
    email: text().notNull(),
    name: text().notNull(),
    role: userRole().notNull(),
    passwordHash: text(),
    isActive: boolean().notNull().default(true),
    createdAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    foreignKey({ columns: [table.tenantId], foreignColumns: [tenants.id] }),
    uniqueIndex('users_email_key').on(sql`lower(${table.email})`),
  ],
);

export const groups = pgTable('groups', { ...tenantRecordColumns, name: text().notNull() }, (table) => [
  primaryKey({ columns: [table.tenantId, table.id] }),
  foreignKey({ columns: [table.tenantId], foreignColumns: [tenants.id] }),
  uniqueIndex('groups_name_key').on(table.tenantId, sql`lower(${table.name})`),
]);

export const userGroups = pgTable(
  'user_groups',
  { tenantId: uuid().notNull(), userId: uuid().notNull(), groupId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.userId, table.groupId] }),
    buildTenantForeignKey('user_groups_user_fk', [table.tenantId, table.userId], users),
    buildTenantForeignKey('user_groups_group_fk', [table.tenantId, table.groupId], groups),
  ],
);
