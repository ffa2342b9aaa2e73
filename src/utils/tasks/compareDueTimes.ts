import type { TaskSummary } from '@/types/api';

export function compareDueTimes(left: TaskSummary, right: TaskSummary): number {
  return Date.parse(left.dueAt) - Date.parse(right.dueAt);
}
