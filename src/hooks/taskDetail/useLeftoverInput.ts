import { useEffect, useState } from 'react';
import { findDraft, saveDraft } from '@/database/draftQueries';
import type { Sql } from '@/database/LocalDatabase';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useInvalidateOnWrite } from '@/hooks/useInvalidateOnWrite';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import { i18n } from '@/locales/i18n';
import { describeNote } from '@/services/queue/definitions/noteInput';
import { describeTaskFormInput } from '@/services/queue/definitions/taskFormInput';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import { buildUnsentWorkPayload } from '@/services/queue/unsentWork';
import type { Task } from '@/types/api';
import type { FormDrafts } from '@/types/drafts';
import { getSelectionSerial } from '@/utils/devices/deviceSelection';
import { normalizeFieldChanges } from '@/utils/taskDetail/taskFormDraft';

const FORM_NAMES = ['task', 'ontSwap', 'escalation', 'note'] as const;
const QUERY_KEY = ['local', 'drafts', 'taskDrafts'];

type TaskDrafts = { [Name in (typeof FORM_NAMES)[number]]: FormDrafts[Name] | null };

interface LeftoverInput {
  /** One line per item. Empty if there is no input, and while it is being read. */
  inputLines: string[];
  /** True if the input is only the draft of Add note, which every task still accepts. */
  isNoteOnly: boolean;
  sendToOffice(): Promise<EnqueueResult>;
  clearInput(): Promise<void>;
}

async function findTaskDrafts(sql: Sql, recordId: string): Promise<TaskDrafts> {
  return {
    task: await findDraft(sql, { recordId, formName: 'task' }),
    ontSwap: await findDraft(sql, { recordId, formName: 'ontSwap' }),
    escalation: await findDraft(sql, { recordId, formName: 'escalation' }),
    note: await findDraft(sql, { recordId, formName: 'note' }),
  };
}

async function deleteTaskDrafts(sql: Sql, recordId: string): Promise<void> {
  for (const formName of FORM_NAMES) await saveDraft(sql, { recordId, formName }, null);
}

function describeDrafts(task: Task, { task: form, ontSwap, escalation, note }: TaskDrafts): string[] {
  return [
    ...(form
      ? describeTaskFormInput({ ...form, ...normalizeFieldChanges(task, form), note: form.note.trim() }, task)
      : []),
    ...(ontSwap?.newDevice && ontSwap.oldDevice
      ? [i18n.t('processes.input.oldOnt', { serial: ontSwap.oldDevice.serial })]
      : []),
    ...(ontSwap?.newDevice
      ? [i18n.t('processes.input.newOnt', { serial: getSelectionSerial(ontSwap.newDevice) })]
      : []),
    ...describeNote(ontSwap?.note.trim()),
    ...(escalation?.reason ? [i18n.t(`processes.escalationSubject.${escalation.reason}`)] : []),
    ...describeNote(escalation?.note.trim()),
    ...describeNote(note?.body.trim()),
  ];
}

/** Reads the drafts again, because input may have been stored since the caller read them. */
async function deleteBlankDrafts(sql: Sql, task: Task): Promise<void> {
  const inputLines = describeDrafts(task, await findTaskDrafts(sql, task.id));
  if (inputLines.length === 0) await deleteTaskDrafts(sql, task.id);
}

/** The input in all of a task's form drafts, for a task whose forms are closed. */
export function useLeftoverInput(task: Task): LeftoverInput {
  const { database, queue } = useAccount();
  const { limits } = useProfile().tenant;
  const { generateId } = useServices();
  // One id makes a double tap one process.
  const [ticketId] = useState(generateId);
  const recordId = task.id;
  // Enqueueing or discarding a process changes drafts within a write to `records`.
  useInvalidateOnWrite('records', QUERY_KEY);
  const drafts = useLocalQuery('drafts', ['taskDrafts', recordId], (sql) =>
    findTaskDrafts(sql, recordId),
  ).data;
  const inputLines = drafts ? describeDrafts(task, drafts) : [];

  // A draft with nothing to show has no Clear button, yet Home and Sign out would report it forever.
  const hasBlankDrafts = inputLines.length === 0 && Object.values(drafts ?? {}).some(Boolean);
  useEffect(() => {
    // After a storage failure, the next visit tries again.
    if (hasBlankDrafts)
      database.write('drafts', (sql) => deleteBlankDrafts(sql, task)).catch(() => undefined);
  }, [database, task, hasBlankDrafts]);

  function clearInput(): Promise<void> {
    return database.write('drafts', (sql) => deleteTaskDrafts(sql, recordId));
  }

  function sendToOffice(): Promise<EnqueueResult> {
    const payload = {
      ...buildUnsentWorkPayload(inputLines.join('\n'), limits.noteLength, generateId),
      ticketId,
    };
    return queue.enqueueProcess({ kind: 'task_escalation', recordId, payload, otherFormNames: FORM_NAMES });
  }

  const isNoteOnly = drafts !== undefined && describeDrafts(task, { ...drafts, note: null }).length === 0;
  return { inputLines, isNoteOnly, sendToOffice, clearInput };
}
