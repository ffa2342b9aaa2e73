import { and, eq, inArray, isNotNull, ne, sql as sqlTemplate, type SQL } from 'drizzle-orm';
import type { Task } from '@/types/api';
import type { Records, RecordType, TaskProjection } from '@/types/records';
import { splitIntoChunks } from '@/utils/collections';
import type { Sql } from './LocalDatabase';
import { attachments, formDrafts, queuedProcesses, records, unconfirmedChanges } from './schema';

const ROWS_PER_STATEMENT = 200;

function compareIds(left: { id: string }, right: { id: string }): number {
  return left.id < right.id ? -1 : 1;
}

/** Adds the records of `type` that match `condition` to the cache. A cached record keeps its identity. */
async function loadRecords<Type extends RecordType>(sql: Sql, type: Type, condition?: SQL): Promise<void> {
  const rows = await sql
    .select({ id: records.id, data: records.data })
    .from(records)
    .where(and(eq(records.type, type), condition));
  const cachedRecords = sql.cache.getRecords(type);
  for (const { id, data } of rows) if (!cachedRecords.has(id)) cachedRecords.set(id, data as Records[Type]);
}

/** Returns the stored records among `ids`, in that order. */
export async function findRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
  ids: string[],
): Promise<Records[Type][]> {
  const cachedRecords = sql.cache.getRecords(type);
  const uncachedIds = sql.cache.completeTypes.has(type) ? [] : ids.filter((id) => !cachedRecords.has(id));
  for (const chunk of splitIntoChunks(uncachedIds, ROWS_PER_STATEMENT))
    await loadRecords(sql, type, inArray(records.id, chunk));
  return ids.map((id) => cachedRecords.get(id)).filter((record) => record !== undefined);
}

export async function findRecord<Type extends RecordType>(
  sql: Sql,
  type: Type,
  id: string,
): Promise<Records[Type] | undefined> {
  return (await findRecords(sql, type, [id]))[0];
}

/** Lists the records of `type` in order of id. */
export async function listRecords<Type extends RecordType>(sql: Sql, type: Type): Promise<Records[Type][]> {
  if (!sql.cache.completeTypes.has(type)) await loadRecords(sql, type);
  sql.cache.completeTypes.add(type);
  return [...sql.cache.getRecords(type).values()].sort(compareIds);
}

/** Lists the projection of every stored task, in order of id. */
export async function listTaskProjections(sql: Sql): Promise<TaskProjection[]> {
  if (!sql.cache.taskProjections) {
    // One string is several times faster to transfer and parse than a row for each task.
    const [row] = await sql
      .select({ elements: sqlTemplate<string | null>`group_concat(${records.taskProjection})` })
      .from(records)
      .where(isNotNull(records.taskProjection));
    const tasks: TaskProjection[] = JSON.parse(`[${row?.elements ?? ''}]`);
    sql.cache.taskProjections = new Map(tasks.map((task) => [task.id, task]));
  }
  return [...sql.cache.taskProjections.values()].sort(compareIds);
}

/** A record that has not changed is not written, and keeps its identity if it is cached. */
export async function saveRecords<Type extends RecordType>(
  sql: Sql,
  type: Type,
  items: Records[Type][],
): Promise<void> {
  const cachedRecords = sql.cache.getRecords(type);
  const changedItems = items.filter(
    (item) =>
      !cachedRecords.has(item.id) || JSON.stringify(item) !== JSON.stringify(cachedRecords.get(item.id)),
  );
  for (const chunk of splitIntoChunks(changedItems, ROWS_PER_STATEMENT)) {
    await sql
      .insert(records)
      .values(chunk.map((data) => ({ type, id: data.id, data })))
      .onConflictDoUpdate({
        target: [records.type, records.id],
        set: { data: sqlTemplate`excluded.data` },
        setWhere: ne(records.data, sqlTemplate`excluded.data`),
      });
  }
  for (const item of changedItems) {
    cachedRecords.set(item.id, item);
    if (type === 'task') sql.cache.taskProjections?.set(item.id, item as Task);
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

/** Deletes the records of `type`, except those in `retainedIds` or with unsent input. */
export async function evictRecords(sql: Sql, type: RecordType, retainedIds: string[] = []): Promise<void> {
  const allRetainedIds = new Set([...retainedIds, ...(await listRecordIdsWithInput(sql))]);
  const rows = await sql.select({ id: records.id }).from(records).where(eq(records.type, type));
  const evictedIds = rows.map(({ id }) => id).filter((id) => !allRetainedIds.has(id));
  for (const chunk of splitIntoChunks(evictedIds, ROWS_PER_STATEMENT))
    await sql.delete(records).where(and(eq(records.type, type), inArray(records.id, chunk)));
  for (const id of evictedIds) {
    sql.cache.getRecords(type).delete(id);
    if (type === 'task') sql.cache.taskProjections?.delete(id);
  }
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
