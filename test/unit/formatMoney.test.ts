import { formatMoney } from '@/utils/subscribers/formatMoney';

it.each([
  [7900, 'USD', '$79.00'],
  [0, 'EUR', '€0.00'],
  [7900, 'JPY', '¥7,900'],
  [7900, 'KWD', 'KWD\u00a07.900'],
  [7950, 'ALL', 'ALL\u00a079.50'],
])('formats %i minor units of %s as %s', (minorUnits, currency, expectedText) => {
  expect(formatMoney(minorUnits, currency)).toBe(expectedText);
});
