import { NotFoundError, ProblemError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import { lockTask, type LockedTask } from './tasks.repository.js';

/**
 * Locks a task for a write, or throws if the user may not write to it or it is final. A previous assignee
 * may write, because work done offline can arrive after a reassignment.
 */
export async function lockWritableTask({ database, actor }: UserScope, id: string): Promise<LockedTask> {
  const task = await lockTask(database, actor.tenant.id, id);
  if (!task) throw new NotFoundError('Task', id);

  const { user } = actor;
  if (user.role === 'technician' && ![task.assigneeId, ...task.previousAssigneeIds].includes(user.id)) {
    throw new ProblemError('task_not_assigned', `Task ${id} was never assigned to user ${user.id}.`);
  }
  if (task.status === 'completed') throw new ProblemError('task_completed', `Task ${id} is completed.`);
  if (task.cancelledAt) throw new ProblemError('task_cancelled', `Task ${id} is cancelled.`);
  return task;
}
