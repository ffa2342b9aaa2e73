import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DraftLoader } from '@/components/forms/DraftLoader';
import { useHasJustChanged } from '@/hooks/taskDetail/useHasJustChanged';
import { useProfile } from '@/hooks/useAccount';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import { canWriteTask } from '@/utils/taskDetail/taskAccess';
import { EditableTask } from './EditableTask';
import { ReadOnlyTask } from './ReadOnlyTask';
import { TaskFrame } from './TaskFrame';
import { TaskSheet, type SheetName } from './TaskSheet';
import { TaskSkeleton } from './TaskSkeleton';

const SHEETS_BY_KIND: Partial<Record<string, SheetName>> = {
  task_note: 'note',
  task_escalation: 'escalation',
};

interface TaskDetailProps {
  view: RecordView<Task>;
  /** The failed process whose input is loaded into its form. */
  editedChange: UnsentChange | undefined;
  onEndEdit: () => void;
}

/** Selects the form or the read-only view. The form reads its draft again each time that it returns. */
export const TaskDetail = memo(function TaskDetail({
  view,
  editedChange,
  onEndEdit,
}: TaskDetailProps): ReactElement {
  const { user } = useProfile();
  const isFocused = useIsFocused();
  const { record: task, blockingChange } = view;
  const isStatusChanging = useHasJustChanged(task.status);
  const [requestedSheet, setRequestedSheet] = useState<SheetName>();
  const [isHandedOver, setIsHandedOver] = useState(false);

  const isWritable = !blockingChange && !isHandedOver && canWriteTask(task, user);
  const isRequestedSheetAllowed = requestedSheet === 'note' ? !blockingChange : isWritable;
  // The input of a sheet that must close stays in its draft.
  if (requestedSheet && !isRequestedSheetAllowed) setRequestedSheet(undefined);
  const openSheet = editedChange ? SHEETS_BY_KIND[editedChange.kind] : requestedSheet;
  // A blocking change counts as covering the footer, because it ends in a confirmation sheet.
  const isFooterCovered = !isFocused || openSheet !== undefined || blockingChange !== undefined;
  const isJustUncovered = useHasJustChanged(isFooterCovered, true) && !isFooterCovered;
  const editedFormChange =
    editedChange && isChangeOfKind(editedChange, 'task_update', 'task_complete', 'assign_hardware')
      ? editedChange
      : undefined;
  const openNoteSheet = (): void => setRequestedSheet('note');

  return (
    <>
      {isWritable || editedFormChange ? (
        <DraftLoader
          key={editedFormChange?.idempotencyKey}
          recordId={task.id}
          formName="task"
          editedSequenceNumber={editedFormChange?.sequenceNumber}
          fallback={
            <TaskFrame task={task}>
              <TaskSkeleton />
            </TaskFrame>
          }
        >
          {(formDraft) => (
            <EditableTask
              view={view}
              formDraft={formDraft}
              editedChange={editedFormChange}
              isStatusChanging={isStatusChanging}
              onAddNote={openNoteSheet}
              onEscalate={() => setRequestedSheet('escalation')}
              onHandOver={() => setIsHandedOver(true)}
              onEndEdit={onEndEdit}
            />
          )}
        </DraftLoader>
      ) : (
        <ReadOnlyTask
          view={view}
          isStatusChanging={isStatusChanging}
          isSheetOpen={openSheet !== undefined}
          onAddNote={openNoteSheet}
        />
      )}
      {/* Takes the second tap of a double tap on the button of a sheet or screen that has just closed or opened this one. */}
      {isJustUncovered && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {openSheet && (
        <TaskSheet
          name={openSheet}
          task={task}
          editedChange={editedChange}
          onClose={editedChange ? onEndEdit : () => setRequestedSheet(undefined)}
        />
      )}
    </>
  );
});
