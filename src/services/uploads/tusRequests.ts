import type { ApiClient } from '@/services/api/ApiClient';
import { UnexpectedResponseError } from '@/services/api/errors';

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
/** The server keeps the part of a chunk that arrived, so even a link too slow for this makes progress. */
const CHUNK_TIMEOUT_MS = 120_000;

interface Chunk {
  id: string;
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

function buildUploadPath(id: string): string {
  return `/attachments/${id}/upload`;
}

function parseOffset(headers: Headers): number {
  const offset = headers.get('Upload-Offset') ?? '';
  if (!/^\d+$/.test(offset))
    throw new UnexpectedResponseError(`Upload-Offset is "${offset}"; expected a non-negative integer.`);
  return Number(offset);
}

/** Returns how many bytes the server holds. */
export async function fetchUploadOffset(api: ApiClient, id: string, signal: AbortSignal): Promise<number> {
  const { status, headers } = await api.requestBytes(
    { method: 'HEAD', path: buildUploadPath(id), headers: TUS_HEADERS },
    { signal },
  );
  // A refused HEAD has no problem document. The first chunk is then refused with one.
  return status >= 400 && status < 500 && status !== 429 ? 0 : parseOffset(headers);
}

/** Returns the server's offset after the chunk. */
export async function sendChunk(
  api: ApiClient,
  { id, offset, bytes }: Chunk,
  signal: AbortSignal,
): Promise<number> {
  const headers = {
    ...TUS_HEADERS,
    'Content-Type': 'application/offset+octet-stream',
    'Upload-Offset': String(offset),
  };
  const response = await api.requestBytes(
    { method: 'PATCH', path: buildUploadPath(id), headers, body: bytes },
    { signal, timeoutMs: CHUNK_TIMEOUT_MS },
  );
  const nextOffset = parseOffset(response.headers);
  if (nextOffset <= offset)
    throw new UnexpectedResponseError(`Upload-Offset is ${nextOffset}; expected more than ${offset}.`);
  return nextOffset;
}
