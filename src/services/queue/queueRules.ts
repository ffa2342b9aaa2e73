import type { UnsentChange } from '@/types/queue';
import { findDefinition } from './processDefinitions';

export const MAX_ATTEMPTS = 3;

/** True for the processes that the queue badge counts. */
export function isWaiting({ state }: UnsentChange): boolean {
  return state === 'pending' || state === 'running';
}

/** A blocking change stops its record: the record takes no new write, and its later processes wait. */
export function isBlocking(change: UnsentChange): boolean {
  return !isWaiting(change) || findDefinition(change) === undefined;
}

export function canResend({ state, attempts }: UnsentChange): boolean {
  return state === 'failed' && attempts < MAX_ATTEMPTS;
}

/** Returns the oldest process that follows no blocking change on its record. */
export function findNextProcess(changes: UnsentChange[]): UnsentChange | undefined {
  const blockedRecordIds = new Set<string>();
  for (const change of changes) {
    if (isBlocking(change)) blockedRecordIds.add(change.recordId);
    else if (!blockedRecordIds.has(change.recordId)) return change;
  }
  return undefined;
}

export function listLaterChanges(
  changes: UnsentChange[],
  { recordId, sequenceNumber }: UnsentChange,
): UnsentChange[] {
  return changes.filter((change) => change.recordId === recordId && change.sequenceNumber > sequenceNumber);
}

/** Lists the processes that are discarded together with `prerequisite`. */
export function listDependents(changes: UnsentChange[], prerequisite: UnsentChange): UnsentChange[] {
  return listLaterChanges(changes, prerequisite).filter((change) =>
    findDefinition(change)?.prerequisiteKinds?.includes(prerequisite.kind),
  );
}
