import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { definePreparedQuery, matchRecordKey } from '../../database/prepared-query.js';
import { ontSwaps, taskDevices, tasks } from '../../database/schema/index.js';
import { LOCKED_TASK_PROJECTION, TASK_PROJECTION } from './tasks.projections.js';
import type { Task } from './tasks.schemas.js';

export type LockedTask = typeof LOCKED_TASK_PROJECTION._.type;

const TASK_BY_KEY = sql`${tasks} where ${matchRecordKey(tasks)}`;

const queryTask = defineJsonQuery('find_task', TASK_PROJECTION, TASK_BY_KEY);
const queryTaskStatus = defineJsonQuery(
  'find_task_status',
  sql<Task['status']>`${tasks.status}`,
  TASK_BY_KEY,
);
const queryTaskWithLock = defineJsonQuery(
  'lock_task',
  LOCKED_TASK_PROJECTION,
  sql`${TASK_BY_KEY} for no key update`,
);

const prepareFieldsUpdate = definePreparedQuery((database) =>
  database
    .update(tasks)
    .set({ fields: sql`${sql.placeholder('fields')}` })
    .where(matchRecordKey(tasks))
    .prepare('update_task_fields'),
);

export async function findTask(database: Executor, tenantId: string, id: string): Promise<Task | undefined> {
  const [task] = await queryTask(database, { tenantId, id });
  return task;
}

export async function findTaskStatus(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Task['status'] | undefined> {
  const [status] = await queryTaskStatus(database, { tenantId, id });
  return status;
}

/**
 * Locks the task until the transaction ends. It reads no notes, devices or swaps: after a wait for the lock,
 * the same statement would see those as they were before the wait.
 */
export async function lockTask(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<LockedTask | undefined> {
  const [task] = await queryTaskWithLock(database, { tenantId, id });
  return task;
}

export async function updateTaskFields(
  database: Executor,
  tenantId: string,
  id: string,
  fields: Task['fields'],
): Promise<void> {
  await prepareFieldsUpdate(database).execute({ tenantId, id, fields });
}

export async function updateTaskRow(
  database: Executor,
  tenantId: string,
  id: string,
  values: Partial<typeof tasks.$inferInsert>,
): Promise<void> {
  await database
    .update(tasks)
    .set(values)
    .where(and(eq(tasks.tenantId, tenantId), eq(tasks.id, id)));
}

export async function insertTaskDevices(
  database: Executor,
  tenantId: string,
  taskId: string,
  deviceIds: string[],
): Promise<void> {
  if (deviceIds.length === 0) return;
  await database
    .insert(taskDevices)
    .values(deviceIds.map((deviceId) => ({ tenantId, taskId, deviceId })))
    .onConflictDoNothing();
}

/** Returns false if the tenant already has a swap with this id. */
export async function insertOntSwap(
  database: Executor,
  swap: typeof ontSwaps.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await database.insert(ontSwaps).values(swap).onConflictDoNothing();
  return rowCount === 1;
}
