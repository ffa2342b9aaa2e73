import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { TemplateField } from '../../modules/task-templates/task-templates.schemas.js';
import { buildTenantForeignKey, CURRENT_TIME, instant, tenantRecordColumns } from './columns.js';
import { devices } from './devices.js';
import { orders } from './orders.js';
import { subscribers } from './subscribers.js';
import { tenants } from './tenants.js';
import { users } from './users.js';

export const taskType = pgEnum('task_type', ['install', 'repair', 'assign_hardware', 'ont_swap', 'survey']);
export const taskStatus = pgEnum('task_status', ['open', 'in_progress', 'completed']);

/** Rows are immutable. A new task takes the highest `version` of its type. */
export const taskTemplates = pgTable(
  'task_templates',
  {
    ...tenantRecordColumns,
    type: taskType().notNull(),
    version: integer().notNull(),
    fields: jsonb().$type<TemplateField[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    foreignKey({ columns: [table.tenantId], foreignColumns: [tenants.id] }),
    uniqueIndex('task_templates_version_key').on(table.tenantId, table.type, table.version),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    ...tenantRecordColumns,
    externalId: text(),
    type: taskType().notNull(),
    templateId: uuid().notNull(),
    subscriberId: uuid().notNull(),
    orderId: uuid(),
    assigneeId: uuid().notNull(),
    previousAssigneeIds: uuid().array().notNull().default([]),
    dueAt: instant().notNull(),
    status: taskStatus().notNull().default('open'),
    instructions: text(),
    fields: jsonb().$type<Record<string, string>>().notNull().default({}),
    startedAt: instant(),
    startedBy: uuid(),
    completedAt: instant(),
    completedBy: uuid(),
    completionNoteId: uuid(),
    cancelledAt: instant(),
    createdAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('tasks_template_fk', [table.tenantId, table.templateId], taskTemplates),
    buildTenantForeignKey('tasks_subscriber_fk', [table.tenantId, table.subscriberId], subscribers),
    buildTenantForeignKey('tasks_order_fk', [table.tenantId, table.orderId], orders),
    buildTenantForeignKey('tasks_assignee_fk', [table.tenantId, table.assigneeId], users),
    buildTenantForeignKey('tasks_started_by_fk', [table.tenantId, table.startedBy], users),
    buildTenantForeignKey('tasks_completed_by_fk', [table.tenantId, table.completedBy], users),
    uniqueIndex('tasks_external_id_key').on(table.tenantId, table.externalId),
    index('tasks_due_index').on(table.tenantId, table.assigneeId, table.dueAt),
    index('tasks_unfinished_index')
      .on(table.tenantId, table.assigneeId, table.dueAt)
      .where(sql`${table.completedAt} is null and ${table.cancelledAt} is null`),
    index('tasks_completed_index')
      .on(table.tenantId, table.assigneeId, table.completedAt)
      .where(sql`${table.completedAt} is not null`),
    index('tasks_order_index')
      .on(table.tenantId, table.orderId)
      .where(sql`${table.orderId} is not null`),
  ],
);

export const taskDevices = pgTable(
  'task_devices',
  {
    tenantId: uuid().notNull(),
    taskId: uuid().notNull(),
    deviceId: uuid().notNull(),
    sequenceNumber: integer().notNull().generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.taskId, table.deviceId] }),
    buildTenantForeignKey('task_devices_task_fk', [table.tenantId, table.taskId], tasks),
    buildTenantForeignKey('task_devices_device_fk', [table.tenantId, table.deviceId], devices),
  ],
);

export const ontSwaps = pgTable(
  'ont_swaps',
  {
    ...tenantRecordColumns,
    taskId: uuid().notNull(),
    /** Null when the subscriber had no ONT. */
    oldDeviceId: uuid(),
    newDeviceId: uuid().notNull(),
    userId: uuid().notNull(),
    swappedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    buildTenantForeignKey('ont_swaps_task_fk', [table.tenantId, table.taskId], tasks),
    buildTenantForeignKey('ont_swaps_old_device_fk', [table.tenantId, table.oldDeviceId], devices),
    buildTenantForeignKey('ont_swaps_new_device_fk', [table.tenantId, table.newDeviceId], devices),
    buildTenantForeignKey('ont_swaps_user_fk', [table.tenantId, table.userId], users),
    index('ont_swaps_task_index').on(table.tenantId, table.taskId),
  ],
);
