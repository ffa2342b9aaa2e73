import {
  bigint,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { subscribers } from './subscribers.js';
import { users } from './users.js';

export const textChannel = pgEnum('text_channel', ['service', 'device']);
export const textStatus = pgEnum('text_status', ['queued', 'sent', 'failed']);
export const textFailureReason = pgEnum('text_failure_reason', [
  'gateway_not_configured',
  'gateway_unavailable',
  'rejected',
  'undelivered',
  'expired',
  'unconfirmed',
  'subscriber_cancelled',
]);

export const textMessages = pgTable(
  'text_messages',
  {
    ...tenantRecordColumns,
    /** The order of receipt, which is the order of the history. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    subscriberId: uuid().notNull(),
    senderId: uuid().notNull(),
    /** The subscriber's number when the text was accepted, in E.164. */
    recipientNumber: text().notNull(),
    body: text().notNull(),
    channel: textChannel().notNull(),
    status: textStatus().notNull(),
    failureReason: textFailureReason(),
    /** Set before the gateway is called. A text that has one is never submitted again. */
    reportTokenHash: text(),
    /** The indexes of the submitted segments that no delivery report has confirmed. */
    unconfirmedSegments: smallint().array(),
    createdAt: instant().notNull(),
    receivedAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('text_messages_subscriber_fk', [table.tenantId, table.subscriberId], subscribers),
    buildTenantForeignKey('text_messages_sender_fk', [table.tenantId, table.senderId], users),
    index('text_messages_subscriber_index').on(table.tenantId, table.subscriberId, table.sequenceNumber),
    uniqueIndex('text_messages_report_token_key').on(table.reportTokenHash),
  ],
);
