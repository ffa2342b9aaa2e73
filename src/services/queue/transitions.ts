import { deleteEditDrafts } from '@/database/draftQueries';
import type { Sql } from '@/database/LocalDatabase';
import { deleteUnsentChange, listUnsentChanges, saveUnsentChange } from '@/database/queueQueries';
import type { Problem } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import { findDefinition } from './processDefinitions';
import { listDependents } from './queueRules';

/** Returns the stored form of `change` if it still has `state` and the same key, so that a stale action does nothing. */
export async function findCurrentChange(
  sql: Sql,
  change: UnsentChange,
  state: UnsentChange['state'],
): Promise<UnsentChange | undefined> {
  const changes = await listUnsentChanges(sql);
  return changes.find(
    (current) => current.idempotencyKey === change.idempotencyKey && current.state === state,
  );
}

export async function confirmChange(sql: Sql, change: UnsentChange, response: unknown): Promise<void> {
  await findDefinition(change)?.storeResponse(sql, response);
  await deleteUnsentChange(sql, change.sequenceNumber);
}

export async function failChange(sql: Sql, change: UnsentChange, problem: Problem): Promise<UnsentChange> {
  const failedChange: UnsentChange = {
    ...change,
    state: 'failed',
    attempts: change.attempts + 1,
    inconclusiveCount: 0,
    lastError: problem,
    errorClass: problem.status === 409 ? 'conflict' : 'validation',
  };
  await saveUnsentChange(sql, failedChange);
  return failedChange;
}

/** Removes the change and its dependents, and returns their input to the form drafts. */
export async function discardChange(sql: Sql, change: UnsentChange): Promise<void> {
  const dependents = listDependents(await listUnsentChanges(sql), change);
  // Newest first, because `restoreDraft` treats the input already in a draft as newer.
  for (const discarded of [change, ...dependents].reverse()) {
    const { recordId, payload, sequenceNumber } = discarded;
    await findDefinition(discarded)?.restoreDraft?.(sql, recordId, payload, sequenceNumber);
    await deleteUnsentChange(sql, sequenceNumber);
  }
  await deleteEditDrafts(sql, change.sequenceNumber);
}
