import { deleteEditDrafts } from '@/database/draftQueries';
import type { Sql } from '@/database/LocalDatabase';
import { deleteUnsentChange, listUnsentChanges, saveUnsentChange } from '@/database/queueQueries';
import { findRecord } from '@/database/recordQueries';
import type { Problem, Schemas } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import { splitIntoChunks } from '@/utils/collections';
import { findDefinition, getDefinition, isChangeOfKind } from './processDefinitions';
import { listLaterChanges } from './queueRules';

const FINAL_REFUSAL_CODES: Problem['code'][] = ['task_cancelled', 'task_completed', 'task_not_assigned'];

/** True if the task will refuse the process however often it is retried or edited. */
export function canSendToOffice({ state, lastError }: UnsentChange): boolean {
  return state === 'failed' && lastError !== null && FINAL_REFUSAL_CODES.includes(lastError.code);
}

/** Builds the ticket that holds `text`, split over as many notes as `noteLength` requires. */
export function buildUnsentWorkPayload(
  text: string,
  noteLength: number,
  generateId: () => string,
): Schemas['EscalateTaskRequest'] {
  // A code point takes up to two UTF-16 code units, and must not be split.
  const bodies =
    text.length <= noteLength
      ? [text]
      : splitIntoChunks([...text], Math.floor(noteLength / 2)).map((chunk) => chunk.join(''));
  return {
    ticketId: generateId(),
    reason: 'unsent_work',
    notes: bodies.filter((body) => body.trim() !== '').map((body) => ({ id: generateId(), body })),
  };
}

export async function replaceWithEscalation(
  sql: Sql,
  failed: UnsentChange,
  noteLength: number,
  generateId: () => string,
): Promise<void> {
  const task = await findRecord(sql, 'task', failed.recordId);
  const laterChanges = listLaterChanges(await listUnsentChanges(sql), failed).filter((change) =>
    isChangeOfKind(
      change,
      'task_start',
      'task_update',
      'task_complete',
      'assign_hardware',
      'ont_swap',
      'task_escalation',
    ),
  );
  const text = [failed, ...laterChanges]
    .flatMap((change) => findDefinition(change)?.describeInput(change.payload, task) ?? [])
    .map(({ title, inputLines }) => [title, ...inputLines].join('\n'))
    .join('\n\n');

  for (const change of laterChanges) await deleteUnsentChange(sql, change.sequenceNumber);
  await deleteEditDrafts(sql, failed.sequenceNumber);
  await saveUnsentChange(sql, {
    ...failed,
    id: generateId(),
    idempotencyKey: generateId(),
    kind: 'task_escalation',
    payload: buildUnsentWorkPayload(text, noteLength, generateId),
    payloadVersion: getDefinition('task_escalation').payloadVersion,
    state: 'pending',
    attempts: 0,
    lastError: null,
    errorClass: null,
  });
}
