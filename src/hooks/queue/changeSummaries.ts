import type { Sql } from '@/database/LocalDatabase';
import { listUnsentChanges } from '@/database/queueQueries';
import { findRecord } from '@/database/recordQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDescription } from '@/services/queue/ProcessDefinition';
import { findDefinition } from '@/services/queue/processDefinitions';
import { isBlocking } from '@/services/queue/queueRules';
import { buildCreatedRecords, listChangedRecords } from '@/services/queue/recordViews';
import type { UnsentChange } from '@/types/queue';
import type { Records, RecordType } from '@/types/records';
import { describeProblem, type ProblemDescription } from '@/utils/queue/describeProblem';
import { findRecordPresentation } from '@/utils/queue/recordTypes';

/** `held`: it waits behind a blocking change. `unsupported`: another app version stored it. */
export type ChangeStatus = UnsentChange['state'] | 'held' | 'unsupported';

/** An unsent change in the user's words. */
export interface ChangeSummary extends ProcessDescription {
  change: UnsentChange;
  status: ChangeStatus;
  recordName: string;
  problem: ProblemDescription | null;
}

function getChangeStatus(change: UnsentChange, isRecordBlocked: boolean): ChangeStatus {
  if (!findDefinition(change)) return 'unsupported';
  return isRecordBlocked && !isBlocking(change) ? 'held' : change.state;
}

function summarizeChange(
  change: UnsentChange,
  record: Records[RecordType] | undefined,
  isRecordBlocked: boolean,
): ChangeSummary {
  const presentation = findRecordPresentation(change.recordType);
  const fields = (record && presentation?.listFields(record)) ?? [];
  const description = findDefinition(change)?.describeInput(change.payload, record);
  return {
    ...(description ?? { title: i18n.t('queue.unsupported.changeTitle'), inputLines: [] }),
    change,
    status: getChangeStatus(change, isRecordBlocked),
    recordName: (record && presentation?.getName(record)) ?? i18n.t('queue.unknownRecord'),
    problem: change.lastError && describeProblem(change.lastError, fields),
  };
}

/** Summarizes the change of a queue event, which may have left the queue. */
export async function readChangeSummary(sql: Sql, change: UnsentChange): Promise<ChangeSummary> {
  const { recordType, recordId } = change;
  const record =
    (await findRecord(sql, recordType, recordId)) ?? buildCreatedRecords([change], recordType)[0];
  return summarizeChange(change, record, false);
}

export async function listChangeSummaries(sql: Sql): Promise<ChangeSummary[]> {
  const changes = await listUnsentChanges(sql);
  const blockedRecordIds = new Set(changes.filter(isBlocking).map((change) => change.recordId));
  const recordsById = new Map<string, Records[RecordType]>();
  for (const type of new Set(changes.map((change) => change.recordType))) {
    const records = [...buildCreatedRecords(changes, type), ...(await listChangedRecords(sql, type))];
    for (const record of records) recordsById.set(record.id, record);
  }
  return changes.map((change) =>
    summarizeChange(change, recordsById.get(change.recordId), blockedRecordIds.has(change.recordId)),
  );
}

export function formatChangeName({ title, recordName }: ChangeSummary): string {
  return i18n.t('queue.changeWithRecord', { title, recordName });
}
