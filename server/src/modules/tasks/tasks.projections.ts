import { sql } from 'drizzle-orm';
import { buildProjection, selectChildren, selectParent } from '../../database/projections.js';
import {
  devices,
  notes,
  ontSwaps,
  orders,
  subscribers,
  taskDevices,
  tasks,
  taskTemplates,
  tickets,
  users,
} from '../../database/schema/index.js';
import { DEVICE_PROJECTION, SUBSCRIBER_DEVICES_PROJECTION } from '../devices/devices.projections.js';
import { NOTE_PROJECTION } from '../notes/notes.projections.js';
import { SUBSCRIBER_SUMMARY_PROJECTION } from '../subscribers/subscribers.projections.js';
import { TICKET_SUMMARY_PROJECTION } from '../tickets/tickets.projections.js';

const TEMPLATE_PROJECTION = buildProjection({
  id: taskTemplates.id,
  fields: taskTemplates.fields,
  acceptsDevices: sql<boolean>`${taskTemplates.type} in ('install', 'repair', 'assign_hardware')`,
});

const SWAP_PROJECTION = buildProjection({
  id: ontSwaps.id,
  oldDevice: selectParent(DEVICE_PROJECTION, devices, ontSwaps.oldDeviceId),
  newDevice: selectParent(DEVICE_PROJECTION, devices, ontSwaps.newDeviceId),
  swappedAt: ontSwaps.swappedAt,
});

const COMMON_FIELDS = {
  id: tasks.id,
  tenantId: tasks.tenantId,
  externalId: tasks.externalId,
  type: tasks.type,
  status: tasks.status,
  orderId: tasks.orderId,
  subscriberId: tasks.subscriberId,
  assigneeId: tasks.assigneeId,
  dueAt: tasks.dueAt,
  startedAt: tasks.startedAt,
  completedAt: tasks.completedAt,
  cancelledAt: tasks.cancelledAt,
};

const SUMMARY_FIELDS = {
  ...COMMON_FIELDS,
  subscriber: selectParent(SUBSCRIBER_SUMMARY_PROJECTION, subscribers, tasks.subscriberId),
};

const FORM_FIELDS = {
  previousAssigneeIds: tasks.previousAssigneeIds,
  template: selectParent(TEMPLATE_PROJECTION, taskTemplates, tasks.templateId),
  fields: tasks.fields,
};

const ASSIGNMENT_ORDER = { orderBy: [taskDevices.sequenceNumber] };

export const TASK_SUMMARY_PROJECTION = buildProjection(SUMMARY_FIELDS);

/** The task's own columns and its immutable template. */
export const LOCKED_TASK_PROJECTION = buildProjection({ ...COMMON_FIELDS, ...FORM_FIELDS });

export const TASK_PROJECTION = buildProjection({
  ...SUMMARY_FIELDS,
  ...FORM_FIELDS,
  assigneeName: selectParent(users.name, users, tasks.assigneeId),
  orderNumber: selectParent(orders.number, orders, tasks.orderId),
  instructions: tasks.instructions,
  templateId: tasks.templateId,
  assignedDeviceIds: selectChildren(taskDevices.deviceId, tasks, taskDevices.taskId, ASSIGNMENT_ORDER),
  assignedDevices: selectChildren(
    selectParent(DEVICE_PROJECTION, devices, taskDevices.deviceId),
    tasks,
    taskDevices.taskId,
    ASSIGNMENT_ORDER,
  ),
  subscriberDevices: selectParent(SUBSCRIBER_DEVICES_PROJECTION, subscribers, tasks.subscriberId),
  swaps: selectChildren(SWAP_PROJECTION, tasks, ontSwaps.taskId, { orderBy: [ontSwaps.swappedAt] }),
  notes: selectChildren(NOTE_PROJECTION, tasks, notes.taskId, { orderBy: [notes.sequenceNumber] }),
  completionNoteId: tasks.completionNoteId,
  tickets: selectChildren(TICKET_SUMMARY_PROJECTION, tasks, tickets.taskId, { orderBy: [tickets.createdAt] }),
});
