import { i18n } from '@/locales/i18n';
import { formatRelativeDate, formatTime, getDateInZone, getDayOffset } from '@/utils/dates';

const ADJACENT_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Formats as "Due today, 10:00 AM" or "Due Fri, 3:30 PM". */
export function describeDueTime(
  dueAt: string,
  { timeZone, today }: { timeZone: string; today: string },
): string {
  const date = getDateInZone(dueAt, timeZone);
  const day = ADJACENT_DAYS[getDayOffset(date, today) + 1] ?? 'otherDay';
  return i18n.t(`taskDetail.due.${day}`, {
    date: formatRelativeDate(date, today),
    time: formatTime(dueAt, timeZone),
  });
}
