import type { Task } from '@/types/api';
import type { DraftKey } from '@/types/drafts';

/** Input on a task that is no longer the user's to finish. */
export interface OrphanedDraft {
  task: Task;
  reason: 'cancelled' | 'completed' | 'reassigned';
}

function findReason(task: Task, draftKeys: DraftKey[], userId: string): OrphanedDraft['reason'] | undefined {
  const formNames = draftKeys.filter(({ recordId }) => recordId === task.id).map(({ formName }) => formName);
  if (formNames.length === 0) return undefined;
  if (task.cancelledAt) return 'cancelled';
  // A completed task still accepts a note, but no other form.
  if (task.status === 'completed' && formNames.some((name) => name !== 'note')) return 'completed';
  if (task.assigneeId !== userId) return 'reassigned';
  return undefined;
}

export function listOrphanedDrafts(tasks: Task[], draftKeys: DraftKey[], userId: string): OrphanedDraft[] {
  return tasks.flatMap((task) => {
    const reason = findReason(task, draftKeys, userId);
    return reason ? [{ task, reason }] : [];
  });
}
