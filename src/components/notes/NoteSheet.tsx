import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftSheet } from '@/components/forms/DraftSheet';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { TextField } from '@/components/ui/TextField';
import { useProfile } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { FormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import type { NoteInput } from '@/services/queue/definitions/noteInput';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import type { NoteDraft } from '@/types/drafts';
import { buildFormErrors, findLengthError } from '@/utils/forms/formErrors';

interface NoteSheetProps {
  formDraft: FormDraft<NoteDraft>;
  /** The failed note that the sheet edits. */
  editedNote?: NoteInput;
  onSubmit: (note: NoteInput) => Promise<EnqueueResult | void>;
  onClose: () => void;
}

export function NoteSheet({ formDraft, editedNote, onSubmit, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { noteLength } = useProfile().tenant.limits;
  const form = useDraftForm<NoteDraft>({
    initialValues: formDraft.initialDraft ?? { body: editedNote?.body ?? '' },
    validateValues: ({ body }) =>
      buildFormErrors<NoteDraft>({
        body: body.trim() === '' ? t('taskDetail.notes.blank') : findLengthError(body, noteLength),
      }),
    storeValues: (draft) => formDraft.storeDraft(draft.body === '' ? null : draft),
  });

  async function saveNote({ body }: NoteDraft): Promise<boolean> {
    const isSaved = await runQueueAction(() => onSubmit({ id: generateId(), body: body.trim() }));
    if (isSaved) {
      showToast({ icon: Check, message: t('taskDetail.notes.saved') });
      onClose();
    }
    return isSaved;
  }

  return (
    <DraftSheet
      title={t(editedNote ? 'taskDetail.notes.edit' : 'taskDetail.notes.add')}
      hasStorageFailed={formDraft.hasStorageFailed}
      hasSaveFailed={form.hasSaveFailed}
      onClose={onClose}
      footer={
        <Button
          icon={Check}
          label={t('taskDetail.notes.save')}
          onPress={() => void form.submitValues(saveNote)}
        />
      }
    >
      <TextField
        label={t('taskDetail.notes.label')}
        placeholder={t('taskDetail.notes.placeholder')}
        multiline
        autoFocus
        value={form.values.body}
        error={form.errors.body?.message}
        onChangeText={(body) => form.changeValues({ body })}
      />
    </DraftSheet>
  );
}
