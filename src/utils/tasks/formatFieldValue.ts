import { i18n } from '@/locales/i18n';
import type { TemplateField } from '@/types/api';

/** Formats a stored field value in the user's words: an option's label, or a number with its unit. */
export function formatFieldValue(field: TemplateField | undefined, value: string): string {
  if (value === '') return i18n.t('processes.emptyValue');
  if (field?.inputType === 'yes_no') return i18n.t(value === 'yes' ? 'processes.yes' : 'processes.no');
  if (field?.unit) return `${value} ${field.unit}`;
  return field?.options?.find((option) => option.value === value)?.label ?? value;
}
