import type { Sql } from '@/database/LocalDatabase';
import { listUnsentChanges } from '@/database/queueQueries';
import { findRecord, findRecords, listRecords, listTaskProjections } from '@/database/recordQueries';
import type { User } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import type { Records, RecordType, TaskProjection } from '@/types/records';
import { findDefinition } from './processDefinitions';
import { isBlocking, isWaiting } from './queueRules';

/** What a screen shows of a record. */
export interface RecordView<Data> {
  /** The confirmed record with its waiting processes applied; with a `blockingChange`, the confirmed record. */
  record: Data;
  unsentChanges: UnsentChange[];
  blockingChange: UnsentChange | undefined;
}

/** One array for all views, which the query cache then compares by identity. */
const NO_CHANGES: UnsentChange[] = [];

function groupByRecordId(changes: UnsentChange[]): Map<string, UnsentChange[]> {
  const groups = new Map<string, UnsentChange[]>();
  for (const change of changes) groups.set(change.recordId, [...(groups.get(change.recordId) ?? []), change]);
  return groups;
}

function listRecordIds(changes: UnsentChange[], type: RecordType): string[] {
  const ids = changes.filter(({ recordType }) => recordType === type).map(({ recordId }) => recordId);
  return [...new Set(ids)].sort();
}

function applyChange<Type extends RecordType>(
  record: Records[Type],
  change: UnsentChange,
  user: User,
): Records[Type] {
  const definition = findDefinition(change);
  // A sync can deliver the result of a process whose response was lost.
  if (!definition || definition.isApplied(record, change.payload)) return record;
  return definition.applyOptimistically(record, change.payload, {
    user,
    createdAt: change.createdAt,
  }) as Records[Type];
}

function buildRecordView<Type extends RecordType>(
  confirmed: Records[Type],
  unsentChanges: UnsentChange[],
  user: User,
): RecordView<Records[Type]> {
  const blockingChange = unsentChanges.find(isBlocking);
  const record = blockingChange
    ? confirmed
    : unsentChanges.reduce((current, change) => applyChange<Type>(current, change, user), confirmed);
  return { record, unsentChanges, blockingChange };
}

/** Builds the records that `changes` create. */
export function buildCreatedRecords<Type extends RecordType>(
  changes: UnsentChange[],
  type: Type,
): Records[Type][] {
  return changes
    .filter((change) => change.recordType === type)
    .flatMap(
      (change) => findDefinition(change)?.buildRecord?.(change.payload, change.createdAt) ?? [],
    ) as Records[Type][];
}

/** Returns null for a record that is not stored, unless a waiting process creates it. */
export async function findRecordView<Type extends RecordType>(
  sql: Sql,
  user: User,
  type: Type,
  id: string,
): Promise<RecordView<Records[Type]> | null> {
  const changes = (await listUnsentChanges(sql)).filter((change) => change.recordId === id);
  const base = (await findRecord(sql, type, id)) ?? buildCreatedRecords(changes.filter(isWaiting), type)[0];
  return base ? buildRecordView<Type>(base, changes, user) : null;
}

/** Builds the views of `confirmed`, then of the other records that waiting processes create. */
function buildRecordViews<Type extends RecordType>(
  confirmed: Records[Type][],
  changes: UnsentChange[],
  user: User,
  type: Type,
): RecordView<Records[Type]>[] {
  const created = buildCreatedRecords(changes.filter(isWaiting), type).filter(
    (record) => !confirmed.some(({ id }) => id === record.id),
  );
  const changesByRecordId = groupByRecordId(changes);
  return [...confirmed, ...created].map((base) =>
    buildRecordView<Type>(base, changesByRecordId.get(base.id) ?? NO_CHANGES, user),
  );
}

export async function listRecordViews<Type extends RecordType>(
  sql: Sql,
  user: User,
  type: Type,
): Promise<RecordView<Records[Type]>[]> {
  return buildRecordViews(await listRecords(sql, type), await listUnsentChanges(sql), user, type);
}

/** Lists the stored records of `type` that have an unsent change, in order of id. */
export async function listChangedRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
): Promise<Records[Type][]> {
  return findRecords(sql, type, listRecordIds(await listUnsentChanges(sql), type));
}

/** As `listRecordViews`, for only the records that have an unsent change. */
export async function listChangedRecordViews<Type extends RecordType>(
  sql: Sql,
  user: User,
  type: Type,
): Promise<RecordView<Records[Type]>[]> {
  return buildRecordViews(await listChangedRecords(sql, type), await listUnsentChanges(sql), user, type);
}

/** As `listRecordViews`, but reads a whole task only if an unsent change may alter its projection. */
export async function listTaskProjectionViews(sql: Sql, user: User): Promise<RecordView<TaskProjection>[]> {
  const changes = await listUnsentChanges(sql);
  const alteringChanges = changes.filter((change) => !findDefinition(change)?.keepsProjection);
  const alteredTasks = await findRecords(sql, 'task', listRecordIds(alteringChanges, 'task'));
  const alteredTasksById = new Map(alteredTasks.map((task) => [task.id, task]));
  const changesByRecordId = groupByRecordId(changes);

  return (await listTaskProjections(sql)).map((record) => {
    const unsentChanges = changesByRecordId.get(record.id) ?? NO_CHANGES;
    const alteredTask = alteredTasksById.get(record.id);
    return alteredTask
      ? buildRecordView<'task'>(alteredTask, unsentChanges, user)
      : { record, unsentChanges, blockingChange: unsentChanges.find(isBlocking) };
  });
}
