import type { Task, TaskSummary, User } from '@/types/api';

export function isFinalTask({ status, cancelledAt }: TaskSummary): boolean {
  return status === 'completed' || cancelledAt !== null;
}

/** True if the server accepts more than notes from `user`. A previous assignee may still record their work. */
export function canWriteTask(task: Task, user: User): boolean {
  if (isFinalTask(task)) return false;
  return user.role !== 'technician' || [task.assigneeId, ...task.previousAssigneeIds].includes(user.id);
}
