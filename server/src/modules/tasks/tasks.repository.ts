import { and, eq, gte, inArray, isNull, lt, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import {
  devices,
  notes,
  ontSwaps,
  subscribers,
  taskDevices,
  tasks,
  tickets,
} from '../../database/schema/index.js';
import { convertNoteRow, NOTE_RELATIONS } from '../notes/notes.repository.js';
import type { Task, TaskSummary, TaskType } from './tasks.schemas.js';

const TASK_TYPES_WITH_DEVICES: TaskType[] = ['install', 'repair', 'assign_hardware'];

/** Selects a user's tasks that are due from `start` (inclusive) to `end` (exclusive). */
export interface TaskWindow {
  assigneeId: string;
  start: string;
  end: string;
  /** Adds earlier tasks that are unfinished or were completed since `start`. */
  includesOverdue: boolean;
}

function matchTask(tenantId: string | Placeholder, id: string | Placeholder): SQL | undefined {
  return and(eq(tasks.tenantId, tenantId), eq(tasks.id, id));
}

function matchWindow({ assigneeId, start, end, includesOverdue }: TaskWindow): SQL | undefined {
  const isOverdue = or(isNull(tasks.completedAt), gte(tasks.completedAt, start));
  return and(
    eq(tasks.assigneeId, assigneeId),
    isNull(tasks.cancelledAt),
    lt(tasks.dueAt, end),
    or(gte(tasks.dueAt, start), includesOverdue ? isOverdue : undefined),
  );
}

function selectTasks(database: Executor, condition: SQL | undefined) {
  return database.query.tasks.findMany({
    where: condition,
    orderBy: [tasks.dueAt, tasks.id],
    with: {
      template: true,
      assignee: { columns: { name: true } },
      order: { columns: { number: true } },
      subscriber: { with: { devices: { orderBy: devices.serial } } },
      taskDevices: { with: { device: true }, orderBy: taskDevices.sequenceNumber },
      swaps: { with: { oldDevice: true, newDevice: true }, orderBy: ontSwaps.swappedAt },
      notes: { with: NOTE_RELATIONS, orderBy: notes.sequenceNumber },
      tickets: { orderBy: tickets.createdAt },
    },
  });
}

function convertTaskRow(row: Awaited<ReturnType<typeof selectTasks>>[number]): Task {
  return {
    ...row,
    assigneeName: row.assignee.name,
    orderNumber: row.order?.number ?? null,
    template: { ...row.template, acceptsDevices: TASK_TYPES_WITH_DEVICES.includes(row.type) },
    assignedDeviceIds: row.taskDevices.map(({ deviceId }) => deviceId),
    assignedDevices: row.taskDevices.map(({ device }) => device),
    subscriberDevices: row.subscriber.devices,
    notes: row.notes.map(convertNoteRow),
  };
}

const TASK_KEY_CONDITION = matchTask(sql.placeholder('tenantId'), sql.placeholder('id'));

const prepareTaskQuery = definePreparedQuery((database) =>
  selectTasks(database, TASK_KEY_CONDITION).prepare('find_task'),
);

const prepareTaskLock = definePreparedQuery((database) =>
  database
    .select({ id: tasks.id })
    .from(tasks)
    .where(TASK_KEY_CONDITION)
    .for('no key update')
    .prepare('lock_task'),
);

export async function findTask(database: Executor, tenantId: string, id: string): Promise<Task | undefined> {
  const [row] = await prepareTaskQuery(database).execute({ tenantId, id });
  return row && convertTaskRow(row);
}

/** Lists the tasks in `window` and those in `extraTaskIds`, by due time. */
export async function listTasks(
  database: Executor,
  tenantId: string,
  window: TaskWindow,
  extraTaskIds: string[],
): Promise<Task[]> {
  const rows = await selectTasks(
    database,
    and(eq(tasks.tenantId, tenantId), or(matchWindow(window), inArray(tasks.id, extraTaskIds))),
  );
  return rows.map(convertTaskRow);
}

export async function listTaskSummaries(
  database: Executor,
  tenantId: string,
  window: TaskWindow,
  page: { after: [dueAt: string, id: string] | undefined; limit: number },
): Promise<TaskSummary[]> {
  const isAfterCursor =
    page.after && sql`(${tasks.dueAt}, ${tasks.id}) > (${page.after[0]}, ${page.after[1]})`;
  const rows = await database
    .select({ task: tasks, subscriber: subscribers })
    .from(tasks)
    .innerJoin(
      subscribers,
      and(eq(subscribers.tenantId, tasks.tenantId), eq(subscribers.id, tasks.subscriberId)),
    )
    .where(and(eq(tasks.tenantId, tenantId), matchWindow(window), isAfterCursor))
    .orderBy(tasks.dueAt, tasks.id)
    .limit(page.limit);
  return rows.map(({ task, subscriber }) => ({ ...task, subscriber }));
}

export async function findTaskStatus(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<Task['status'] | undefined> {
  const [task] = await database.select({ status: tasks.status }).from(tasks).where(matchTask(tenantId, id));
  return task?.status;
}

/** Locks the task until the transaction ends, then reads it. */
export async function lockTask(database: Executor, tenantId: string, id: string): Promise<Task | undefined> {
  await prepareTaskLock(database).execute({ tenantId, id });
  return findTask(database, tenantId, id);
}

export async function updateTaskRow(
  database: Executor,
  tenantId: string,
  id: string,
  values: Partial<typeof tasks.$inferInsert>,
): Promise<void> {
  await database.update(tasks).set(values).where(matchTask(tenantId, id));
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
