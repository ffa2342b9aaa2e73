import { finished, PassThrough } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { ERRORS, Server as TusServer } from '@tus/server';
import type { Request as ExpressRequest, Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problems.js';
import { parseInput } from '../../http/schemas.js';
import type { AttachmentRow } from './attachments.repository.js';
import { TUS_BODY_TYPE, tusHeadersSchema, tusPatchHeadersSchema } from './attachments.schemas.js';
import { UploadStore } from './upload-store.js';

const TUS_RESPONSE_HEADERS = ['Tus-Resumable', 'Upload-Offset', 'Upload-Length'];

const patchHeadersSchema = tusPatchHeadersSchema.extend({
  'content-type': z.literal(TUS_BODY_TYPE),
  'content-length': z.string().exactOptional(),
});

function convertTusError(error: object, { id, sizeBytes }: AttachmentRow): unknown {
  const status = 'status_code' in error ? error.status_code : undefined;
  if (status === ERRORS.INVALID_OFFSET.status_code) {
    return new ProblemError(
      'upload_offset_mismatch',
      `Upload-Offset differs from the stored size of attachment ${id}; read it with HEAD.`,
    );
  }
  if (status === ERRORS.ERR_SIZE_EXCEEDED.status_code) {
    return new ProblemError('file_too_large', `The upload exceeds the declared sizeBytes of ${sizeBytes}.`);
  }
  return error;
}

async function runTusRequest(
  context: ServerContext,
  attachment: AttachmentRow,
  request: RequestInit,
  response: Response,
): Promise<void> {
  // One server per request: its in-memory lock then excludes nothing, and UploadStore locks across instances.
  const tusServer = new TusServer({
    path: '/',
    datastore: new UploadStore(context, attachment),
    onResponseError(_request, error) {
      throw convertTusError(error, attachment);
    },
  });
  const { status, headers } = await tusServer.handleWeb(new Request(`tus:/${attachment.id}`, request));
  for (const name of TUS_RESPONSE_HEADERS) {
    const value = headers.get(name);
    if (value !== null) response.set(name, value);
  }
  response.status(status).end();
}

export function sendUploadOffset(
  context: ServerContext,
  attachment: AttachmentRow,
  request: ExpressRequest,
  response: Response,
): Promise<void> {
  const headers = parseInput(tusHeadersSchema, request.headers, 'headers');
  return runTusRequest(context, attachment, { method: 'HEAD', headers }, response);
}

export async function receiveUploadBytes(
  context: ServerContext,
  attachment: AttachmentRow,
  request: ExpressRequest,
  response: Response,
): Promise<void> {
  const headers = parseInput(patchHeadersSchema, request.headers, 'headers');
  const body = request.pipe(new PassThrough(), { end: false });
  // A broken connection ends the body too, so the bytes that arrived are kept.
  finished(request, () => {
    request.unpipe(body);
    body.end();
  });
  try {
    await runTusRequest(
      context,
      attachment,
      { method: 'PATCH', headers, body: ReadableStream.from(body), duplex: 'half' },
      response,
    );
  } finally {
    // A client reads the refusal only after it has sent its whole body.
    request.unpipe(body).resume();
  }
}
