import { ProblemError, ValidationError } from '../../http/problems.js';
import type { WriteScope } from '../../http/write-route.js';
import { LIMITS } from '../../limits.js';
import { recordChange } from '../changes/changes.repository.js';
import { changeDeviceStates, lockDevices } from '../devices/devices.repository.js';
import { getStockDevice, resolveDeviceId } from '../devices/devices.service.js';
import { addNote } from '../notes/notes.service.js';
import { assertRequiredFieldsPresent } from '../task-templates/field-validation.js';
import { lockWritableTask } from './task-access.js';
import { mergeFieldChanges } from './task-fields.js';
import { insertTaskDevices, updateTaskRow, type LockedTask } from './tasks.repository.js';
import type { CompleteTaskRequest } from './tasks.schemas.js';
import { getTask } from './tasks.service.js';

async function resolveDeviceIds(
  scope: WriteScope,
  task: LockedTask,
  request: CompleteTaskRequest,
): Promise<string[]> {
  const { deviceIds = [], deviceIdentifiers = [] } = request;
  const deviceCount = deviceIds.length + deviceIdentifiers.length;
  const maxDeviceCount = task.template.acceptsDevices ? LIMITS.devicesPerTask : 0;
  if (deviceCount > maxDeviceCount) {
    throw new ValidationError([
      {
        field: 'deviceIds',
        message: `A task of type "${task.type}" takes at most ${maxDeviceCount} devices`,
      },
    ]);
  }

  const uniqueIds = new Set(deviceIds);
  for (const identifiers of deviceIdentifiers) uniqueIds.add(await resolveDeviceId(scope, identifiers));
  return [...uniqueIds];
}

/** Checks a completion that comes without a note. */
async function assertWorkRecorded(scope: WriteScope, taskId: string, hasDevice: boolean): Promise<void> {
  const task = await getTask(scope, taskId);
  if (task.notes.some((note) => note.authorId === scope.actor.user.id && note.isAddedAfterStart)) return;

  if (task.type === 'assign_hardware' && !hasDevice) {
    throw new ProblemError('device_or_note_required', `Task ${task.id} needs deviceIds or a non-blank note.`);
  }
  if (task.type === 'ont_swap' && task.swaps.length === 0) {
    throw new ProblemError('swap_or_note_required', `Task ${task.id} needs an ONT swap or a non-blank note.`);
  }
}

async function installDevices(
  { database, actor, actionTime }: WriteScope,
  task: LockedTask,
  deviceIds: string[],
): Promise<void> {
  if (deviceIds.length === 0) return;
  const lockedDevices = await lockDevices(database, task.tenantId, deviceIds);
  const stockDevices = deviceIds.map((id) => getStockDevice(lockedDevices, id));
  await changeDeviceStates(database, task.tenantId, stockDevices, {
    toState: 'installed',
    subscriberId: task.subscriberId,
    taskId: task.id,
    userId: actor.user.id,
    occurredAt: actionTime,
  });
  await insertTaskDevices(database, task.tenantId, task.id, deviceIds);
}

/** Saves the fields, installs the devices, adds the note and completes the task. */
export async function completeTask(
  scope: WriteScope,
  id: string,
  request: CompleteTaskRequest,
): Promise<void> {
  const { database, actor, actionTime } = scope;
  const task = await lockWritableTask(scope, id);
  if (!task.startedAt)
    throw new ProblemError('task_not_started', `Task ${id} has status "open"; expected "in_progress".`);

  const fields = mergeFieldChanges(task, request);
  assertRequiredFieldsPresent(task.template.fields, fields);
  const deviceIds = await resolveDeviceIds(scope, task, request);
  const note = request.note?.body ? request.note : undefined;
  if (!note) await assertWorkRecorded(scope, id, deviceIds.length > 0);

  await installDevices(scope, task, deviceIds);
  if (note) await addNote(scope, { parentType: 'task', parentId: id }, note);
  await updateTaskRow(database, task.tenantId, id, {
    status: 'completed',
    fields,
    // Network latency shifts each action time by a different amount, which must not reverse their order.
    completedAt: actionTime > task.startedAt ? actionTime : task.startedAt,
    completedBy: actor.user.id,
    completionNoteId: note?.id,
  });
  await recordChange(scope, { type: 'task_completed', recordId: id, taskId: id });
}
