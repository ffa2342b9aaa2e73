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
  return [...sql.cache.unsentChanges];
}

export async function insertProcess(sql: Sql, process: ProcessRow): Promise<void> {
  cacheChanges(sql, await sql.insert(queuedProcesses).values(process).returning());
}

/** Removes a queued process or an unconfirmed change. */
export async function deleteUnsentChange(sql: Sql, sequenceNumber: number): Promise<void> {
  await sql.delete(queuedProcesses).where(eq(queuedProcesses.sequenceNumber, sequenceNumber));
  await sql.delete(unconfirmedChanges).where(eq(unconfirmedChanges.sequenceNumber, sequenceNumber));
  sql.cache.unsentChanges &&= sql.cache.unsentChanges.filter(
    (change) => change.sequenceNumber !== sequenceNumber,
  );
}

/** Stores `change` under its sequence number, in the table that its state belongs to. */
export async function saveUnsentChange(sql: Sql, { state, ...change }: UnsentChange): Promise<void> {
  await deleteUnsentChange(sql, change.sequenceNumber);
  if (state !== 'unconfirmed') return insertProcess(sql, { ...change, state });
  const rows = await sql.insert(unconfirmedChanges).values(change).returning();
  cacheChanges(sql, rows.map(markUnconfirmed));
}
