import type { Task } from '@/types/api';
import { getDateInZone } from '@/utils/dates';
import { compareDueTimes } from './compareDueTimes';

/** Returns the earliest task in progress, else the earliest open one that is due today or overdue. */
export function findNextTask(tasks: Task[], clock: { today: string; timeZone: string }): Task | undefined {
  const activeTasks = tasks.filter((task) => !task.cancelledAt).sort(compareDueTimes);
  return (
    activeTasks.find((task) => task.status === 'in_progress') ??
    activeTasks.find(
      (task) => task.status === 'open' && getDateInZone(task.dueAt, clock.timeZone) <= clock.today,
    )
  );
}
