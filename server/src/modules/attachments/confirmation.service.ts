import type { Executor } from '../../database/connection.js';
import type { FileStorage } from '../../integrations/storage/file-storage.js';
import { insertChange } from '../changes/changes.repository.js';
import { enqueueThumbnail } from './attachments.jobs.js';
import {
  updateAttachment,
  withAttachmentLock,
  type AttachmentKey,
  type AttachmentRow,
} from './attachments.repository.js';
import { inspectFile } from './file-inspection.js';
import { IMAGE_TYPES } from './file-rules.js';
import { FileRefusedError } from './stored-file.js';

async function acceptFile(
  database: Executor,
  fileStorage: FileStorage,
  attachment: AttachmentRow,
): Promise<void> {
  const { tenantId, id, fileKey, taskId, ticketId } = attachment;
  const properties = await inspectFile(fileStorage, attachment);
  // The phone deletes its copy when it sees `uploaded`.
  await fileStorage.flushFile(fileKey);
  await updateAttachment(database, attachment, { ...properties, uploadState: 'uploaded' });
  await insertChange(database, {
    tenantId,
    type: 'attachment_uploaded',
    recordId: id,
    taskId,
    ticketId,
    userId: attachment.uploaderId,
    occurredAt: attachment.createdAt,
  });
  if (IMAGE_TYPES.includes(properties.mime)) await enqueueThumbnail(database, { tenantId, id });
}

/** Marks the attachment uploaded, or marks it failed and throws the cause. A repeat gives the same result. */
export async function confirmUpload(
  database: Executor,
  fileStorage: FileStorage,
  key: AttachmentKey,
): Promise<void> {
  // The refusal is returned, since throwing it would roll back the failed state.
  const refusal = await withAttachmentLock(database, key, async (transaction, attachment) => {
    const { id, uploadState, failureCode, fileKey } = attachment;
    if (failureCode) {
      return new FileRefusedError(
        failureCode,
        `Attachment ${id} received no bytes since its refusal with ${failureCode}.`,
      );
    }
    try {
      if (uploadState === 'pending') await acceptFile(transaction, fileStorage, attachment);
      return undefined;
    } catch (error) {
      if (!(error instanceof FileRefusedError)) throw error;
      // An incomplete upload resumes; any other restarts at offset 0.
      if (error.code !== 'upload_incomplete') await fileStorage.removeFile(fileKey);
      await updateAttachment(transaction, key, { uploadState: 'failed', failureCode: error.code });
      return error;
    }
  });
  if (refusal) throw refusal;
}
