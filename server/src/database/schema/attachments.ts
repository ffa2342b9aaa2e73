import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, instant, tenantRecordColumns } from './columns.js';
import { tasks } from './tasks.js';
import { tickets } from './tickets.js';
import { users } from './users.js';

export const attachmentKind = pgEnum('attachment_kind', ['photo', 'video', 'document']);
export const uploadState = pgEnum('upload_state', ['pending', 'uploaded', 'failed']);
export const uploadFailureCode = pgEnum('upload_failure_code', [
  'upload_incomplete',
  'file_type_unsupported',
  'file_damaged',
  'file_too_large',
  'video_too_long',
]);

export const attachments = pgTable(
  'attachments',
  {
    ...tenantRecordColumns,
    /** The order of receipt. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    taskId: uuid(),
    ticketId: uuid(),
    uploaderId: uuid().notNull(),
    kind: attachmentKind().notNull(),
    /** Names the bytes in `FileStorage`. No client value is part of it. */
    fileKey: uuid().notNull().defaultRandom(),
    fileName: text().notNull(),
    /** As declared until confirmation; then as detected from the content. */
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    durationSeconds: integer(),
    uploadState: uploadState().notNull().default('pending'),
    failureCode: uploadFailureCode(),
    hasThumbnail: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('attachments_task_fk', [table.tenantId, table.taskId], tasks),
    buildTenantForeignKey('attachments_ticket_fk', [table.tenantId, table.ticketId], tickets),
    buildTenantForeignKey('attachments_uploader_fk', [table.tenantId, table.uploaderId], users),
    check('attachments_parent_check', sql`num_nonnulls(${table.taskId}, ${table.ticketId}) = 1`),
    check(
      'attachments_failure_check',
      sql`(${table.uploadState} = 'failed') = (${table.failureCode} is not null)`,
    ),
    index('attachments_task_index').on(table.tenantId, table.taskId, table.sequenceNumber),
    index('attachments_ticket_index').on(table.tenantId, table.ticketId, table.sequenceNumber),
  ],
);
