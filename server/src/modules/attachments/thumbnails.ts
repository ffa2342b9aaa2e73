import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { ServerContext } from '../../context.js';
import { createKeyedQueue } from '../../http/keyed-queue.js';
import {
  getAttachment,
  updateAttachment,
  withAttachmentLock,
  type AttachmentKey,
  type AttachmentRow,
} from './attachments.repository.js';
import { MAX_PIXEL_COUNT } from './file-rules.js';

const MAX_THUMBNAIL_BYTES = 40_000;
/** In order of preference. Even noise fits the last. */
const THUMBNAIL_FORMATS = [
  { edgePixels: 384, quality: 75 },
  { edgePixels: 320, quality: 55 },
  { edgePixels: 160, quality: 55 },
];

const enqueueDecoding = createKeyedQueue();

export function getThumbnailKey({ fileKey }: AttachmentRow): string {
  return `${fileKey}.thumbnail`;
}

async function encodeThumbnail(image: Buffer): Promise<Buffer> {
  // The default, 'warning', also refuses the harmless marker errors that some phone cameras write.
  const options = { limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true, failOn: 'error' } as const;
  for (const { edgePixels, quality } of THUMBNAIL_FORMATS) {
    const thumbnail = await sharp(image, options)
      .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer();
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) return thumbnail;
  }
  throw new Error(`The thumbnail exceeds ${MAX_THUMBNAIL_BYTES} bytes in every format.`);
}

/** Returns an upright JPEG without metadata, in the best format that fits `MAX_THUMBNAIL_BYTES`. */
export function renderThumbnail(image: Buffer): Promise<Buffer> {
  // One image at a time, because a progressive or interlaced one is decoded whole in memory.
  return enqueueDecoding('image', () => encodeThumbnail(image));
}

export async function createThumbnail(
  key: AttachmentKey,
  { database, fileStorage }: Pick<ServerContext, 'database' | 'fileStorage'>,
): Promise<void> {
  const { fileKey } = await getAttachment(database, key);
  const thumbnail = await renderThumbnail(await buffer(await fileStorage.openReadStream(fileKey)));

  await withAttachmentLock(database, key, async (transaction, attachment) => {
    if (attachment.hasThumbnail) return;
    const thumbnailKey = getThumbnailKey(attachment);
    // An interrupted attempt may have left a part.
    await fileStorage.removeFile(thumbnailKey);
    await fileStorage.appendBytes(thumbnailKey, [thumbnail]);
    await fileStorage.flushFile(thumbnailKey);
    await updateAttachment(transaction, key, { hasThumbnail: true });
  });
}
