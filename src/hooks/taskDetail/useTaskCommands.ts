import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { NoteInput } from '@/services/queue/definitions/noteInput';
import type { TaskCompletePayload } from '@/services/queue/definitions/taskComplete';
import { rebaseFieldChanges } from '@/services/queue/definitions/taskFormInput';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import type { Schemas, Task } from '@/types/api';
import type { FieldChanges, TaskFormDraft } from '@/types/drafts';
import type { UnsentChange } from '@/types/queue';
import { normalizeFieldChanges } from '@/utils/taskDetail/taskFormDraft';

type CommandResult = Promise<EnqueueResult | void>;

export interface TaskCommands {
  startTask(): CommandResult;
  updateTask(changes: FieldChanges, remainingDraft: TaskFormDraft | null): CommandResult;
  /** Completes the task, or replaces the edited completion or field update. */
  submitTaskForm(draft: TaskFormDraft): CommandResult;
  submitNote(note: NoteInput): CommandResult;
  submitEscalation(escalation: Schemas['EscalateTaskRequest']): CommandResult;
}

/** The writes of Task detail. With `editedChange`, a submission replaces that failed process. */
export function useTaskCommands(task: Task, editedChange?: UnsentChange): TaskCommands {
  const { queue } = useAccount();
  const { generateId } = useServices();
  const recordId = task.id;

  function buildCompletion(draft: TaskFormDraft): TaskCompletePayload {
    const body = draft.note.trim();
    const note = body === '' ? undefined : { id: generateId(), body };
    return { ...normalizeFieldChanges(task, draft), devices: draft.devices, note };
  }

  function resendTaskForm(change: UnsentChange, draft: TaskFormDraft): CommandResult {
    const payload =
      change.kind === 'task_update' ? normalizeFieldChanges(task, draft) : buildCompletion(draft);
    return queue.resendProcess(
      change,
      change.lastError ? rebaseFieldChanges(payload, change.lastError) : payload,
    );
  }

  return {
    startTask: () => queue.enqueueProcess({ kind: 'task_start', recordId, payload: {} }),
    updateTask: (payload, remainingDraft) =>
      queue.enqueueProcess({ kind: 'task_update', recordId, payload, formName: 'task', remainingDraft }),
    submitTaskForm(draft) {
      if (editedChange) return resendTaskForm(editedChange, draft);
      const kind = task.type === 'assign_hardware' ? 'assign_hardware' : 'task_complete';
      return queue.enqueueProcess({ kind, recordId, payload: buildCompletion(draft), formName: 'task' });
    },
    submitNote: (payload) =>
      editedChange
        ? queue.resendProcess(editedChange, payload)
        : queue.enqueueProcess({ kind: 'task_note', recordId, payload, formName: 'note' }),
    submitEscalation: (payload) =>
      editedChange
        ? queue.resendProcess(editedChange, payload)
        : queue.enqueueProcess({ kind: 'task_escalation', recordId, payload, formName: 'escalation' }),
  };
}
