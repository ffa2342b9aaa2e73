import type { Schemas, Task } from '@/types/api';
import { findFieldValueError, listMissingFields, type FieldValues } from '@/utils/tasks/fieldValues';
import { ProblemError, ValidationError } from '../http/problems';
import type { UserScope } from '../scopes';
import { assertNoFieldConflict } from './fieldConflicts';
import { getTask } from './tasks';

/** Returns the task, or throws if the user may not write to it or it is final. */
export function getWritableTask(scope: UserScope, id: string): Task {
  const { user } = scope;
  const task = getTask(scope, id);
  if (user.role === 'technician' && task.assigneeId !== user.id) {
    throw new ProblemError(403, 'task_not_assigned', `Task ${id} was never assigned to user ${user.id}.`);
  }
  if (task.status === 'completed') throw new ProblemError(409, 'task_completed', `Task ${id} is completed.`);
  if (task.cancelledAt) throw new ProblemError(409, 'task_cancelled', `Task ${id} is cancelled.`);
  return task;
}

function assertValidFieldValues({ template }: Task, values: FieldValues): void {
  const errors = Object.entries(values).flatMap(([key, value]) => {
    const field = template.fields.find((candidate) => candidate.key === key);
    const message = field ? findFieldValueError(field, value) : 'unknown_field';
    return message ? [{ field: `fields.${key}`, message }] : [];
  });
  if (errors.length > 0) throw new ValidationError(errors, 'invalid_field_value');
}

export function assertRequiredFieldsPresent({ template }: Task, values: FieldValues): void {
  const errors = listMissingFields(template.fields, values).map(({ key }) => ({
    field: `fields.${key}`,
    message: 'A value is required to complete the task',
  }));
  if (errors.length > 0) throw new ValidationError(errors, 'required_field_missing');
}

/** Returns the task's fields with the changes applied. A change with no base value overwrites. */
export function mergeFieldChanges(
  task: Task,
  { fields = {}, baseFields = {} }: Partial<Schemas['UpdateTaskRequest']>,
): FieldValues {
  assertValidFieldValues(task, fields);
  assertNoFieldConflict(task.fields, { fields, baseFields });
  return Object.fromEntries(Object.entries({ ...task.fields, ...fields }).filter(([, value]) => value));
}

/** A hardware task needs its device or swap, or else a note that the user wrote after the start. */
export function assertWorkRecorded(task: Task, userId: string): void {
  if (task.notes.some((note) => note.authorId === userId && note.isAddedAfterStart)) return;
  if (task.type === 'assign_hardware' && task.assignedDeviceIds.length === 0) {
    throw new ProblemError(422, 'device_or_note_required', `Task ${task.id} needs deviceIds or a note.`);
  }
  if (task.type === 'ont_swap' && task.swaps.length === 0) {
    throw new ProblemError(422, 'swap_or_note_required', `Task ${task.id} needs an ONT swap or a note.`);
  }
}
