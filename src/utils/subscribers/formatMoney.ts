/** Hermes takes milliseconds to construct each `Intl.NumberFormat`. */
const formatters = new Map<string, Intl.NumberFormat>();

/** The currencies whose ISO 4217 minor unit is not a hundredth. Intl's digits follow cash usage instead. */
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Formats an amount in the minor unit of `currency`: 7900 is $79.00, ¥7,900 or KWD 7.900. */
export function formatMoney(minorUnits: number, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  formatters.set(currency, formatter);
  return formatter.format(minorUnits / 10 ** decimalCount);
}
