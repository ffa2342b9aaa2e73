import type { TemplateField } from '@/types/api';
import { findFieldValueError, normalizeFieldValue, startsWithMinus } from '@/utils/tasks/fieldValues';

export type AcceptableRange = NonNullable<TemplateField['acceptableRange']>;
export type OpticalPowerRating = 'good' | 'marginal' | 'out_of_range';

/** Returns the typed reading, or undefined if it is empty or invalid. */
export function parseOpticalPower(field: TemplateField, input: string): number | undefined {
  const value = normalizeFieldValue(field, input);
  return value === '' || findFieldValueError(field, value) ? undefined : Number(value);
}

export function rateOpticalPower(power: number, { min, max, margin }: AcceptableRange): OpticalPowerRating {
  if (power < min || power > max) return 'out_of_range';
  return power <= min + margin ? 'marginal' : 'good';
}

export function toggleSign(input: string): string {
  const text = input.trim();
  return startsWithMinus(text) ? text.slice(1) : `-${text.replace(/^\+/, '')}`;
}

/** Returns the negative of a positive reading, because received power is nearly always below 0 dBm. */
export function suggestNegativePower(field: TemplateField, input: string): number | undefined {
  const negatedPower = parseOpticalPower(field, toggleSign(input));
  return negatedPower !== undefined && negatedPower < 0 ? negatedPower : undefined;
}

/** Uses the minus sign (U+2212), which is easier to see than a hyphen. */
export function formatSignedNumber(value: number): string {
  return String(value).replace('-', '\u2212');
}
