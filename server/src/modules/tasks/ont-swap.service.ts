import { ProblemError, ValidationError } from '../../http/problems.js';
import type { WriteScope } from '../../http/write-route.js';
import { recordChange } from '../changes/changes.repository.js';
import { changeDeviceStates, lockDevices, lockSubscriberAndFindOnt } from '../devices/devices.repository.js';
import type { Device } from '../devices/devices.schemas.js';
import { getStockDevice, resolveDeviceId } from '../devices/devices.service.js';
import { addNote } from '../notes/notes.service.js';
import { lockWritableTask } from './task-access.js';
import { insertOntSwap, insertTaskDevices, type LockedTask } from './tasks.repository.js';
import type { SwapOntRequest } from './tasks.schemas.js';

async function assertSubscriberHasNoOnt(
  { database }: WriteScope,
  { tenantId, subscriberId }: LockedTask,
): Promise<void> {
  const currentOnt = await lockSubscriberAndFindOnt(database, tenantId, subscriberId);
  if (!currentOnt) return;
  throw new ProblemError(
    'current_ont_changed',
    `oldDeviceId is null, but subscriber ${subscriberId} has ONT ${currentOnt.id}.`,
    { serial: currentOnt.serial },
  );
}

/** Returns the ONT to take out, or throws if the subscriber no longer has it. */
function getOldOnt(task: LockedTask, lockedDevices: Device[], oldDeviceId: string): Device {
  const oldOnt = lockedDevices.find((device) => device.id === oldDeviceId);
  if (oldOnt?.kind === 'ONT' && oldOnt.subscriberId === task.subscriberId) return oldOnt;
  throw new ProblemError(
    'current_ont_changed',
    `Device ${oldDeviceId} is not an ONT of subscriber ${task.subscriberId}.`,
    {
      serial: oldOnt?.serial,
    },
  );
}

function getNewOnt(lockedDevices: Device[], id: string): Device {
  const device = getStockDevice(lockedDevices, id);
  if (device.kind === 'ONT') return device;
  throw new ProblemError('device_not_ont', `Device ${id} has kind "${device.kind}"; expected "ONT".`, {
    serial: device.serial,
  });
}

/** Returns the old ONT and installs the new one. The task keeps its status. */
export async function swapOnt(scope: WriteScope, taskId: string, request: SwapOntRequest): Promise<void> {
  const { database, actor, actionTime } = scope;
  const { id, oldDeviceId, note } = request;
  const task = await lockWritableTask(scope, taskId);
  if (task.type !== 'ont_swap') {
    throw new ValidationError([
      { field: 'id', message: `Task ${taskId} has type "${task.type}"; expected "ont_swap"` },
    ]);
  }

  const { tenantId, subscriberId } = task;
  const newDeviceId =
    request.newDeviceId ?? (await resolveDeviceId(scope, request.newDeviceIdentifiers ?? []));
  if (!oldDeviceId) await assertSubscriberHasNoOnt(scope, task);
  const lockedDevices = await lockDevices(
    database,
    tenantId,
    oldDeviceId ? [oldDeviceId, newDeviceId] : [newDeviceId],
  );
  const oldOnt = oldDeviceId && getOldOnt(task, lockedDevices, oldDeviceId);
  const newOnt = getNewOnt(lockedDevices, newDeviceId);

  const userId = actor.user.id;
  const swap = { tenantId, id, taskId, oldDeviceId, newDeviceId, userId, swappedAt: actionTime };
  if (!(await insertOntSwap(database, swap))) {
    throw new ProblemError('duplicate_record', `ONT swap ${id} already exists.`);
  }
  const change = { subscriberId, taskId, userId, occurredAt: actionTime };
  if (oldOnt) await changeDeviceStates(database, tenantId, [oldOnt], { ...change, toState: 'returned' });
  await changeDeviceStates(database, tenantId, [newOnt], { ...change, toState: 'installed' });
  await insertTaskDevices(database, tenantId, taskId, [newDeviceId]);
  await recordChange(scope, { type: 'ont_swapped', recordId: id, taskId });
  if (note) await addNote(scope, { parentType: 'task', parentId: taskId }, note);
}
