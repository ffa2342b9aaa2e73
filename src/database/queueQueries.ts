import { eq } from 'drizzle-orm';
import type { UnsentChange } from '@/types/queue';
import type { Sql } from './LocalDatabase';
import { queuedProcesses, unconfirmedChanges } from './schema';

type ProcessRow = typeof queuedProcesses.$inferInsert;

function sortBySequence(changes: UnsentChange[]): UnsentChange[] {
  return changes.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

function markUnconfirmed(row: typeof unconfirmedChanges.$inferSelect): UnsentChange {
  return { ...row, state: 'unconfirmed' };
}

function cacheChanges({ cache }: Sql, changes: UnsentChange[]): void {
  cache.unsentChanges &&= sortBySequence([...cache.unsentChanges, ...changes]);
}

/** Lists the queued processes and the unconfirmed changes together, in sequence. */
export async function listUnsentChanges(sql: Sql): Promise<UnsentChange[]> {
  sql.cache.unsentChanges ??= sortBySequence([
    ...(await sql.select().from(queuedProcesses)),
    ...(await sql.select().from(unconfirmedChanges)).map(markUnconfirmed),
  ]);
  return sql.cache.unsentChanges;
}

export async function insertProcess(sql: Sql, process: ProcessRow): Promise<void> {
  cacheChanges(sql, await sql.insert(queuedProcesses).values(process).returning());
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

/** Stores `change` under its sequence number, in the table that its state belongs to. */
export async function saveUnsentChange(sql: Sql, { state, ...change }: UnsentChange): Promise<void> {
  await deleteUnsentChange(sql, change.sequenceNumber);
  if (state !== 'unconfirmed') return insertProcess(sql, { ...change, state });
  const rows = await sql.insert(unconfirmedChanges).values(change).returning();
  cacheChanges(sql, rows.map(markUnconfirmed));
}
