import type { ReactElement } from 'react';
import { DraftLoader } from '@/components/forms/DraftLoader';
import { NoteSheet } from '@/components/notes/NoteSheet';
import { useTaskCommands } from '@/hooks/taskDetail/useTaskCommands';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { Task } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import { EscalationSheet } from './EscalationSheet';

export type SheetName = 'note' | 'escalation';

interface TaskSheetProps {
  name: SheetName;
  task: Task;
  editedChange: UnsentChange | undefined;
  onClose: () => void;
}

/** The open sheet. It reads its draft each time that it opens. */
export function TaskSheet({ name, task, editedChange, onClose }: TaskSheetProps): ReactElement {
  const { submitNote, submitEscalation } = useTaskCommands(task, editedChange);
  const draftKey = { recordId: task.id, editedSequenceNumber: editedChange?.sequenceNumber };

  if (name === 'note') {
    const editedNote =
      editedChange && isChangeOfKind(editedChange, 'task_note') ? editedChange.payload : undefined;
    return (
      <DraftLoader {...draftKey} formName="note">
        {(formDraft) => (
          <NoteSheet formDraft={formDraft} editedNote={editedNote} onSubmit={submitNote} onClose={onClose} />
        )}
      </DraftLoader>
    );
  }

  const editedEscalation =
    editedChange && isChangeOfKind(editedChange, 'task_escalation') ? editedChange.payload : undefined;
  return (
    <DraftLoader {...draftKey} formName="escalation">
      {(formDraft) => (
        <EscalationSheet
          formDraft={formDraft}
          editedEscalation={editedEscalation}
          onSubmit={submitEscalation}
          onClose={onClose}
        />
      )}
    </DraftLoader>
  );
}
