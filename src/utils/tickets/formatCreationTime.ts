import { formatRelativeDate, formatTime, getDateInZone } from '@/utils/dates';

/** Formats as the time of day for a ticket of today, else as its day: "Yesterday", "Fri", "Jan 6". */
export function formatCreationTime(
  createdAt: string,
  { timeZone, today }: { timeZone: string; today: string },
): string {
  const date = getDateInZone(createdAt, timeZone);
  return date === today ? formatTime(createdAt, timeZone) : formatRelativeDate(date, today);
}
