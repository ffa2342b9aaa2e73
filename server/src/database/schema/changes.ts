import { bigint, index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { tasks } from './tasks.js';
import { tickets } from './tickets.js';
import { users } from './users.js';

export const changeType = pgEnum('change_type', [
  'task_started',
  'task_completed',
  'ont_swapped',
  'note_added',
  'ticket_created',
  'ticket_updated',
  'text_created',
  'text_status_changed',
  'attachment_uploaded',
]);

/** The log of field work behind `GET /provider/changes`. */
export const changes = pgTable(
  'changes',
  {
    ...tenantRecordColumns,
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    /** The index in the feed. It is assigned after commit, so it never precedes a cursor already issued. */
    feedIndex: bigint({ mode: 'number' }),
    type: changeType().notNull(),
    recordId: uuid().notNull(),
    taskId: uuid(),
    ticketId: uuid(),
    userId: uuid().notNull(),
    occurredAt: instant().notNull(),
    receivedAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('changes_task_fk', [table.tenantId, table.taskId], tasks),
    buildTenantForeignKey('changes_ticket_fk', [table.tenantId, table.ticketId], tickets),
    buildTenantForeignKey('changes_user_fk', [table.tenantId, table.userId], users),
    index('changes_feed_index').on(table.tenantId, table.feedIndex, table.sequenceNumber),
  ],
);
