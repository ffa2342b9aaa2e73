import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { subscribers } from './subscribers.js';
import { tasks } from './tasks.js';
import { users } from './users.js';

export const ticketStatus = pgEnum('ticket_status', ['open', 'pending', 'resolved', 'closed']);
export const ticketPriority = pgEnum('ticket_priority', ['low', 'normal', 'high']);

export const tickets = pgTable(
  'tickets',
  {
    ...tenantRecordColumns,
    subscriberId: uuid().notNull(),
    taskId: uuid(),
    subject: text().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_search_text(subject)`),
    /** A copy of the subscriber's `searchText`. The migration `ticket_subscriber_search` has its triggers. */
    subscriberSearchText: text().notNull().default(''),
    /** Both search texts, joined by a character that no folded term holds. Null if too long for a B-tree entry. */
    indexedSearchText: text().generatedAlwaysAs(
      sql`case when octet_length(fold_search_text(subject) || subscriber_search_text) <= 2000 then fold_search_text(subject) || '/' || subscriber_search_text end`,
    ),
    status: ticketStatus().notNull().default('open'),
    priority: ticketPriority().notNull().default('normal'),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    receivedAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('tickets_subscriber_fk', [table.tenantId, table.subscriberId], subscribers),
    buildTenantForeignKey('tickets_task_fk', [table.tenantId, table.taskId], tasks),
    buildTenantForeignKey('tickets_created_by_fk', [table.tenantId, table.createdBy], users),
    index('tickets_subscriber_index').on(table.tenantId, table.subscriberId),
    index('tickets_list_index').on(table.tenantId, table.createdAt, table.id, table.indexedSearchText),
    index('tickets_status_list_index').on(
      table.tenantId,
      table.status,
      table.createdAt,
      table.id,
      table.indexedSearchText,
    ),
    index('tickets_search_index').using(
      'gin',
      table.tenantId,
      table.searchText.op('gin_trgm_ops'),
      table.subscriberSearchText.op('gin_trgm_ops'),
    ),
    index('tickets_task_index')
      .on(table.tenantId, table.taskId)
      .where(sql`${table.taskId} is not null`),
  ],
);
