import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { bindParameter, matchRecordKeys, ROW_LIMIT, TENANT_ID } from '../../database/prepared-query.js';
import { tasks } from '../../database/schema/index.js';
import type { TaskWindow } from './task-window.js';
import { TASK_PROJECTION, TASK_SUMMARY_PROJECTION } from './tasks.projections.js';
import type { Task, TaskSummary } from './tasks.schemas.js';

const START = bindParameter('start', 'timestamptz');
const INCLUDES_OVERDUE = bindParameter('includesOverdue', 'boolean');

const ASSIGNED_TASKS = sql`
  select * from tasks
  where tenant_id = ${TENANT_ID} and assignee_id = ${bindParameter('assigneeId', 'uuid')} and cancelled_at is null`;

// Each branch has its own index. IS TRUE keeps the last from using the index on `due_at`, which would read the
// user's whole history.
const TASKS_IN_WINDOW = sql`
  ${ASSIGNED_TASKS} and due_at >= ${START} and due_at < ${bindParameter('end', 'timestamptz')}
  union all
  ${ASSIGNED_TASKS} and ${INCLUDES_OVERDUE} and due_at < ${START} and completed_at is null
  union all
  ${ASSIGNED_TASKS} and ${INCLUDES_OVERDUE} and (due_at < ${START}) is true and completed_at >= ${START}`;

const queryTasks = defineJsonQuery(
  'list_tasks',
  TASK_PROJECTION,
  sql`(${TASKS_IN_WINDOW} union select * from tasks where ${matchRecordKeys(tasks)}) as tasks order by due_at, id`,
);

// MATERIALIZED keeps the cursor and the limit out of the choice of indexes.
const queryTaskSummaries = defineJsonQuery(
  'list_task_summaries',
  TASK_SUMMARY_PROJECTION,
  sql`(with window_tasks as materialized (${TASKS_IN_WINDOW}) select * from window_tasks) as tasks
    where (due_at, id) > (${bindParameter('afterDueAt', 'timestamptz')}, ${bindParameter('afterId', 'uuid')})
    order by due_at, id limit ${ROW_LIMIT}`,
);

/** Lists the tasks in `window` and those in `extraTaskIds`, by due time. */
export function listTasks(
  database: Executor,
  tenantId: string,
  window: TaskWindow,
  extraTaskIds: string[],
): Promise<Task[]> {
  return queryTasks(database, { tenantId, ...window, ids: extraTaskIds });
}

export function listTaskSummaries(
  database: Executor,
  tenantId: string,
  window: TaskWindow,
  { after, limit }: { after: [dueAt: string, id: string] | undefined; limit: number },
): Promise<TaskSummary[]> {
  const [afterDueAt, afterId] = after ?? ['-infinity', null];
  return queryTaskSummaries(database, { tenantId, ...window, afterDueAt, afterId, limit });
}
