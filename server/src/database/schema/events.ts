import { sql } from 'drizzle-orm';
import {
  bigserial,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, instant, tenantRecordColumns } from './columns.js';
import { groups } from './users.js';

export const eventSeverity = pgEnum('event_severity', ['info', 'minor', 'major', 'critical']);

export const networkEvents = pgTable(
  'network_events',
  {
    ...tenantRecordColumns,
    externalId: text(),
    groupId: uuid().notNull(),
    kind: text().notNull(),
    severity: eventSeverity().notNull(),
    summary: text(),
    affectedCount: integer().notNull(),
    occurredAt: instant().notNull(),
    clearedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('network_events_group_fk', [table.tenantId, table.groupId], groups),
    uniqueIndex('network_events_external_id_key').on(table.tenantId, table.externalId),
    index('network_events_feed_index').on(table.tenantId, table.occurredAt, table.id),
    // `clearedAt` lets the counts of GET /groups read the index alone.
    index('network_events_group_index').on(table.tenantId, table.groupId, table.occurredAt, table.clearedAt),
    index('network_events_outage_index')
      .on(table.tenantId, table.occurredAt, table.id)
      .where(sql`${table.kind} = 'outage' and ${table.clearedAt} is null`),
  ],
);

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** @socket.io/postgres-adapter defines this table, for the messages that exceed the size limit of NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
