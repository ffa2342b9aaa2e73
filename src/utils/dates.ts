import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '@/locales/i18n';

// An instant is an ISO 8601 string. A date is a calendar day as YYYY-MM-DD, with no time zone.

const FORMAT_OPTIONS = {
  numericDate: { year: 'numeric', month: '2-digit', day: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

/** A date nearer to today than this is named by its weekday. */
const DAYS_PER_WEEK = 7;
/** Every UTC offset is a multiple of this, so a date never changes within a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * 60_000;

/** Hermes takes milliseconds to construct each `Intl.DateTimeFormat`. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatInstant(instant: string, timeZone: string, formatName: FormatName): string {
  const key = `${formatName} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS[formatName], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** A list asks for the date of every task, and `Intl` is slow. */
const datesByQuarterHour = new Map<string, string>();

export function getDateInZone(instant: string, timeZone: string): string {
  const key = `${Math.floor(Date.parse(instant) / QUARTER_HOUR_MS)} ${timeZone}`;
  let date = datesByQuarterHour.get(key);
  if (date === undefined) {
    const [month, day, year] = formatInstant(instant, timeZone, 'numericDate').split('/');
    date = `${year}-${month}-${day}`;
    datesByQuarterHour.set(key, date);
  }
  return date;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns how many days `date` is after `today`. */
export function getDayOffset(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

export function formatDate(date: string, formatName: Exclude<FormatName, 'time' | 'numericDate'>): string {
  return formatInstant(`${date}T12:00:00Z`, 'UTC', formatName);
}

/** Joins the time to AM or PM with a no-break space, whichever space the platform's ICU uses. */
export function formatTime(instant: string, timeZone: string): string {
  return formatInstant(instant, timeZone, 'time').replace(/\s/g, '\u00a0');
}

/** Formats as "Today", "Tomorrow", "Yesterday", "Fri" within a week, else "Jan 6" or "Jan 6, 2026". */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = getDayOffset(date, today);
  if (dayOffset === 0) return i18n.t('dates.today');
  if (dayOffset === 1) return i18n.t('dates.tomorrow');
  if (dayOffset === -1) return i18n.t('dates.yesterday');
  if (Math.abs(dayOffset) < DAYS_PER_WEEK) return formatDate(date, 'weekday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}

/** Formats as "10:00 AM" on `today`, else with the day: "Fri 3:30 PM" or "Jan 1, 3:30 PM". */
export function formatDateTime(instant: string, timeZone: string, today: string): string {
  const date = getDateInZone(instant, timeZone);
  const time = formatTime(instant, timeZone);
  if (date === today) return time;
  const key = Math.abs(getDayOffset(date, today)) < DAYS_PER_WEEK ? 'dates.dateTime' : 'dates.monthDayTime';
  return i18n.t(key, { date: formatRelativeDate(date, today), time });
}
