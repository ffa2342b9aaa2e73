import { useEffect } from 'react';
import { useProfile } from '@/hooks/useAccount';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import type { FormDraft } from '@/hooks/useFormDraft';
import type { TaskCompletePayload } from '@/services/queue/definitions/taskComplete';
import type { Task } from '@/types/api';
import type { FieldChanges, TaskFormDraft } from '@/types/drafts';
import type { UnsentChange } from '@/types/queue';
import { EMPTY_TASK_FORM, isEmptyTaskForm } from '@/utils/taskDetail/taskFormDraft';
import { validateTaskForm } from '@/utils/taskDetail/taskFormValidation';

/** A failed completion or field update. */
export type EditedTaskChange = UnsentChange<FieldChanges & Partial<TaskCompletePayload>>;

export interface TaskForm extends DraftForm<TaskFormDraft> {
  /** False while a failed field update is edited, which holds no devices and no note. */
  isCompletion: boolean;
}

function readEditedInput({
  payload: { fields, baseFields, devices = [], note },
}: EditedTaskChange): TaskFormDraft {
  return { fields, baseFields, devices, note: note?.body ?? '' };
}

/** The form holds only what the user changed, so a sync updates every other field. */
export function useTaskForm(
  task: Task,
  { initialDraft, storeDraft }: FormDraft<TaskFormDraft>,
  editedChange: EditedTaskChange | undefined,
): TaskForm {
  const profile = useProfile();
  const isCompletion = editedChange?.kind !== 'task_update';
  const form = useDraftForm<TaskFormDraft>({
    initialValues: initialDraft ?? (editedChange ? readEditedInput(editedChange) : EMPTY_TASK_FORM),
    validateValues: (draft) => validateTaskForm(task, draft, { profile, isCompletion }),
    // An emptied edit is stored too: with no draft, the failed input would load again.
    storeValues: (draft) => storeDraft(isEmptyTaskForm(draft) && !editedChange ? null : draft),
  });

  // A note, a swap or a synced value can supply what was missing.
  const { isSubmitted, trigger } = form;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [task, isSubmitted, trigger]);

  return { ...form, isCompletion };
}
