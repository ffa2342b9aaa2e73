import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { ServerContext } from '../../context.js';
import { NotFoundError, ProblemError } from '../../http/problems.js';
import type { ByteRange, FileStorage } from '../../integrations/storage/file-storage.js';
import { getAttachment, type AttachmentKey, type AttachmentRow } from './attachments.repository.js';
import { getThumbnailKey } from './thumbnails.js';

type Download = Pick<AttachmentRow, 'fileKey' | 'fileName' | 'mime' | 'sizeBytes'>;

const EXTENSIONS_BY_TYPE: Record<string, string[]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/webp': ['.webp'],
  'video/mp4': ['.mp4'],
  'video/quicktime': ['.mov'],
  'application/pdf': ['.pdf'],
};

/** A saved file is opened by its extension, so the extension must match the detected type. */
function getDownloadName({ fileName, mime }: Download): string {
  const extensions = EXTENSIONS_BY_TYPE[mime] ?? [];
  const hasExtension = extensions.some((extension) => fileName.toLowerCase().endsWith(extension));
  return hasExtension ? fileName : `${fileName}${extensions[0]}`;
}

/** Returns undefined for the whole file. RFC 9110 lets a server ignore a malformed or multipart range. */
function getRequestedRange(request: Request, response: Response, sizeBytes: number): ByteRange | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ProblemError(
      'range_not_satisfiable',
      `The Range header lies outside the ${sizeBytes} bytes of the file.`,
    );
  }
  return typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function sendFile(
  fileStorage: FileStorage,
  download: Download,
  request: Request,
  response: Response,
): Promise<void> {
  const { fileKey, mime, sizeBytes } = download;
  const range = getRequestedRange(request, response, sizeBytes);
  // With an explicit end, the stream allocates only the bytes that it reads.
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  const stream = await fileStorage.openReadStream(fileKey, { start, end });

  response.attachment(getDownloadName(download)).set({
    'Content-Type': mime,
    'Content-Length': end - start + 1,
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Accept-Ranges': 'bytes',
  });
  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
  await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
    // A client that cancels its download is no server error.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

/** Sends a confirmed attachment of `key.tenantId`, or throws a 404. The caller authenticates the request. */
export async function sendAttachmentContent(
  { database, fileStorage }: ServerContext,
  key: AttachmentKey,
  request: Request,
  response: Response,
): Promise<void> {
  const attachment = await getAttachment(database, key);
  if (attachment.uploadState !== 'uploaded') throw new NotFoundError('The content of attachment', key.id);
  await sendFile(fileStorage, attachment, request, response);
}

export async function sendAttachmentThumbnail(
  { database, fileStorage }: ServerContext,
  key: AttachmentKey,
  request: Request,
  response: Response,
): Promise<void> {
  const attachment = await getAttachment(database, key);
  if (!attachment.hasThumbnail) throw new NotFoundError('The thumbnail of attachment', key.id);
  const fileKey = getThumbnailKey(attachment);
  const sizeBytes = await fileStorage.getSize(fileKey);
  await sendFile(
    fileStorage,
    { fileKey, fileName: 'thumbnail', mime: 'image/jpeg', sizeBytes },
    request,
    response,
  );
}
