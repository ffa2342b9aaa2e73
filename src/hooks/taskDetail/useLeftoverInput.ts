import { useState } from 'react';
import { findDraft, saveDraft } from '@/database/draftQueries';
import type { Sql } from '@/database/LocalDatabase';
import { useAccount, useProfile } from '@/hooks/useAccount';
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

type TaskDrafts = { [Name in (typeof FORM_NAMES)[number]]: FormDrafts[Name] | null };

interface LeftoverInput {
  /** One line per item. Empty if there is no input, and while it is being read. */
  inputLines: string[];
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

/** The input in all of a task's form drafts, for a task whose forms are closed. */
export function useLeftoverInput(task: Task): LeftoverInput {
  const { database, queue } = useAccount();
  const { limits } = useProfile().tenant;
  const { generateId } = useServices();
  // One id makes a double tap one process.
  const [ticketId] = useState(generateId);
  const recordId = task.id;
  const drafts = useLocalQuery('drafts', ['taskDrafts', recordId], (sql) =>
    findTaskDrafts(sql, recordId),
  ).data;
  const inputLines = drafts ? describeDrafts(task, drafts) : [];

  function clearInput(): Promise<void> {
    return database.write('drafts', async (sql) => {
      for (const formName of FORM_NAMES) await saveDraft(sql, { recordId, formName }, null);
    });
  }

  async function sendToOffice(): Promise<EnqueueResult> {
    const payload = {
      ...buildUnsentWorkPayload(inputLines.join('\n'), limits.noteLength, generateId),
      ticketId,
    };
    const result = await queue.enqueueProcess({
      kind: 'task_escalation',
      recordId,
      payload,
      formName: 'task',
    });
    if (result !== 'blocked') await clearInput();
    return result;
  }

  return { inputLines, sendToOffice, clearInput };
}
