import type { TaskSummary } from '@/types/api';

/** The API writes every instant in UTC and at one length, so instants sort as strings, without parsing. */
export function compareDueTimes(left: TaskSummary, right: TaskSummary): number {
  if (left.dueAt === right.dueAt) return 0;
  return left.dueAt < right.dueAt ? -1 : 1;
}
