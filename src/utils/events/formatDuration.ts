import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { i18n } from '@/locales/i18n';

/** Formats the time between two instants in its two largest units: "45 min", "2 h 5 min", "3 d 4 h". */
export function formatDuration(startInstant: string, endInstant: string): string {
  const minuteCount = differenceInMinutes(endInstant, startInstant);
  const hourCount = Math.floor(minuteCount / 60);
  const days = Math.floor(hourCount / 24);
  if (days > 0) return i18n.t('events.duration.days', { days, hours: hourCount % 24 });
  if (hourCount > 0) return i18n.t('events.duration.hours', { hours: hourCount, minutes: minuteCount % 60 });
  if (minuteCount > 0) return i18n.t('events.duration.minutes', { minutes: minuteCount });
  return i18n.t('events.duration.underMinute');
}
