import { eq } from 'drizzle-orm';
import type { UnsentChange } from '@/types/queue';
import type { Sql } from './LocalDatabase';
import { queuedProcesses, unconfirmedChanges } from './schema';

type ProcessRow = typeof queuedProcesses.$inferInsert;

/** Lists the queued processes and the unconfirmed changes together, in sequence. */
export async function listUnsentChanges(sql: Sql): Promise<UnsentChange[]> {
  const processes = await sql.select().from(queuedProcesses);
  const unconfirmedRows = await sql.select().from(unconfirmedChanges);
  return [...processes, ...unconfirmedRows.map((row) => ({ ...row, state: 'unconfirmed' as const }))].sort(
    (left, right) => left.sequenceNumber - right.sequenceNumber,
  );
}

export async function insertProcess(sql: Sql, process: ProcessRow): Promise<void> {
  await sql.insert(queuedProcesses).values(process);
}

/** Removes a queued process or an unconfirmed change. */
export async function deleteUnsentChange(sql: Sql, sequenceNumber: number): Promise<void> {
  await sql.delete(queuedProcesses).where(eq(queuedProcesses.sequenceNumber, sequenceNumber));
  await sql.delete(unconfirmedChanges).where(eq(unconfirmedChanges.sequenceNumber, sequenceNumber));
}

/** Stores `change` under its sequence number, in the table that its state belongs to. */
export async function saveUnsentChange(sql: Sql, { state, ...change }: UnsentChange): Promise<void> {
  await deleteUnsentChange(sql, change.sequenceNumber);
  if (state === 'unconfirmed') await sql.insert(unconfirmedChanges).values(change);
  else await insertProcess(sql, { ...change, state });
}
