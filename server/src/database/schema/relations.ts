import { relations } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { devices } from './devices.js';
import { notes } from './notes.js';
import { orders } from './orders.js';
import { subscribers } from './subscribers.js';
import { ontSwaps, taskDevices, tasks, taskTemplates } from './tasks.js';
import { tickets } from './tickets.js';
import { users } from './users.js';

/** Builds the join columns of a relation over a composite `(tenantId, id)` key. */
export function buildTenantJoin<
  Source extends AnyPgColumn,
  Key extends AnyPgColumn,
  Target extends { tenantId: AnyPgColumn; id: AnyPgColumn },
>(
  tenantId: Source,
  recordId: Key,
  target: Target,
): { fields: [Source, Key]; references: [Target['tenantId'], Target['id']] } {
  return { fields: [tenantId, recordId], references: [target.tenantId, target.id] };
}

export const taskRelations = relations(tasks, ({ one, many }) => ({
  template: one(taskTemplates, buildTenantJoin(tasks.tenantId, tasks.templateId, taskTemplates)),
  subscriber: one(subscribers, buildTenantJoin(tasks.tenantId, tasks.subscriberId, subscribers)),
  order: one(orders, buildTenantJoin(tasks.tenantId, tasks.orderId, orders)),
  assignee: one(users, buildTenantJoin(tasks.tenantId, tasks.assigneeId, users)),
  taskDevices: many(taskDevices),
  swaps: many(ontSwaps),
  notes: many(notes),
  tickets: many(tickets),
}));

export const taskDeviceRelations = relations(taskDevices, ({ one }) => ({
  task: one(tasks, buildTenantJoin(taskDevices.tenantId, taskDevices.taskId, tasks)),
  device: one(devices, buildTenantJoin(taskDevices.tenantId, taskDevices.deviceId, devices)),
}));

export const ontSwapRelations = relations(ontSwaps, ({ one }) => ({
  task: one(tasks, buildTenantJoin(ontSwaps.tenantId, ontSwaps.taskId, tasks)),
  oldDevice: one(devices, buildTenantJoin(ontSwaps.tenantId, ontSwaps.oldDeviceId, devices)),
  newDevice: one(devices, buildTenantJoin(ontSwaps.tenantId, ontSwaps.newDeviceId, devices)),
}));

export const subscriberRelations = relations(subscribers, ({ many }) => ({
  devices: many(devices),
}));

export const deviceRelations = relations(devices, ({ one }) => ({
  subscriber: one(subscribers, buildTenantJoin(devices.tenantId, devices.subscriberId, subscribers)),
}));

export const ticketRelations = relations(tickets, ({ one, many }) => ({
  subscriber: one(subscribers, buildTenantJoin(tickets.tenantId, tickets.subscriberId, subscribers)),
  creator: one(users, buildTenantJoin(tickets.tenantId, tickets.createdBy, users)),
  notes: many(notes),
  task: one(tasks, buildTenantJoin(tickets.tenantId, tickets.taskId, tasks)),
}));

export const noteRelations = relations(notes, ({ one }) => ({
  task: one(tasks, buildTenantJoin(notes.tenantId, notes.taskId, tasks)),
  ticket: one(tickets, buildTenantJoin(notes.tenantId, notes.ticketId, tickets)),
  author: one(users, buildTenantJoin(notes.tenantId, notes.authorId, users)),
}));
