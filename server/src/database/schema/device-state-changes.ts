import { bigint, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { buildTenantForeignKey, CURRENT_TIME, instant } from './columns.js';
import { devices, deviceState } from './devices.js';
import { subscribers } from './subscribers.js';
import { tasks } from './tasks.js';
import { users } from './users.js';

/** Append-only. `userId` and `taskId` are null for a change that the provider's system made. */
export const deviceStateChanges = pgTable(
  'device_state_changes',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    tenantId: uuid().notNull(),
    deviceId: uuid().notNull(),
    fromState: deviceState().notNull(),
    toState: deviceState().notNull(),
    subscriberId: uuid(),
    taskId: uuid(),
    userId: uuid(),
    occurredAt: instant().notNull(),
    receivedAt: instant().notNull().default(CURRENT_TIME),
  },
  (table) => [
    buildTenantForeignKey('device_state_changes_device_fk', [table.tenantId, table.deviceId], devices),
    buildTenantForeignKey(
      'device_state_changes_subscriber_fk',
      [table.tenantId, table.subscriberId],
      subscribers,
    ),
    buildTenantForeignKey('device_state_changes_task_fk', [table.tenantId, table.taskId], tasks),
    buildTenantForeignKey('device_state_changes_user_fk', [table.tenantId, table.userId], users),
    index('device_state_changes_device_index').on(table.tenantId, table.deviceId, table.sequenceNumber),
  ],
);
