import type { Sql } from '@/database/LocalDatabase';
import { saveRecords } from '@/database/recordQueries';
import { deleteStockDevices } from '@/database/stockQueries';
import type { UserAction } from '@/services/queue/ProcessDefinition';
import type { Device, Task } from '@/types/api';
import { upsertById } from '@/utils/collections';
import { buildNote, type NoteInput } from './noteInput';

export async function storeTask(sql: Sql, task: Task): Promise<void> {
  await saveRecords(sql, 'task', [task]);
  await deleteStockDevices(
    sql,
    task.subscriberDevices.map((device) => device.id),
  );
}

export function addTaskNote(task: Task, input: NoteInput | undefined, action: UserAction): Task {
  if (!input) return task;
  const parent = {
    parentType: 'task',
    parentId: task.id,
    isAddedAfterStart: task.status !== 'open',
  } as const;
  return { ...task, notes: upsertById(task.notes, buildNote(parent, input, action)) };
}

export function addTaskDevices(task: Task, devices: Device[]): Task {
  return {
    ...task,
    assignedDeviceIds: [...task.assignedDeviceIds, ...devices.map((device) => device.id)],
    assignedDevices: [...task.assignedDevices, ...devices],
    subscriberDevices: [...task.subscriberDevices, ...devices],
  };
}
