import { z } from 'zod';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import { NotFoundError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import { instantInputSchema } from '../../http/schemas.js';
import type { WriteScope } from '../../http/write-route.js';
import { recordChange } from '../changes/changes.repository.js';
import { markOrderInProgress } from '../orders/orders.repository.js';
import { lockWritableTask } from './task-access.js';
import { mergeFieldChanges } from './task-fields.js';
import { listTasks, listTaskSummaries } from './task-lists.repository.js';
import { buildTaskWindow } from './task-window.js';
import { findTask, updateTaskFields, updateTaskRow } from './tasks.repository.js';
import type { Task, TaskSummary, UpdateTaskRequest } from './tasks.schemas.js';

/** Today and the seven days after it. */
const OFFLINE_DAY_COUNT = 8;

const taskSortKeySchema = z.tuple([instantInputSchema, z.uuid()]);

export async function getTaskPage(
  scope: UserScope,
  query: { date?: string; limit: number; cursor?: string },
): Promise<Page<TaskSummary>> {
  const rows = await listTaskSummaries(
    scope.database,
    scope.actor.tenant.id,
    buildTaskWindow(scope.actor, query.date, 1),
    {
      after: decodeCursor(taskSortKeySchema, query.cursor),
      limit: query.limit + 1,
    },
  );
  return buildPage(rows, query.limit, (task) => [task.dueAt, task.id]);
}

export function listOfflineTasks(scope: UserScope, extraTaskIds: string[]): Promise<Task[]> {
  return listTasks(
    scope.database,
    scope.actor.tenant.id,
    buildTaskWindow(scope.actor, undefined, OFFLINE_DAY_COUNT),
    extraTaskIds,
  );
}

export async function getTask({ database, actor }: UserScope, id: string): Promise<Task> {
  const task = await findTask(database, actor.tenant.id, id);
  if (!task) throw new NotFoundError('Task', id);
  return task;
}

/** Starts the task. Starting a task in progress succeeds unchanged, since the user's goal already holds. */
export async function startTask(scope: WriteScope, id: string): Promise<void> {
  const { database, actor, actionTime } = scope;
  const task = await lockWritableTask(scope, id);
  if (task.status === 'in_progress') return;

  await updateTaskRow(database, task.tenantId, id, {
    status: 'in_progress',
    startedAt: actionTime,
    startedBy: actor.user.id,
  });
  await recordChange(scope, { type: 'task_started', recordId: id, taskId: id });
  if (task.orderId) await markOrderInProgress(database, task.tenantId, task.orderId, actionTime);
}

export async function updateTask(scope: WriteScope, id: string, request: UpdateTaskRequest): Promise<void> {
  const task = await lockWritableTask(scope, id);
  await updateTaskFields(scope.database, task.tenantId, id, mergeFieldChanges(task, request));
}
