import { execFileSync } from 'node:child_process';
import {
  addDaysToDate,
  formatDate,
  formatDateTime,
  formatRelativeDate,
  formatTime,
  getDateInZone,
  getDayOffset,
} from '@/utils/dates';

const CHICAGO = 'America/Chicago';

/** Formatted times have a no-break space before AM and PM. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe('getDateInZone', () => {
  it.each([
    ['the last moment before midnight', '2027-01-12T05:59:59.999Z', '2027-01-11'],
    ['midnight', '2027-01-12T06:00:00Z', '2027-01-12'],
    ['the end of the 23-hour day in March', '2027-03-15T04:59:00Z', '2027-03-14'],
    ['midnight after the 23-hour day', '2027-03-15T05:00:00Z', '2027-03-15'],
    ['the end of the 25-hour day in November', '2027-11-08T05:59:00Z', '2027-11-07'],
    ['midnight after the 25-hour day', '2027-11-08T06:00:00Z', '2027-11-08'],
  ])('returns the date in Chicago at %s', (_description, instant, expectedDate) => {
    expect(getDateInZone(instant, CHICAGO)).toBe(expectedDate);
  });

  it('changes the date at midnight in a zone with an offset of 45 minutes', () => {
    const dates = ['2027-01-11T18:14:59.999Z', '2027-01-11T18:15:00.000Z'].map((instant) =>
      getDateInZone(instant, 'Asia/Kathmandu'),
    );

    expect(dates).toEqual(['2027-01-11', '2027-01-12']);
  });

  it('returns the next date in a zone that is ahead of UTC', () => {
    expect(getDateInZone('2026-12-31T11:00:00Z', 'Pacific/Auckland')).toBe('2027-01-01');
  });
});

describe('formatTime', () => {
  it.each([
    ['2027-03-14T07:59:00Z', '1:59 AM'],
    ['2027-03-14T08:00:00Z', '3:00 AM'],
    ['2027-11-07T06:30:00Z', '1:30 AM'],
    ['2027-11-07T07:30:00Z', '1:30 AM'],
  ])('follows daylight saving at %s', (instant, expectedTime) => {
    expect(normalizeSpaces(formatTime(instant, CHICAGO))).toBe(expectedTime);
  });
});

describe('calendar arithmetic', () => {
  it('adds days across the end of a year', () => {
    expect(addDaysToDate('2026-12-31', 1)).toBe('2027-01-01');
  });

  it('counts days before today as negative', () => {
    expect(getDayOffset('2027-02-27', '2027-03-01')).toBe(-2);
  });
});

describe('formatting', () => {
  it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-08', 'Fri'],
    ['2027-01-18', 'Jan 18'],
    ['2026-12-20', 'Dec 20, 2026'],
  ])('names %s as "%s" on 11 January 2027', (date, expectedLabel) => {
    expect(formatRelativeDate(date, '2027-01-11')).toBe(expectedLabel);
  });

  it('formats a long date with its weekday', () => {
    expect(formatDate('2027-01-11', 'longDate')).toBe('Monday, January 11');
  });

  it('adds the day to a time that is not today', () => {
    expect(normalizeSpaces(formatDateTime('2027-01-08T21:30:00Z', CHICAGO, '2027-01-11'))).toBe(
      'Fri 3:30 PM',
    );
  });

  it('separates a day of the month from the time with a comma', () => {
    expect(normalizeSpaces(formatDateTime('2027-01-01T18:31:00Z', CHICAGO, '2027-01-11'))).toBe(
      'Jan 1, 12:31 PM',
    );
  });
});

// Jest cannot change the zone of its own process. Santiago skips the midnight of 5 September 2027.
describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'on a phone in %s',
  (phoneZone) => {
    let results;

    beforeAll(() => {
      const script = `
      const dates = require('./src/utils/dates.ts');
      console.log(JSON.stringify({
        date: dates.formatDate(dates.getDateInZone('2027-01-12T00:30Z', '${CHICAGO}'), 'monthDay'),
        time: dates.formatDateTime('2027-01-12T00:30Z', '${CHICAGO}', '2027-01-11'),
        nextDates: [1, 2].map((dayCount) => dates.addDaysToDate('2027-09-04', dayCount)),
        dayOffset: dates.getDayOffset('2027-09-06', '2027-09-05'),
      }));`;
      const options = { env: { ...process.env, TZ: phoneZone }, encoding: 'utf8' } as const;
      results = JSON.parse(
        execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options),
      );
    });

    it('lists a Chicago task that is due at 2027-01-12T00:30Z on 11 January, 6:30 PM', () => {
      expect([results.date, normalizeSpaces(results.time)]).toEqual(['Jan 11', '6:30 PM']);
    });

    it('counts whole days across a daylight saving change', () => {
      expect(results).toMatchObject({ nextDates: ['2027-09-05', '2027-09-06'], dayOffset: 1 });
    });
  },
);
