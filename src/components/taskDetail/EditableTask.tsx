import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { StorageFailureBanner } from '@/components/forms/StorageFailureBanner';
import { AddNoteButton } from '@/components/notes/AddNoteButton';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/constants/theme';
import { useScrollToField } from '@/hooks/taskDetail/useScrollToField';
import { useTaskCommands } from '@/hooks/taskDetail/useTaskCommands';
import { useTaskForm, type EditedTaskChange } from '@/hooks/taskDetail/useTaskForm';
import { useProfile } from '@/hooks/useAccount';
import type { FormDraft } from '@/hooks/useFormDraft';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import type { TaskFormDraft } from '@/types/drafts';
import { describeProblem } from '@/utils/queue/describeProblem';
import { isEmptyTaskForm } from '@/utils/taskDetail/taskFormDraft';
import { listInvalidFields, splitTaskForm } from '@/utils/taskDetail/taskFormValidation';
import { LeaveHandler } from './LeaveHandler';
import { TaskActivity } from './TaskActivity';
import { TaskFooter } from './TaskFooter';
import { TaskFormFields } from './TaskFormFields';
import { TaskFrame } from './TaskFrame';
import { TaskLinks } from './TaskLinks';
import { TaskOverview } from './TaskOverview';
import { TaskStateBanner } from './TaskStateBanner';

interface EditableTaskProps {
  view: RecordView<Task>;
  formDraft: FormDraft<TaskFormDraft>;
  editedChange: EditedTaskChange | undefined;
  isStatusChanging: boolean;
  onAddNote: () => void;
  onEscalate: () => void;
  onHandOver: () => void;
  onEndEdit: () => void;
}

/** A task with its form: one that the user can work on, or one whose failed change they are editing. */
export function EditableTask({
  view,
  formDraft,
  editedChange,
  isStatusChanging,
  onAddNote,
  onEscalate,
  onHandOver,
  onEndEdit,
}: EditableTaskProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const task = view.record;
  const form = useTaskForm(task, formDraft, editedChange);
  const commands = useTaskCommands(task, editedChange);
  const { scrollViewRef, contentRef, registerField, scrollToField } = useScrollToField();
  const showsStart = !editedChange && (task.status === 'open' || isStatusChanging);
  const invalidLabels = listInvalidFields(task, form.errors).map((field) => field.label);

  async function saveForm(draft: TaskFormDraft): Promise<boolean> {
    const isSaved = await runQueueAction(() => commands.submitTaskForm(draft));
    void notificationAsync(isSaved ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
    if (isSaved && editedChange) onEndEdit();
    return isSaved;
  }

  function showErrors(errors: FieldErrors<TaskFormDraft>): void {
    const [firstField] = listInvalidFields(task, errors);
    void notificationAsync(NotificationFeedbackType.Error);
    Keyboard.dismiss();
    scrollToField(firstField ? `fields.${firstField.key}` : 'note');
  }

  async function saveValidFields(draft: TaskFormDraft): Promise<boolean> {
    // Input that Discard restored must not be sent again just because the user looked at it.
    if (JSON.stringify(draft.fields) === JSON.stringify(formDraft.initialDraft?.fields)) return false;
    const { validChanges, remainingDraft } = splitTaskForm(task, draft, profile);
    if (Object.keys(validChanges.fields).length === 0) return false;
    return runQueueAction(() => commands.updateTask(validChanges, remainingDraft));
  }

  const footer = (
    <>
      {formDraft.hasStorageFailed && <StorageFailureBanner />}
      <TaskFooter
        unsentChanges={editedChange ? [] : view.unsentChanges}
        caption={form.isCompletion && !showsStart ? t('taskDetail.action.completeCaption') : undefined}
        error={
          invalidLabels.length > 0
            ? t('taskDetail.error.summary', { labels: invalidLabels.join(', ') })
            : undefined
        }
      >
        {editedChange ? (
          <Button variant="secondary" label={t('common.cancel')} onPress={onEndEdit} />
        ) : (
          <AddNoteButton onPress={onAddNote} />
        )}
        {showsStart ? (
          <Button
            icon={Play}
            label={t('taskDetail.action.start')}
            loading={isStatusChanging}
            onPress={() => void runQueueAction(commands.startTask)}
          />
        ) : (
          <Button
            icon={Check}
            label={t(form.isCompletion ? 'taskDetail.action.complete' : 'taskDetail.action.saveChanges')}
            onPress={() => void form.submitValues(saveForm, showErrors)}
          />
        )}
      </TaskFooter>
    </>
  );

  return (
    <TaskFrame task={task} footer={footer}>
      <ScreenScrollView ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {editedChange?.lastError && (
            <Banner
              tone="warning"
              icon={Pencil}
              title={t('taskDetail.banner.editing')}
              message={describeProblem(editedChange.lastError, task.template.fields).reason}
            />
          )}
          <TaskStateBanner view={view} onHandOver={editedChange ? undefined : onHandOver} />
          <TaskOverview task={task} />
          <TaskFormFields view={view} form={form} registerField={registerField} />
          <TaskActivity task={task} />
          {!editedChange && <TaskLinks task={task} onEscalate={onEscalate} />}
        </View>
      </ScreenScrollView>
      <LeaveHandler
        hasUnstoredInput={formDraft.hasStorageFailed && !isEmptyTaskForm(form.values)}
        onLeave={editedChange ? undefined : () => void form.submitWithoutValidation(saveValidFields)}
      />
    </TaskFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.medium } });
