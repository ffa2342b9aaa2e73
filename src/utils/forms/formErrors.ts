import type { FieldError, FieldErrors, FieldValues } from 'react-hook-form';
import { i18n } from '@/locales/i18n';

export function findLengthError(text: string, limit: number): string | undefined {
  const { length } = text.trim();
  return length > limit ? i18n.t('taskDetail.error.tooLong', { limit, length }) : undefined;
}

/** Converts messages to react-hook-form's errors, and omits the names that have none. */
export function buildFormErrors<Values extends FieldValues>(messages: {
  [Name in keyof Values]?: string;
}): FieldErrors<Values> {
  const entries = Object.entries(messages).flatMap(([name, message]): [string, FieldError][] =>
    message ? [[name, { type: 'validate', message }]] : [],
  );
  return Object.fromEntries(entries) as FieldErrors<Values>;
}
