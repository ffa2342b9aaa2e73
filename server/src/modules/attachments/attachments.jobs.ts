import { z } from 'zod';
import type { Executor } from '../../database/connection.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { withAttachmentLock, type AttachmentKey } from './attachments.repository.js';
import { createThumbnail } from './thumbnails.js';

const UPLOAD_EXPIRY_MS = 30 * 24 * 60 * 60 * 1000;

const attachmentKeySchema = z.object({ tenantId: z.uuid(), id: z.uuid() });

const createThumbnailJob: Job<AttachmentKey> = {
  name: 'create_thumbnail',
  payloadSchema: attachmentKeySchema,
  // With the backoff, the attempts span about four days, in which a full disk can be cleared.
  maxAttempts: 25,
  run: createThumbnail,
};

/** Frees the space of an abandoned upload. The attachment remains, and its upload can restart at offset 0. */
const expireUploadJob: Job<AttachmentKey> = {
  name: 'expire_upload',
  payloadSchema: attachmentKeySchema,
  maxAttempts: 25,
  run: (key, { database, fileStorage }) =>
    withAttachmentLock(database, key, async (_transaction, { uploadState, fileKey }) => {
      if (uploadState !== 'uploaded') await fileStorage.removeFile(fileKey);
    }),
};

export const attachmentJobs: Job[] = [createThumbnailJob, expireUploadJob];

export function enqueueThumbnail(database: Executor, key: AttachmentKey): Promise<void> {
  return enqueueJob(database, createThumbnailJob, key);
}

export function enqueueUploadExpiry(database: Executor, key: AttachmentKey): Promise<void> {
  return enqueueJob(database, expireUploadJob, key, new Date(Date.now() + UPLOAD_EXPIRY_MS));
}
