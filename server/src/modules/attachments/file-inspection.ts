import { buffer } from 'node:stream/consumers';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { FileStorage } from '../../integrations/storage/file-storage.js';
import type { AttachmentRow } from './attachments.repository.js';
import type { Attachment } from './attachments.schemas.js';
import { IMAGE_TYPES, MAX_PIXEL_COUNT, MIME_TYPES_BY_KIND } from './file-rules.js';
import { FileRefusedError, type StoredFile } from './stored-file.js';
import { renderThumbnail } from './thumbnails.js';
import { getVideoDurationSeconds } from './video-inspection.js';

const SIGNATURE_BYTES = 4100;
/** PDF readers look for the end-of-file marker in this many final bytes. */
const PDF_TRAILER_BYTES = 1024;

export function assertTypeAllowed(kind: Attachment['kind'], mime: string): void {
  const mimeTypes = MIME_TYPES_BY_KIND[kind];
  if (mimeTypes.includes(mime)) return;
  throw new FileRefusedError(
    'file_type_unsupported',
    `The file's type is ${mime}; a ${kind} must be one of ${mimeTypes.join(', ')}.`,
  );
}

function throwImageDamaged(): never {
  throw new FileRefusedError('file_damaged', 'The image is truncated or cannot be decoded.');
}

async function assertImageIntact(file: StoredFile): Promise<void> {
  const image = await file.readBytes(file.sizeBytes, 0);
  const { width, height } = await sharp(image, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwImageDamaged);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new FileRefusedError(
      'file_too_large',
      `The image has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}.`,
    );
  }
  // Only decoding every row finds a truncation.
  await renderThumbnail(image).catch(throwImageDamaged);
}

async function assertPdfIntact(file: StoredFile): Promise<void> {
  const trailer = await file.readBytes(PDF_TRAILER_BYTES, Math.max(file.sizeBytes - PDF_TRAILER_BYTES, 0));
  if (!trailer.includes('%%EOF')) {
    throw new FileRefusedError('file_damaged', 'The PDF is truncated: it has no end-of-file marker.');
  }
}

/** Returns what the stored bytes are, or throws a `FileRefusedError`. */
export async function inspectFile(
  fileStorage: FileStorage,
  { fileKey, sizeBytes, kind }: AttachmentRow,
): Promise<Pick<Attachment, 'mime' | 'durationSeconds'>> {
  const storedBytes = await fileStorage.getSize(fileKey);
  if (storedBytes !== sizeBytes) {
    throw new FileRefusedError('upload_incomplete', `The server holds ${storedBytes} of ${sizeBytes} bytes.`);
  }
  const file: StoredFile = {
    sizeBytes,
    readBytes: async (length, start) =>
      length > 0
        ? buffer(await fileStorage.openReadStream(fileKey, { start, end: start + length - 1 }))
        : Buffer.alloc(0),
  };

  const { mime = 'unknown' } = (await fileTypeFromBuffer(await file.readBytes(SIGNATURE_BYTES, 0))) ?? {};
  assertTypeAllowed(kind, mime);
  if (kind === 'video') return { mime, durationSeconds: await getVideoDurationSeconds(file) };
  await (IMAGE_TYPES.includes(mime) ? assertImageIntact(file) : assertPdfIntact(file));
  return { mime, durationSeconds: null };
}
