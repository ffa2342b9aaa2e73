import { createSubscriber } from './records';
import { getRow, insertRow, type Row, type Values } from './rows';

/** Creates a task that is due now: by default an Assign Hardware task in progress, for a new subscriber. */
export async function createTask(assignee: Row, values: Values = {}): Promise<Row> {
  const { id: assigneeId, tenantId } = assignee;
  const { type = 'assign_hardware', status = 'in_progress' } = values;
  const now = new Date().toISOString();
  return insertRow('tasks', {
    tenantId,
    assigneeId,
    type,
    status,
    dueAt: now,
    templateId: values.templateId ?? (await getRow('taskTemplates', { tenantId, type })).id,
    subscriberId: values.subscriberId ?? (await createSubscriber({ id: tenantId })).id,
    ...(status !== 'open' && { startedAt: now, startedBy: assigneeId }),
    ...(status === 'completed' && { completedAt: now, completedBy: assigneeId }),
    ...values,
  });
}

export function createTaskNote(task: Row, values: Values = {}): Promise<Row> {
  return insertRow('notes', {
    tenantId: task.tenantId,
    taskId: task.id,
    authorId: task.assigneeId,
    body: 'Gate code is 4412.',
    createdAt: new Date().toISOString(),
    ...values,
  });
}
