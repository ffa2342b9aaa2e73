import type { Schemas, Task } from '@/types/api';
import { ProblemError, ValidationError } from '../http/problems';
import type { Route } from '../http/routes';
import type { WriteScope } from '../scopes';
import { changeDeviceState, devices, getStockDevice, resolveDeviceId } from './devices';
import { defineWriteRoute } from './idempotencyKeys';
import { addNote } from './notes';
import { markOrderInProgress } from './orders';
import {
  assertRequiredFieldsPresent,
  assertWorkRecorded,
  getWritableTask,
  mergeFieldChanges,
} from './taskRules';
import { getNoteParent, getTask, ontSwaps, tasks } from './tasks';
import { tickets } from './tickets';

const SUBJECT_BY_REASON: Record<Schemas['EscalateTaskRequest']['reason'], string> = {
  nobody_home: "Can't finish: nobody home",
  no_access: "Can't finish: no access",
  no_light: "Can't finish: no light",
  needs_construction: "Can't finish: needs construction",
  unsafe: "Can't finish: unsafe",
  other: "Can't finish the task",
  unsent_work: 'Field work that the task did not accept',
};

export function startTask(scope: WriteScope, id: string): void {
  const { status, orderId } = getWritableTask(scope, id);
  if (status === 'in_progress') return;
  tasks.updateRow(scope, id, { status: 'in_progress', startedAt: scope.actionTime });
  if (orderId) markOrderInProgress(scope, orderId);
}

function updateTask(scope: WriteScope, id: string, request: Schemas['UpdateTaskRequest']): void {
  tasks.updateRow(scope, id, { fields: mergeFieldChanges(getWritableTask(scope, id), request) });
}

function installDevices(scope: WriteScope, task: Task, deviceIds: string[]): void {
  for (const id of deviceIds) {
    const device = getStockDevice(scope, id);
    changeDeviceState(scope, device.id, { state: 'installed', subscriberId: task.subscriberId });
  }
  tasks.updateRow(scope, task.id, { assignedDeviceIds: [...task.assignedDeviceIds, ...deviceIds] });
}

function resolveDeviceIds(scope: WriteScope, task: Task, request: Schemas['CompleteTaskRequest']): string[] {
  const { deviceIds = [], deviceIdentifiers = [] } = request;
  const maxDeviceCount = task.template.acceptsDevices ? scope.tenant.limits.devicesPerTask : 0;
  if (deviceIds.length + deviceIdentifiers.length > maxDeviceCount) {
    throw new ValidationError([
      { field: 'deviceIds', message: `Expected at most ${maxDeviceCount} devices` },
    ]);
  }
  const resolvedIds = deviceIdentifiers.map((identifiers) => resolveDeviceId(scope, identifiers));
  return [...new Set([...deviceIds, ...resolvedIds])];
}

export function completeTask(scope: WriteScope, id: string, request: Schemas['CompleteTaskRequest']): void {
  const task = getWritableTask(scope, id);
  if (!task.startedAt) throw new ProblemError(409, 'task_not_started', `Task ${id} has status "open".`);

  const fields = mergeFieldChanges(task, request);
  assertRequiredFieldsPresent(task, fields);
  installDevices(scope, task, resolveDeviceIds(scope, task, request));
  const note = request.note?.body ? request.note : undefined;
  if (note) addNote(scope, getNoteParent(task), note);
  assertWorkRecorded(getTask(scope, id), scope.user.id);
  tasks.updateRow(scope, id, {
    status: 'completed',
    fields,
    completedAt: scope.actionTime > task.startedAt ? scope.actionTime : task.startedAt,
    completionNoteId: note?.id ?? null,
  });
}

function assertCurrentOnt(
  scope: WriteScope,
  { subscriberId, subscriberDevices }: Task,
  oldDeviceId: string | null,
): void {
  const currentOnts = subscriberDevices.filter((device) => device.kind === 'ONT');
  if (oldDeviceId ? currentOnts.some(({ id }) => id === oldDeviceId) : currentOnts.length === 0) return;
  const detail = `oldDeviceId ${oldDeviceId} is not the ONT of subscriber ${subscriberId}.`;
  const namedDevice = oldDeviceId ? devices.findRow(scope, oldDeviceId) : currentOnts[0];
  throw new ProblemError(409, 'current_ont_changed', detail, { serial: namedDevice?.serial });
}

function swapOnt(scope: WriteScope, taskId: string, request: Schemas['SwapOntRequest']): void {
  const { id, oldDeviceId, newDeviceIdentifiers, note } = request;
  if (!request.newDeviceId === !newDeviceIdentifiers) {
    const message = 'Expected exactly one of newDeviceId and newDeviceIdentifiers';
    throw new ValidationError([{ field: 'newDeviceId', message }]);
  }
  const task = getWritableTask(scope, taskId);
  if (task.type !== 'ont_swap') {
    throw new ValidationError([
      { field: 'id', message: `Task has type "${task.type}"; expected "ont_swap"` },
    ]);
  }

  const newDeviceId = request.newDeviceId ?? resolveDeviceId(scope, newDeviceIdentifiers ?? []);
  assertCurrentOnt(scope, task, oldDeviceId);
  const { kind, serial } = getStockDevice(scope, newDeviceId);
  if (kind !== 'ONT') {
    throw new ProblemError(422, 'device_not_ont', `Device ${newDeviceId} has kind "${kind}".`, { serial });
  }

  ontSwaps.insertRow(scope, { id, taskId, oldDeviceId, newDeviceId, swappedAt: scope.actionTime });
  if (oldDeviceId) changeDeviceState(scope, oldDeviceId, { state: 'returned', subscriberId: null });
  installDevices(scope, task, [newDeviceId]);
  if (note) addNote(scope, getNoteParent(task), note);
}

function escalateTask(scope: WriteScope, taskId: string, request: Schemas['EscalateTaskRequest']): void {
  const { ticketId, reason } = request;
  const task = reason === 'unsent_work' ? getTask(scope, taskId) : getWritableTask(scope, taskId);
  tickets.insertRow(scope, {
    id: ticketId,
    subscriberId: task.subscriberId,
    taskId,
    subject: SUBJECT_BY_REASON[reason],
    status: 'open',
    priority: reason === 'unsafe' ? 'high' : 'normal',
    createdBy: scope.user.id,
    createdAt: scope.actionTime,
  });
  for (const note of request.notes) addNote(scope, { parentType: 'ticket', parentId: ticketId }, note);
}

/** Builds the handlers of a write to the task in the path. Its response is the task. */
function buildHandlers<Body>(writeTask: (scope: WriteScope, taskId: string, body: Body) => void) {
  return {
    write(scope: WriteScope, { params, body }: { params: { id: string }; body: Body }): string {
      writeTask(scope, params.id, body);
      return params.id;
    },
    loadRecord: getTask,
  };
}

export const taskWriteRoutes: Route[] = [
  defineWriteRoute('updateTask', buildHandlers(updateTask)),
  defineWriteRoute('startTask', buildHandlers(startTask)),
  defineWriteRoute('completeTask', buildHandlers(completeTask)),
  defineWriteRoute('swapOnt', buildHandlers(swapOnt)),
  defineWriteRoute('escalateTask', buildHandlers(escalateTask)),
];
