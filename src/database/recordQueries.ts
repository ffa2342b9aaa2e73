import { and, eq, inArray, ne, notInArray, sql as sqlTemplate } from 'drizzle-orm';
import type { Records, RecordType } from '@/types/records';
import { splitIntoChunks } from '@/utils/collections';
import type { Sql } from './LocalDatabase';
import { attachments, formDrafts, queuedProcesses, records, unconfirmedChanges } from './schema';

const ROWS_PER_STATEMENT = 200;

export async function findRecord<Type extends RecordType>(
  sql: Sql,
  type: Type,
  id: string,
): Promise<Records[Type] | undefined> {
  const [row] = await sql
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.type, type), eq(records.id, id)));
  return row?.data as Records[Type] | undefined;
}

export async function listRecords<Type extends RecordType>(sql: Sql, type: Type): Promise<Records[Type][]> {
  const rows = await sql.select({ data: records.data }).from(records).where(eq(records.type, type));
  return rows.map((row) => row.data as Records[Type]);
}

export async function saveRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
  items: Records[Type][],
): Promise<void> {
  for (const chunk of splitIntoChunks(items, ROWS_PER_STATEMENT)) {
    await sql
      .insert(records)
      .values(chunk.map((data) => ({ type, id: data.id, data })))
      .onConflictDoUpdate({ target: [records.type, records.id], set: { data: sqlTemplate`excluded.data` } });
  }
}

/** Lists the ids of the records that have a queued process, an unconfirmed change, a form draft or an unsent file. */
async function listRecordIdsWithInput(sql: Sql): Promise<string[]> {
  const rows = await sql
    .select({ recordId: queuedProcesses.recordId })
    .from(queuedProcesses)
    .union(sql.select({ recordId: unconfirmedChanges.recordId }).from(unconfirmedChanges))
    .union(sql.select({ recordId: formDrafts.recordId }).from(formDrafts))
    .union(
      sql
        .select({ recordId: attachments.parentId })
        .from(attachments)
        .where(ne(attachments.state, 'uploaded')),
    );
  return rows.map((row) => row.recordId);
}

/** Lists the stored records of `type` that must not be evicted: those in `openIds` or with unsent input. */
export async function listRetainedRecordIds(
  sql: Sql,
  type: RecordType,
  openIds: string[],
): Promise<string[]> {
  const retainedIds = [...openIds, ...(await listRecordIdsWithInput(sql))];
  const rows = await sql
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.type, type), inArray(records.id, retainedIds)));
  return rows.map((row) => row.id);
}

/** Deletes the records of `type`, or of every type, except those in `retainedIds` or with unsent input. */
export async function evictRecords(
  sql: Sql,
  { type, retainedIds = [] }: { type?: RecordType; retainedIds?: string[] },
): Promise<void> {
  const allRetainedIds = [...retainedIds, ...(await listRecordIdsWithInput(sql))];
  await sql
    .delete(records)
    .where(and(type && eq(records.type, type), notInArray(records.id, allRetainedIds)));
}
