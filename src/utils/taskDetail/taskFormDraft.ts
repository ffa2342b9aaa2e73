import type { Task, TemplateField } from '@/types/api';
import type { FieldChanges, TaskFormDraft } from '@/types/drafts';
import { getFieldValue, normalizeFieldValue, type FieldValues } from '@/utils/tasks/fieldValues';

export const EMPTY_TASK_FORM: TaskFormDraft = { fields: {}, baseFields: {}, devices: [], note: '' };

export function isEmptyTaskForm({ fields, devices, note }: TaskFormDraft): boolean {
  return Object.keys(fields).length === 0 && devices.length === 0 && note === '';
}

/** Returns what the field shows: the user's input if they changed it, otherwise the task's current value. */
export function getFieldInput(task: Task, { fields }: FieldChanges, key: string): string {
  return getFieldValue({ ...task.fields, ...fields }, key);
}

export function getNormalizedValues(task: Task, changes: FieldChanges): FieldValues {
  return Object.fromEntries(
    task.template.fields.map((field) => [
      field.key,
      normalizeFieldValue(field, getFieldInput(task, changes, field.key)),
    ]),
  );
}

export function filterFieldChanges(
  { fields, baseFields }: FieldChanges,
  isKept: (key: string) => boolean,
): FieldChanges {
  const filterValues = (values: FieldValues): FieldValues =>
    Object.fromEntries(Object.entries(values).filter(([key]) => isKept(key)));
  return { fields: filterValues(fields), baseFields: filterValues(baseFields) };
}

/** Records `input` with the value that the user saw before their first change. The task's own value undoes the change. */
export function applyFieldInput(
  task: Task,
  changes: FieldChanges,
  { key }: TemplateField,
  input: string,
): FieldChanges {
  const currentValue = getFieldValue(task.fields, key);
  if (input === currentValue) return filterFieldChanges(changes, (changedKey) => changedKey !== key);
  return {
    fields: { ...changes.fields, [key]: input },
    baseFields: { [key]: currentValue, ...changes.baseFields },
  };
}

/** Returns the changes in the form that the server stores, without those that the task already holds. */
export function normalizeFieldChanges(task: Task, changes: FieldChanges): FieldChanges {
  const fields = getNormalizedValues(task, changes);
  return filterFieldChanges(
    { fields, baseFields: changes.baseFields },
    (key) => Object.hasOwn(changes.fields, key) && fields[key] !== getFieldValue(task.fields, key),
  );
}
