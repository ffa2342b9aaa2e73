import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { matchRecordKey } from '../../database/prepared-query.js';
import { attachments } from '../../database/schema/index.js';
import { defineThreadQuery } from '../../database/thread-query.js';
import { NotFoundError } from '../../http/problems.js';
import { ATTACHMENT_PROJECTION } from './attachments.projections.js';
import type { Attachment, AttachmentParent } from './attachments.schemas.js';

export type AttachmentRow = typeof attachments.$inferSelect & Attachment;

export interface AttachmentKey {
  tenantId: string;
  id: string;
}

function matchKey({ tenantId, id }: AttachmentKey): SQL | undefined {
  return and(eq(attachments.tenantId, tenantId), eq(attachments.id, id));
}

const queryAttachment = defineJsonQuery(
  'find_attachment',
  ATTACHMENT_PROJECTION,
  sql`${attachments} where ${matchRecordKey(attachments)}`,
);

const queryThread = defineThreadQuery('list_attachments', ATTACHMENT_PROJECTION, attachments);

export async function getAttachment(database: Executor, key: AttachmentKey): Promise<AttachmentRow> {
  const [attachment] = await queryAttachment(database, { tenantId: key.tenantId, id: key.id });
  if (!attachment) throw new NotFoundError('Attachment', key.id);
  return attachment;
}

/** Runs `operation` in a transaction that holds the row lock, which guards the attachment's files on every instance. */
export function withAttachmentLock<Result>(
  database: Executor,
  key: AttachmentKey,
  operation: (transaction: Executor, attachment: AttachmentRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.select({ id: attachments.id }).from(attachments).where(matchKey(key)).for('update');
    return operation(transaction, await getAttachment(transaction, key));
  });
}

export function listAttachments(
  database: Executor,
  tenantId: string,
  parent: AttachmentParent,
  page: { afterSequenceNumber: number; limit: number },
): Promise<AttachmentRow[]> {
  return queryThread(database, tenantId, parent, page);
}

/** Returns false if the tenant already has an attachment with this id. */
export async function insertAttachment(
  database: Executor,
  attachment: typeof attachments.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await database.insert(attachments).values(attachment).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateAttachment(
  database: Executor,
  key: AttachmentKey,
  values: Partial<typeof attachments.$inferInsert>,
): Promise<void> {
  await database.update(attachments).set(values).where(matchKey(key));
}
