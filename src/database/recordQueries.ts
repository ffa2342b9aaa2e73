import { and, eq, inArray, ne, sql as sqlTemplate } from 'drizzle-orm';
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
  const cachedRecords = sql.cache.recordsByType.get(type);
  if (cachedRecords) return cachedRecords.get(id) as Records[Type] | undefined;
  const [row] = await sql
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.type, type), eq(records.id, id)));
  return row?.data as Records[Type] | undefined;
}

/** Lists the records of `type` in order of id. */
export async function listRecords<Type extends RecordType>(sql: Sql, type: Type): Promise<Records[Type][]> {
  let cachedRecords = sql.cache.recordsByType.get(type);
  if (!cachedRecords) {
    const rows = await sql
      .select({ id: records.id, data: records.data })
      .from(records)
      .where(eq(records.type, type));
    cachedRecords = new Map(rows.map(({ id, data }) => [id, data as Records[Type]]));
    sql.cache.recordsByType.set(type, cachedRecords);
  }
  return ([...cachedRecords.values()] as Records[Type][]).sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
}

/** A cached record that has not changed is not written, and keeps its identity. */
export async function saveRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
  items: Records[Type][],
): Promise<void> {
  const cachedRecords = sql.cache.recordsByType.get(type);
  const changedItems = cachedRecords
    ? items.filter((item) => JSON.stringify(item) !== JSON.stringify(cachedRecords.get(item.id)))
    : items;
  for (const chunk of splitIntoChunks(changedItems, ROWS_PER_STATEMENT)) {
    await sql
      .insert(records)
      .values(chunk.map((data) => ({ type, id: data.id, data })))
      .onConflictDoUpdate({ target: [records.type, records.id], set: { data: sqlTemplate`excluded.data` } });
  }
  if (cachedRecords) for (const item of changedItems) cachedRecords.set(item.id, item);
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

/** Deletes the records of `type`, except those in `retainedIds` or with unsent input. */
export async function evictRecords(sql: Sql, type: RecordType, retainedIds: string[] = []): Promise<void> {
  const allRetainedIds = new Set([...retainedIds, ...(await listRecordIdsWithInput(sql))]);
  const rows = await sql.select({ id: records.id }).from(records).where(eq(records.type, type));
  const evictedIds = rows.map(({ id }) => id).filter((id) => !allRetainedIds.has(id));
  for (const chunk of splitIntoChunks(evictedIds, ROWS_PER_STATEMENT))
    await sql.delete(records).where(and(eq(records.type, type), inArray(records.id, chunk)));
  for (const id of evictedIds) sql.cache.recordsByType.get(type)?.delete(id);
}

/** Stores `items`, and evicts the other records of `type` except those in `retainedIds` or with unsent input. */
export async function replaceRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
  items: Records[Type][],
  retainedIds: string[],
): Promise<void> {
  await evictRecords(sql, type, [...retainedIds, ...items.map(({ id }) => id)]);
  await saveRecords(sql, type, items);
}
