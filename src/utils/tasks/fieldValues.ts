import type { TemplateField } from '@/types/api';

export type FieldValues = Record<string, string>;
type FieldValueError = 'not_a_number' | 'out_of_range' | 'not_an_option';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
/** The hyphen, the dashes that keyboards substitute for it, and the minus sign (U+2212). */
const LEADING_MINUS_PATTERN = /^[-\u2010-\u2014\u2212]/;
const DIGIT_GROUPING_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

export function getFieldValue(values: FieldValues, key: string): string {
  return (Object.hasOwn(values, key) && values[key]) || '';
}

export function startsWithMinus(input: string): boolean {
  return LEADING_MINUS_PATTERN.test(input);
}

function normalizeDecimal(input: string): string {
  // "1,000" is one or one thousand depending on the locale, so it stays invalid.
  if (DIGIT_GROUPING_PATTERN.test(input)) return input;
  return input
    .replace(LEADING_MINUS_PATTERN, '-')
    .replace(',', '.')
    .replace(/^\+(?=[\d.])/, '')
    .replace(/^(-?)\.(?=\d)/, (_match, sign: string) => `${sign}0.`)
    .replace(/^(-?\d+)\.$/, '$1')
    .replace(/^-$/, '');
}

/** Converts typed input to the form that the server stores. A sign with no digits is an empty value. */
export function normalizeFieldValue({ inputType }: TemplateField, input: string): string {
  const isNumeric = inputType === 'number' || inputType === 'optical_power';
  return isNumeric ? normalizeDecimal(input.trim()) : input.trim();
}

/** Checks a normalized value as the server does. An empty string is valid: it clears the field. */
export function findFieldValueError(field: TemplateField, value: string): FieldValueError | undefined {
  if (value === '') return undefined;
  switch (field.inputType) {
    case 'text':
      return undefined;
    case 'number':
    case 'optical_power': {
      if (!DECIMAL_PATTERN.test(value)) return 'not_a_number';
      const { range } = field;
      return range && (Number(value) < range.min || Number(value) > range.max) ? 'out_of_range' : undefined;
    }
    case 'yes_no':
      return value === 'yes' || value === 'no' ? undefined : 'not_an_option';
    case 'choice':
      return field.options?.some((option) => option.value === value) ? undefined : 'not_an_option';
  }
}

/** Lists the required fields that are empty in the normalized `values`. */
export function listMissingFields(fields: TemplateField[], values: FieldValues): TemplateField[] {
  return fields.filter((field) => field.required && getFieldValue(values, field.key) === '');
}
