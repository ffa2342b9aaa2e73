import Flag from 'lucide-react-native/icons/flag';
import { useRef, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { DraftSheet } from '@/components/forms/DraftSheet';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { showToast } from '@/components/ui/showToast';
import { TextField } from '@/components/ui/TextField';
import type { TaskCommands } from '@/hooks/taskDetail/useTaskCommands';
import { useProfile } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { FormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import { joinNoteBodies } from '@/services/queue/definitions/noteInput';
import type { Schemas } from '@/types/api';
import type { EscalationDraft } from '@/types/drafts';
import { buildFormErrors, findLengthError } from '@/utils/forms/formErrors';

const REASONS = ['nobody_home', 'no_access', 'no_light', 'needs_construction', 'unsafe', 'other'] as const;

interface EscalationSheetProps {
  formDraft: FormDraft<EscalationDraft>;
  /** The failed escalation that the sheet edits. */
  editedEscalation?: Schemas['EscalateTaskRequest'];
  onSubmit: TaskCommands['submitEscalation'];
  onClose: () => void;
}

/** "Can't finish": raises a ticket that is linked to the task. */
export function EscalationSheet({
  formDraft,
  editedEscalation,
  onSubmit,
  onClose,
}: EscalationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { noteLength } = useProfile().tenant.limits;
  const noteInputRef = useRef<TextInput>(null);
  const form = useDraftForm<EscalationDraft>({
    initialValues: formDraft.initialDraft ?? {
      reason: editedEscalation?.reason ?? null,
      note: joinNoteBodies(...(editedEscalation?.notes ?? []).map((note) => note.body)),
    },
    validateValues: ({ reason, note }) =>
      buildFormErrors<EscalationDraft>({
        reason: reason ? undefined : t('taskDetail.escalation.missingReason'),
        note:
          reason === 'other' && note.trim() === ''
            ? t('taskDetail.escalation.missingNote')
            : findLengthError(note, noteLength),
      }),
    storeValues: (draft) => formDraft.storeDraft(draft.reason || draft.note ? draft : null),
  });

  async function saveEscalation({ reason, note }: EscalationDraft): Promise<boolean> {
    if (!reason) return false;
    const body = note.trim();
    const notes = body === '' ? [] : [{ id: generateId(), body }];
    const isSaved = await runQueueAction(() => onSubmit({ ticketId: generateId(), reason, notes }));
    if (isSaved) {
      showToast({ icon: Flag, message: t('taskDetail.escalation.saved') });
      onClose();
    }
    return isSaved;
  }

  /** The focus scrolls the note into view, which the reasons can push out of a small sheet. */
  function focusInvalidNote(errors: FieldErrors<EscalationDraft>): void {
    if (errors.note) noteInputRef.current?.focus();
  }

  return (
    <DraftSheet
      title={t('taskDetail.escalation.title')}
      message={t('taskDetail.escalation.message')}
      hasStorageFailed={formDraft.hasStorageFailed}
      hasSaveFailed={form.hasSaveFailed}
      onClose={onClose}
      footer={
        <Button
          icon={Flag}
          label={t('taskDetail.escalation.submit')}
          onPress={() => void form.submitValues(saveEscalation, focusInvalidNote)}
        />
      }
    >
      <Field label={t('taskDetail.escalation.reasonLabel')} error={form.errors.reason?.message}>
        <ChipRow wrap>
          {REASONS.map((reason) => (
            <Chip
              key={reason}
              label={t(`taskDetail.escalation.reason.${reason}`)}
              selected={reason === form.values.reason}
              onPress={() => form.changeValues({ reason })}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        ref={noteInputRef}
        label={t('taskDetail.escalation.noteLabel')}
        placeholder={t('taskDetail.escalation.placeholder')}
        multiline
        value={form.values.note}
        error={form.errors.note?.message}
        onChangeText={(note) => form.changeValues({ note })}
      />
    </DraftSheet>
  );
}
