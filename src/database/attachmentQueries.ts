import { eq, ne, sql as sqlTemplate, type SQL } from 'drizzle-orm';
import type { Attachment, AttachmentView } from '@/types/attachments';
import { splitIntoChunks } from '@/utils/collections';
import type { Sql } from './LocalDatabase';
import { attachments } from './schema';

const ROWS_PER_STATEMENT = 80;

/** By minute, then as stored: the server's times include latency, which would shuffle the files of one selection. */
const OLDEST_FIRST = sqlTemplate`substr(${attachments.createdAt}, 1, 16), rowid`;

type UploadChanges = Partial<Pick<AttachmentView, 'state' | 'sentBytes' | 'errorCode'>>;

async function listAttachments(sql: Sql, cacheKey: string, condition: SQL): Promise<AttachmentView[]> {
  let views = sql.cache.attachmentLists.get(cacheKey);
  if (!views) {
    const rows = await sql.select().from(attachments).where(condition).orderBy(OLDEST_FIRST);
    views = rows.map(({ parentType, parentId, ...row }) => ({
      ...row,
      parent: { type: parentType, id: parentId },
      isQueued: false,
    }));
    sql.cache.attachmentLists.set(cacheKey, views);
  }
  return views;
}

export function listStoredAttachments(sql: Sql, parentId: string): Promise<AttachmentView[]> {
  return listAttachments(sql, `parent ${parentId}`, eq(attachments.parentId, parentId));
}

/** Lists the attachments that the server expects from this phone and has not confirmed, oldest first. */
export function listUploads(sql: Sql): Promise<AttachmentView[]> {
  return listAttachments(sql, 'uploads', ne(attachments.state, 'uploaded'));
}

/** Leaves an existing row as it is, so that a stale list cannot change the state of an upload. */
export async function insertAttachments(
  sql: Sql,
  items: Attachment[],
  state: AttachmentView['state'],
): Promise<void> {
  for (const chunk of splitIntoChunks(items, ROWS_PER_STATEMENT))
    await sql
      .insert(attachments)
      .values(chunk.map((item) => ({ ...item, state, errorCode: null })))
      .onConflictDoNothing();
  sql.cache.attachmentLists.clear();
}

export async function updateUpload(sql: Sql, id: string, changes: UploadChanges): Promise<void> {
  await sql.update(attachments).set(changes).where(eq(attachments.id, id));
  sql.cache.attachmentLists.clear();
}

export async function deleteUpload(sql: Sql, id: string): Promise<void> {
  await sql.delete(attachments).where(eq(attachments.id, id));
  sql.cache.attachmentLists.clear();
}

export async function evictUploadedAttachments(sql: Sql): Promise<void> {
  await sql.delete(attachments).where(eq(attachments.state, 'uploaded'));
  sql.cache.attachmentLists.clear();
}
