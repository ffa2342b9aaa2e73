import { ProblemError } from './problems.js';

interface FieldChanges {
  fields: Record<string, string>;
  /** The value that the user saw before each change. A change with no base value overwrites. */
  baseFields: Record<string, string>;
}

/** Throws a 409 for the fields whose stored value differs from both the base value and the new value. */
export function assertNoFieldConflict(
  recordName: string,
  { fields, baseFields }: FieldChanges,
  getServerValue: (field: string) => string,
): void {
  const conflicts = Object.entries(fields)
    .filter(([field]) => Object.hasOwn(baseFields, field))
    .map(([field, submittedValue]) => ({ field, submittedValue, serverValue: getServerValue(field) }))
    .filter(
      ({ field, submittedValue, serverValue }) =>
        serverValue !== baseFields[field] && serverValue !== submittedValue,
    );
  if (conflicts.length === 0) return;

  const fieldNames = conflicts.map(({ field }) => field).join(', ');
  throw new ProblemError('field_conflict', `${recordName} has newer values for: ${fieldNames}.`, {
    conflicts,
  });
}
