import { sql } from 'drizzle-orm';
import { buildJsonObject, selectChildren, selectParent } from '../../database/json-values.js';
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
import { DEVICE_JSON, SUBSCRIBER_DEVICES_JSON } from '../devices/devices.projections.js';
import { NOTE_JSON } from '../notes/notes.projections.js';
import { SUBSCRIBER_SUMMARY_JSON } from '../subscribers/subscribers.projections.js';
import { TICKET_SUMMARY_JSON } from '../tickets/tickets.projections.js';

const TEMPLATE_JSON = buildJsonObject({
  id: taskTemplates.id,
  fields: taskTemplates.fields,
  acceptsDevices: sql<boolean>`${taskTemplates.type} in ('install', 'repair', 'assign_hardware')`,
});

const SWAP_JSON = buildJsonObject({
  id: ontSwaps.id,
  oldDevice: selectParent(DEVICE_JSON, devices, ontSwaps.oldDeviceId),
  newDevice: selectParent(DEVICE_JSON, devices, ontSwaps.newDeviceId),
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
  subscriber: selectParent(SUBSCRIBER_SUMMARY_JSON, subscribers, tasks.subscriberId),
};

const FORM_FIELDS = {
  previousAssigneeIds: tasks.previousAssigneeIds,
  template: selectParent(TEMPLATE_JSON, taskTemplates, tasks.templateId),
  fields: tasks.fields,
};

const ASSIGNMENT_ORDER = { orderBy: [taskDevices.sequenceNumber] };

export const TASK_SUMMARY_JSON = buildJsonObject(SUMMARY_FIELDS);

/** The task's own columns and its immutable template. */
export const LOCKED_TASK_JSON = buildJsonObject({ ...COMMON_FIELDS, ...FORM_FIELDS });

export const TASK_JSON = buildJsonObject({
  ...SUMMARY_FIELDS,
  ...FORM_FIELDS,
  assigneeName: selectParent(users.name, users, tasks.assigneeId),
  orderNumber: selectParent(orders.number, orders, tasks.orderId),
  instructions: tasks.instructions,
  templateId: tasks.templateId,
  assignedDeviceIds: selectChildren(taskDevices.deviceId, tasks, taskDevices.taskId, ASSIGNMENT_ORDER),
  assignedDevices: selectChildren(
    selectParent(DEVICE_JSON, devices, taskDevices.deviceId),
    tasks,
    taskDevices.taskId,
    ASSIGNMENT_ORDER,
  ),
  subscriberDevices: selectParent(SUBSCRIBER_DEVICES_JSON, subscribers, tasks.subscriberId),
  swaps: selectChildren(SWAP_JSON, tasks, ontSwaps.taskId, { orderBy: [ontSwaps.swappedAt] }),
  notes: selectChildren(NOTE_JSON, tasks, notes.taskId, { orderBy: [notes.sequenceNumber] }),
  completionNoteId: tasks.completionNoteId,
  tickets: selectChildren(TICKET_SUMMARY_JSON, tasks, tickets.taskId, { orderBy: [tickets.createdAt] }),
});
