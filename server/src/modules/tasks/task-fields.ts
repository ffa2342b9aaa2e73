import { assertNoFieldConflict } from '../../http/field-conflicts.js';
import { assertValidFieldValues, getFieldValue } from '../task-templates/field-validation.js';
import type { LockedTask } from './tasks.repository.js';
import type { Task, UpdateTaskRequest } from './tasks.schemas.js';

/** Returns the task's fields with the changes applied. A change with no base value overwrites. */
export function mergeFieldChanges(
  task: LockedTask,
  { fields = {}, baseFields = {} }: Partial<UpdateTaskRequest>,
): Task['fields'] {
  assertValidFieldValues(task.template.fields, fields);
  assertNoFieldConflict(`Task ${task.id}`, { fields, baseFields }, (field) =>
    getFieldValue(task.fields, field),
  );

  return Object.fromEntries(
    Object.entries({ ...task.fields, ...fields }).filter(([, value]) => value !== ''),
  );
}
