import { eq, getTableName, sql as sqlTemplate } from 'drizzle-orm';
import type { UnsentChange } from '@/types/queue';
import type { Sql } from './LocalDatabase';
import { queuedProcesses, unconfirmedChanges } from './schema';

type ProcessRow = typeof queuedProcesses.$inferSelect;
type NewProcessRow = Omit<
  ProcessRow,
  'sequenceNumber' | 'attempts' | 'inconclusiveCount' | 'lastError' | 'errorClass'
>;

function sortBySequence(changes: UnsentChange[]): UnsentChange[] {
  return changes.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

function markUnconfirmed(row: typeof unconfirmedChanges.$inferSelect): UnsentChange {
  return { ...row, state: 'unconfirmed' };
}

/** Lists the queued processes and the unconfirmed changes together, in sequence. */
export async function listUnsentChanges(sql: Sql): Promise<UnsentChange[]> {
  sql.cache.unsentChanges ??= sortBySequence([
    ...(await sql.select().from(queuedProcesses)),
    ...(await sql.select().from(unconfirmedChanges)).map(markUnconfirmed),
  ]);
  return sql.cache.unsentChanges;
}

/** Returns the number that AUTOINCREMENT would assign. Reading it back from each insert would delay a tap. */
async function allocateSequenceNumber(sql: Sql): Promise<number> {
  if (sql.cache.lastSequenceNumber === undefined) {
    const [row] = await sql.values<[number]>(
      sqlTemplate`SELECT seq FROM sqlite_sequence WHERE name = ${getTableName(queuedProcesses)}`,
    );
    sql.cache.lastSequenceNumber = row?.[0] ?? 0;
  }
  sql.cache.lastSequenceNumber += 1;
  return sql.cache.lastSequenceNumber;
}

/** Inserts `change` into the table that its state belongs to. */
async function insertChange(sql: Sql, change: UnsentChange): Promise<void> {
  const { state, ...values } = change;
  if (state === 'unconfirmed') await sql.insert(unconfirmedChanges).values(values);
  else await sql.insert(queuedProcesses).values({ ...values, state });
  // As SQLite would return it: a copy, without undefined properties.
  const storedChange: UnsentChange = JSON.parse(JSON.stringify(change));
  sql.cache.unsentChanges &&= sortBySequence([...sql.cache.unsentChanges, storedChange]);
}

export async function insertProcess(sql: Sql, process: NewProcessRow): Promise<void> {
  await insertChange(sql, {
    ...process,
    sequenceNumber: await allocateSequenceNumber(sql),
    attempts: 0,
    inconclusiveCount: 0,
    lastError: null,
    errorClass: null,
  });
}

export async function updateProcessState(
  sql: Sql,
  sequenceNumber: number,
  state: ProcessRow['state'],
): Promise<void> {
  await sql.update(queuedProcesses).set({ state }).where(eq(queuedProcesses.sequenceNumber, sequenceNumber));
  sql.cache.unsentChanges &&= sql.cache.unsentChanges.map((change) =>
    change.sequenceNumber === sequenceNumber ? { ...change, state } : change,
  );
}

/** Removes a queued process or an unconfirmed change. */
export async function deleteUnsentChange(sql: Sql, sequenceNumber: number): Promise<void> {
  const changes = await listUnsentChanges(sql);
  const storedChange = changes.find((change) => change.sequenceNumber === sequenceNumber);
  const table = storedChange?.state === 'unconfirmed' ? unconfirmedChanges : queuedProcesses;
  await sql.delete(table).where(eq(table.sequenceNumber, sequenceNumber));
  sql.cache.unsentChanges = changes.filter((change) => change !== storedChange);
}

/** Replaces the change that has the same sequence number. */
export async function saveUnsentChange(sql: Sql, change: UnsentChange): Promise<void> {
  await deleteUnsentChange(sql, change.sequenceNumber);
  await insertChange(sql, change);
}
