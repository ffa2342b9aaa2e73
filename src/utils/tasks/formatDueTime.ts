import { i18n } from '@/locales/i18n';
import type { TaskSummary } from '@/types/api';
import { formatDateTime } from '@/utils/dates';
import { isOverdue } from './taskListRules';

/** Formats as "10:00 AM", "Tomorrow 10:00 AM" or "Overdue · Fri 3:30 PM". */
export function formatDueTime(
  task: TaskSummary,
  clock: { now: string; today: string; timeZone: string },
): string {
  const time = formatDateTime(task.dueAt, clock.timeZone, clock.today);
  return isOverdue(task, clock.now) ? i18n.t('tasks.overdue', { time }) : time;
}
