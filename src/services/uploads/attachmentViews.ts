import { listStoredAttachments, listUploads } from '@/database/attachmentQueries';
import type { Sql } from '@/database/LocalDatabase';
import { listUnsentChanges } from '@/database/queueQueries';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { AttachmentParent, AttachmentView } from '@/types/attachments';

/** Lists the record's attachments, sent or not, newest first. */
export async function listAttachmentViews(sql: Sql, parent: AttachmentParent): Promise<AttachmentView[]> {
  const queuedViews = (await listUnsentChanges(sql))
    .filter((change) => isChangeOfKind(change, 'task_attachment', 'ticket_attachment'))
    .filter(({ recordId }) => recordId === parent.id)
    .map(({ payload, createdAt, state, lastError }): AttachmentView => ({
      ...payload,
      parent,
      createdAt,
      state: state === 'failed' ? 'failed' : 'pending',
      isQueued: true,
      sentBytes: 0,
      errorCode: lastError?.code ?? null,
    }));
  return [...(await listStoredAttachments(sql, parent.id)), ...queuedViews].reverse();
}

/** Returns a test for the ids whose file is still to be sent. It also covers processes of other app versions. */
export async function buildUnsentIdPredicate(sql: Sql): Promise<(id: string) => boolean> {
  const payloads = (await listUnsentChanges(sql)).map(({ payload }) => payload);
  const text = JSON.stringify([payloads, await listUploads(sql)]);
  return (id) => text.includes(id);
}
