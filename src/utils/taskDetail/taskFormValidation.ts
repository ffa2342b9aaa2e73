import type { FieldErrors } from 'react-hook-form';
import { i18n } from '@/locales/i18n';
import type { Profile, Task, TemplateField } from '@/types/api';
import type { FieldChanges, TaskFormDraft } from '@/types/drafts';
import { buildFormErrors, findLengthError } from '@/utils/forms/formErrors';
import {
  findFieldValueError,
  getFieldValue,
  listMissingFields,
  type FieldValues,
} from '@/utils/tasks/fieldValues';
import {
  filterFieldChanges,
  getNormalizedValues,
  isEmptyTaskForm,
  normalizeFieldChanges,
} from './taskFormDraft';

function describeValueError(field: TemplateField, value: string, { tenant }: Profile): string | undefined {
  const error = findFieldValueError(field, value);
  if (error) return i18n.t(`taskDetail.error.${error}`, { min: field.range?.min, max: field.range?.max });
  return findLengthError(value, tenant.limits.fieldValueLength);
}

function describeMissingValue({ inputType }: TemplateField): string {
  const isChoice = inputType === 'choice' || inputType === 'yes_no';
  return i18n.t(isChoice ? 'taskDetail.error.missingChoice' : 'taskDetail.error.missingValue');
}

/** Assign Hardware needs a device or a note, and an ONT swap task needs a swap or a note. */
function describeMissingWork(task: Task, draft: TaskFormDraft, { user }: Profile): string | undefined {
  const hasNote =
    draft.note.trim() !== '' ||
    task.notes.some((note) => note.authorId === user.id && note.isAddedAfterStart);
  if (hasNote) return undefined;
  if (task.type === 'assign_hardware' && draft.devices.length === 0)
    return i18n.t('taskDetail.error.assign_hardware');
  if (task.type === 'ont_swap' && task.swaps.length === 0) return i18n.t('taskDetail.error.ont_swap');
  return undefined;
}

/** Checks the form as the server checks the write. Only a completion needs the required values. */
export function validateTaskForm(
  task: Task,
  draft: TaskFormDraft,
  { profile, isCompletion }: { profile: Profile; isCompletion: boolean },
): FieldErrors<TaskFormDraft> {
  const values = getNormalizedValues(task, draft);
  const missingFields = isCompletion ? listMissingFields(task.template.fields, values) : [];
  const fieldErrors = buildFormErrors<FieldValues>(
    Object.fromEntries(
      task.template.fields.map((field) => [
        field.key,
        missingFields.includes(field)
          ? describeMissingValue(field)
          : describeValueError(field, getFieldValue(values, field.key), profile),
      ]),
    ),
  );
  const missingWork = isCompletion ? describeMissingWork(task, draft, profile) : undefined;
  return {
    ...(Object.keys(fieldErrors).length > 0 && { fields: fieldErrors }),
    ...buildFormErrors<TaskFormDraft>({
      note: missingWork ?? findLengthError(draft.note, profile.tenant.limits.noteLength),
    }),
  };
}

/** Separates the field changes that the server would accept from the input that must stay in the draft. */
export function splitTaskForm(
  task: Task,
  draft: TaskFormDraft,
  profile: Profile,
): { validChanges: FieldChanges; remainingDraft: TaskFormDraft | null } {
  const invalidKeys = Object.keys(
    validateTaskForm(task, draft, { profile, isCompletion: false }).fields ?? {},
  );
  const remainingDraft = { ...draft, ...filterFieldChanges(draft, (key) => invalidKeys.includes(key)) };
  return {
    validChanges: filterFieldChanges(normalizeFieldChanges(task, draft), (key) => !invalidKeys.includes(key)),
    remainingDraft: isEmptyTaskForm(remainingDraft) ? null : remainingDraft,
  };
}

/** Lists the fields that have an error, in the template's order. */
export function listInvalidFields(task: Task, errors: FieldErrors<TaskFormDraft>): TemplateField[] {
  return task.template.fields.filter((field) => errors.fields?.[field.key]?.message);
}
