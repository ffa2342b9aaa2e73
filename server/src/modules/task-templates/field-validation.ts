import { ValidationError } from '../../http/problems.js';
import type { TemplateField } from './task-templates.schemas.js';

type FieldValues = Record<string, string>;

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export function getFieldValue(values: FieldValues, key: string): string {
  return (Object.hasOwn(values, key) && values[key]) || '';
}

function getNumberError({ range }: TemplateField, value: string): string | undefined {
  if (!DECIMAL_PATTERN.test(value)) return 'Expected a decimal number such as -19.4';
  if (range && (Number(value) < range.min || Number(value) > range.max)) {
    return `Expected a number from ${range.min} to ${range.max}`;
  }
  return undefined;
}

function getOptionError(optionValues: string[], value: string): string | undefined {
  return optionValues.includes(value) ? undefined : `Expected one of: ${optionValues.join(', ')}`;
}

function getValueError(field: TemplateField | undefined, value: string): string | undefined {
  if (!field) return "The task's template has no such field";
  if (value === '') return undefined;
  switch (field.inputType) {
    case 'text':
      return undefined;
    case 'number':
    case 'optical_power':
      return getNumberError(field, value);
    case 'yes_no':
      return getOptionError(['yes', 'no'], value);
    case 'choice':
      return getOptionError(field.options?.map((option) => option.value) ?? [], value);
  }
}

/** Checks `values` against the template. An empty string is valid: it clears the field. */
export function assertValidFieldValues(templateFields: TemplateField[], values: FieldValues): void {
  const errors = Object.entries(values).flatMap(([key, value]) => {
    const message = getValueError(
      templateFields.find((field) => field.key === key),
      value,
    );
    return message ? [{ field: `fields.${key}`, message }] : [];
  });
  if (errors.length > 0) throw new ValidationError(errors, 'invalid_field_value');
}

export function assertRequiredFieldsPresent(templateFields: TemplateField[], values: FieldValues): void {
  const errors = templateFields
    .filter((field) => field.required && getFieldValue(values, field.key) === '')
    .map((field) => ({ field: `fields.${field.key}`, message: 'A value is required to complete the task' }));
  if (errors.length > 0) throw new ValidationError(errors, 'required_field_missing');
}
