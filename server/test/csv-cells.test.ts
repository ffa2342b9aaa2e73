import { describe, expect, it } from 'vitest';
import { parseCents, parseDeadline } from '../src/modules/imports/csv/cells.js';
import { createDateParser } from '../src/modules/imports/csv/date-cells.js';

function parseChicagoDeadline(text, dateOrder) {
  return parseDeadline(text, createDateParser('America/Chicago', dateOrder));
}

describe('dates', () => {
  it.each([
    '2027-01-14T21:30:00Z',
    '2027-01-14T15:30:00.000-06:00',
    '2027-01-14 21:30:00+00',
    '2027-01-15T03:00+0530',
    '2027-01-14 21:00 -00:30',
    '2027-01-14 21:30 UTC',
    '2027-01-14 15:30',
    '2027/1/14 15:30:00',
    '1/14/2027 3:30 PM',
    '14.01.2027 15:30',
    '14-Jan-27 15:30',
    'Thursday, January 14, 2027 at 3:30\u202Fp.m.',
  ])('reads %s', (text) => {
    expect(parseChicagoDeadline(text)).toBe('2027-01-14T21:30:00.000Z');
  });

  it.each([
    ['daylight saving time', '2027-07-14 15:30', undefined, '2027-07-14T20:30:00.000Z'],
    ['12 AM as midnight', '2027-01-14 12:05 AM', undefined, '2027-01-14T06:05:00.000Z'],
    ['the end of the day to a due date with no time', '2027-01-14', undefined, '2027-01-15T05:59:00.000Z'],
    ['a stated day-first order', '01/02/2027 9:00', 'day-first', '2027-02-01T15:00:00.000Z'],
    ['a stated month-first order', '1/2/27 9:00', 'month-first', '2027-01-02T15:00:00.000Z'],
  ])('applies %s', (_, text, dateOrder, expected) => {
    expect(parseChicagoDeadline(text, dateOrder)).toBe(expected);
  });

  it.each([
    ['01/02/2027', '--date-order'],
    ['14/01/27', '--date-order'],
    ['2027-02-30', 'a date that exists'],
    ['0000-00-00', 'a date that exists'],
    ['46401.5', 'not a number'],
    ['2027-01-14 25:00', 'Expected a time'],
    ['2027-01-14 15:30 CST', 'UTC offset'],
    ['2027-03-14 02:30', 'clock change'],
    ['2027-11-07 01:30', 'clock change'],
    ['tomorrow', 'Expected a date'],
  ])('refuses %s with its cause', (text, cause) => {
    expect(() => parseChicagoDeadline(text)).toThrow(cause);
  });

  it('refuses a date that contradicts the stated order', () => {
    expect(() => parseChicagoDeadline('14/01/2027', 'month-first')).toThrow('month 14');
  });
});

describe('cents', () => {
  it.each([
    ['7900', 7900],
    ['7900.0', 7900],
    ['124,700', 124_700],
    ['124\u00A0700', 124_700],
    ['−1250', -1250],
    ['(1250)', -1250],
    ['1250-', -1250],
  ])('reads %s', (text, expected) => {
    expect(parseCents(text)).toBe(expected);
  });

  it.each(['79.00', '79,50', '$79', '1.250', '1.2E+5'])('refuses %s, which may not be in cents', (text) => {
    expect(() => parseCents(text)).toThrow('whole number of cents');
  });
});
