import type { TaskProjection } from '@/types/records';
import { getDateInZone } from '@/utils/dates';
import { isFinalTask } from '@/utils/taskDetail/taskAccess';
import { compareDueTimes } from './compareDueTimes';
import { isEscalated } from './taskListRules';

function compareStartTimes(left: TaskProjection, right: TaskProjection): number {
  return Date.parse(left.startedAt ?? left.dueAt) - Date.parse(right.startedAt ?? right.dueAt);
}

/**
 * Returns the task in progress that was started last, else the earliest one that is due today or overdue.
 * An escalated task ranks last, because the user could not finish it.
 */
export function findNextTask(
  tasks: TaskProjection[],
  clock: { today: string; timeZone: string },
): TaskProjection | undefined {
  const unfinishedTasks = tasks.filter((task) => !isFinalTask(task));
  const startedTasks = unfinishedTasks.filter((task) => task.status === 'in_progress' && !isEscalated(task));
  if (startedTasks.length > 0) return startedTasks.sort(compareStartTimes).at(-1);

  const isDue = (task: TaskProjection): boolean => getDateInZone(task.dueAt, clock.timeZone) <= clock.today;
  const sortedTasks = unfinishedTasks.sort(compareDueTimes);
  return sortedTasks.find((task) => !isEscalated(task) && isDue(task)) ?? sortedTasks.find(isDue);
}
