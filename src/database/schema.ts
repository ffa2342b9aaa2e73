import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Device, Problem } from '@/types/api';
import type { AttachmentKind, AttachmentParent, UploadErrorCode } from '@/types/attachments';
import type { FormName } from '@/types/drafts';
import type { RecordType } from '@/types/records';

/** Records as the server confirmed them. Unsent changes are applied on read and never stored here. */
export const records = sqliteTable(
  'records',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    data: text({ mode: 'json' }).notNull(),
    /** The `TaskProjection` of a task. Its index stores it, so listing the tasks reads none of their `data`. */
    taskProjection: text().generatedAlwaysAs(
      sql`CASE type WHEN 'task' THEN json_remove(data, '$.assigneeName', '$.previousAssigneeIds', '$.orderNumber', '$.instructions', '$.templateId', '$.template', '$.fields', '$.assignedDeviceIds', '$.assignedDevices', '$.subscriberDevices', '$.swaps', '$.notes', '$.completionNoteId') END`,
      { mode: 'virtual' },
    ),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('records_task_projection_index')
      .on(table.taskProjection)
      .where(sql`task_projection IS NOT NULL`),
  ],
);

const processColumns = {
  id: text().notNull(),
  kind: text().notNull(),
  recordType: text().$type<RecordType>().notNull(),
  recordId: text().notNull(),
  payload: text({ mode: 'json' }).notNull(),
  payloadVersion: integer().notNull(),
  idempotencyKey: text().notNull(),
  attempts: integer().notNull().default(0),
  inconclusiveCount: integer().notNull().default(0),
  lastError: text({ mode: 'json' }).$type<Problem>(),
  errorClass: text({ enum: ['connectivity', 'validation', 'conflict'] }),
  createdAt: text().notNull(),
};

/** A process that succeeds is deleted. AUTOINCREMENT keeps a sequence number from being reused. */
export const queuedProcesses = sqliteTable('queued_processes', {
  sequenceNumber: integer().primaryKey({ autoIncrement: true }),
  state: text({ enum: ['pending', 'running', 'failed'] }).notNull(),
  ...processColumns,
});

export const unconfirmedChanges = sqliteTable('unconfirmed_changes', {
  sequenceNumber: integer().primaryKey(),
  ...processColumns,
});

/** An `uploaded` row caches the server's list. Any other row is a file that this phone still has to send. */
export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    parentType: text().$type<AttachmentParent['type']>().notNull(),
    parentId: text().notNull(),
    kind: text().$type<AttachmentKind>().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    fileName: text().notNull(),
    createdAt: text().notNull(),
    state: text({ enum: ['pending', 'failed', 'uploaded'] }).notNull(),
    sentBytes: integer().notNull().default(0),
    errorCode: text().$type<UploadErrorCode>(),
  },
  (table) => [index('attachments_parent_index').on(table.parentId)],
);

export const formDrafts = sqliteTable(
  'form_drafts',
  {
    recordId: text().notNull(),
    formName: text().$type<FormName>().notNull(),
    /** 0 for new input. */
    editedSequenceNumber: integer().notNull(),
    data: text({ mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.formName, table.editedSequenceNumber] })],
);

/** Each key is its field in lower case. The search indexes are in rank order, so a scan stops at its limit. */
export const stockDevices = sqliteTable(
  'stock_devices',
  {
    id: text().primaryKey(),
    /** 0 for an ONT, otherwise 1. */
    kindRank: integer().notNull(),
    serialKey: text().notNull(),
    modelKey: text().notNull(),
    ponSerialKey: text(),
    macAddressKey: text(),
    data: text({ mode: 'json' }).$type<Device>().notNull(),
  },
  (table) => [
    index('stock_devices_serial_index').on(table.serialKey),
    index('stock_devices_pon_serial_index').on(table.ponSerialKey),
    index('stock_devices_mac_address_index').on(table.macAddressKey),
    index('stock_devices_serial_search_index').on(
      table.kindRank,
      sql`length(${table.serialKey})`,
      table.serialKey,
    ),
    index('stock_devices_model_search_index').on(
      table.kindRank,
      sql`length(${table.modelKey})`,
      table.serialKey,
      table.modelKey,
    ),
  ],
);

export const syncState = sqliteTable('sync_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
