import type { FieldChanges } from '@/types/drafts';
import { getFieldValue, type FieldValues } from '@/utils/tasks/fieldValues';
import { ProblemError } from '../http/problems';

/** Throws a 409 for the fields whose stored value differs from both the base value and the new value. */
export function assertNoFieldConflict(storedValues: FieldValues, { fields, baseFields }: FieldChanges): void {
  const conflicts = Object.entries(fields).flatMap(([field, submittedValue]) => {
    const serverValue = getFieldValue(storedValues, field);
    const isConflict = ![baseFields[field] ?? serverValue, submittedValue].includes(serverValue);
    return isConflict ? [{ field, serverValue, submittedValue }] : [];
  });
  if (conflicts.length > 0)
    throw new ProblemError(409, 'field_conflict', 'The record has newer field values.', { conflicts });
}
