import { DateTime, FixedOffsetZone, Info } from 'luxon';
import { CellError } from './csv-errors.js';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Returns an ISO 8601 instant. `defaultTime` applies to a date that has no time. */
export type DateParser = (text: string, defaultTime: string) => string;

type CalendarDate = [year: number, month: number, day: number];

const MINUTE_MS = 60_000;
/** Every offset transition falls on a quarter of an hour. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_YEAR = 1970;

const MONTH_NAMES = Info.months('long', { locale: 'en-US' }).map((name) => name.toLowerCase());
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const DATE_AND_TIME = /^(.+?)(?:(?:t|,? at |,? )(\d{1,2}(?::\d\d| ?[ap]\.?m).*))?$/;
const TIME = /^(\d{1,2})(?::([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?)? ?(?:([ap])\.?m\.?)? ?(.*)$/;
const UTC_OFFSET = /^(?:z|utc|gmt|(?:utc|gmt)?([+-](?:0?\d|1[0-4]))(?::?([0-5]\d))?)$/;
const YEAR_FIRST_DATE = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME =
  /^(?<day>\d{1,2})(?:st|nd|rd|th|\.)?[ -](?<month>[a-z]{3,})\.?,?[ -](?<year>\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY = /^(?<month>[a-z]{3,})\.? (?<day>\d{1,2})(?:st|nd|rd|th)?,? (?<year>\d{4})$/;

function parseYear(digits: string): number {
  return Number(digits.length === 2 ? `20${digits}` : digits);
}

function inferDateOrder(first: number, second: number, yearDigits: string): DateOrder {
  // With two digits, the year could also be the first number.
  if (yearDigits.length === 4) {
    if (first > 12 || first === second) return 'day-first';
    if (second > 12) return 'month-first';
  }
  throw new CellError(
    'The order of day and month is ambiguous; pass --date-order day-first or --date-order month-first',
  );
}

function parseCalendarDate(text: string, dateOrder: DateOrder | undefined): CalendarDate {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    const [, year, month, day, compactMonth, compactDay] = yearFirst;
    return [Number(year), Number(month ?? compactMonth), Number(day ?? compactDay)];
  }

  const yearLast = YEAR_LAST_DATE.exec(text);
  if (yearLast) {
    const [first, second, year = ''] = [Number(yearLast[1]), Number(yearLast[2]), yearLast[3]];
    const isDayFirst = (dateOrder ?? inferDateOrder(first, second, year)) === 'day-first';
    return isDayFirst ? [parseYear(year), second, first] : [parseYear(year), first, second];
  }

  const { year, month, day } = (DAY_AND_MONTH_NAME.exec(text) ?? MONTH_NAME_AND_DAY.exec(text))?.groups ?? {};
  if (year && month) {
    return [parseYear(year), MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1, Number(day)];
  }
  throw new CellError(
    /^\d+([.,]\d+)?$/.test(text)
      ? 'Expected a date, not a number; format the column as a date and export again'
      : 'Expected a date such as 2027-01-11 or 2027-01-11 15:30',
  );
}

function parseUtcOffset(text: string): number {
  const match = UTC_OFFSET.exec(text);
  const zone = match && FixedOffsetZone.parseSpecifier(`utc${match[1] ?? '+0'}:${match[2] ?? '00'}`);
  if (!zone) throw new CellError('Expected no time zone, or a UTC offset such as -06:00');
  return zone.offset(0);
}

function parseTime(text: string): { elapsedMs: number; offsetMinutes?: number } {
  const [, hourDigits, minute = '0', second = '0', meridiem, zone] = TIME.exec(text) ?? [];
  const clockHour = Number(hourDigits);
  if (!(clockHour <= (meridiem ? 12 : 23))) throw new CellError('Expected a time such as 15:30 or 3:30 PM');
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  return {
    elapsedMs: (hour * 60 + Number(minute)) * MINUTE_MS + Math.round(Number(second.replace(',', '.')) * 1000),
    offsetMinutes: zone ? parseUtcOffset(zone) : undefined,
  };
}

/** Returns the zone's offset at a wall-clock time, which `localMs` encodes as if it were UTC. */
function getZoneOffset(localMs: number, timezone: string): number {
  const wallClock = DateTime.fromMillis(localMs, { zone: 'utc' });
  const zoned = wallClock.setZone(timezone, { keepLocalTime: true });
  if (zoned.hour === wallClock.hour && zoned.getPossibleOffsets().length === 1) return zoned.offset;
  throw new CellError(
    `A clock change in ${timezone} skips or repeats this time; add a UTC offset such as -06:00`,
  );
}

/** Creates a parser that reads a time with no UTC offset in `timezone`. */
export function createDateParser(timezone: string, dateOrder?: DateOrder): DateParser {
  // A zone lookup goes through Intl and costs more than the rest of a row.
  const offsetsByInterval = new Map<number, number>();

  function getCachedZoneOffset(localMs: number): number {
    const interval = Math.floor(localMs / OFFSET_INTERVAL_MS);
    const offset = offsetsByInterval.get(interval) ?? getZoneOffset(localMs, timezone);
    offsetsByInterval.set(interval, offset);
    return offset;
  }

  return (text, defaultTime) => {
    const normalizedText = text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .replace(WEEKDAY_PREFIX, '');
    const [, dateText = '', timeText = defaultTime] = DATE_AND_TIME.exec(normalizedText) ?? [];
    const [year, month, day] = parseCalendarDate(dateText, dateOrder);
    const midnight = new Date(Date.UTC(year, month - 1, day));
    if (year < MIN_YEAR || midnight.getUTCMonth() !== month - 1) {
      throw new CellError(
        `Expected a date that exists, from ${MIN_YEAR} on; read year ${year}, month ${month}, day ${day}`,
      );
    }

    const { elapsedMs, offsetMinutes } = parseTime(timeText);
    const localMs = midnight.getTime() + elapsedMs;
    return new Date(localMs - (offsetMinutes ?? getCachedZoneOffset(localMs)) * MINUTE_MS).toISOString();
  };
}
