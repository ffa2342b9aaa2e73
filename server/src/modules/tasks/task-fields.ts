import { ProblemError } from '../../http/problems.js';
import { assertValidFieldValues, getFieldValue } from '../task-templates/field-validation.js';
import type { Task, UpdateTaskRequest } from './tasks.schemas.js';

/** Returns the task's fields with the changes applied. A change with no base value overwrites. */
export function mergeFieldChanges(
  task: Task,
  { fields = {}, baseFields = {} }: Partial<UpdateTaskRequest>,
): Task['fields'] {
  assertValidFieldValues(task.template.fields, fields);

  const conflicts = Object.entries(fields)
    .filter(([field]) => Object.hasOwn(baseFields, field))
    .map(([field, submittedValue]) => ({
      field,
      submittedValue,
      serverValue: getFieldValue(task.fields, field),
    }))
    .filter(
      ({ field, submittedValue, serverValue }) =>
        serverValue !== baseFields[field] && serverValue !== submittedValue,
    );
  if (conflicts.length > 0) {
    const fieldNames = conflicts.map(({ field }) => field).join(', ');
    throw new ProblemError('field_conflict', `Task ${task.id} has newer values for: ${fieldNames}.`, {
      conflicts,
    });
  }

  return Object.fromEntries(
    Object.entries({ ...task.fields, ...fields }).filter(([, value]) => value !== ''),
  );
}
