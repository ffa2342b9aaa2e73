import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { tasks } from './tasks.js';
import { tickets } from './tickets.js';
import { users } from './users.js';

export const notes = pgTable(
  'notes',
  {
    ...tenantRecordColumns,
    /** The order of receipt, which is the order of the thread. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    taskId: uuid(),
    ticketId: uuid(),
    authorId: uuid().notNull(),
    body: text().notNull(),
    isAddedAfterStart: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    receivedAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('notes_task_fk', [table.tenantId, table.taskId], tasks),
    buildTenantForeignKey('notes_ticket_fk', [table.tenantId, table.ticketId], tickets),
    buildTenantForeignKey('notes_author_fk', [table.tenantId, table.authorId], users),
    check('notes_parent_check', sql`num_nonnulls(${table.taskId}, ${table.ticketId}) = 1`),
    index('notes_task_index').on(table.tenantId, table.taskId, table.sequenceNumber),
    index('notes_ticket_index').on(table.tenantId, table.ticketId, table.sequenceNumber),
  ],
);
