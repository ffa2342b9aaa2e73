import type { Schemas } from '@/types/api';
import { buildPage } from '../http/pagination';
import { ProblemError } from '../http/problems';
import { defineFileRoute, defineUserRoute, type Route } from '../http/routes';
import type { TenantScope, UserScope } from '../scopes';
import { addAttachment, attachments, files, inspectUpload } from './attachments';
import { defineWriteRoute } from './idempotencyKeys';
import { tasks } from './tasks';
import { tickets } from './tickets';

type Attachment = Schemas['Attachment'];

function assertParentExists(
  scope: TenantScope,
  { parentType, parentId }: Pick<Attachment, 'parentType' | 'parentId'>,
): void {
  (parentType === 'task' ? tasks : tickets).getRow(scope, parentId);
}

function getOwnAttachment(scope: UserScope, id: string): Attachment {
  const attachment = attachments.getRow(scope, id);
  if (attachment.uploaderId === scope.user.id) return attachment;
  throw new ProblemError(403, 'forbidden', `Attachment ${id} was added by another user.`);
}

/** An image is its own thumbnail. */
function defineDownloadRoute(
  operationId: 'getAttachmentContent' | 'getAttachmentThumbnail',
  isAvailable: (attachment: Attachment) => boolean,
): Route {
  return defineFileRoute(operationId, (scope, id, request, response) => {
    const attachment = attachments.getRow(scope, id);
    if (!isAvailable(attachment))
      throw new ProblemError(404, 'not_found', `Attachment ${id} has no such file.`);
    const { bytes } = files.getRow(scope, id);
    const ranges = request.range(bytes.length);
    if (ranges === -1)
      throw new ProblemError(416, 'range_not_satisfiable', `The file has ${bytes.length} bytes.`);
    const range = typeof ranges === 'object' ? ranges[0] : undefined;

    if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
    response
      .attachment(attachment.fileName)
      .type(attachment.mime)
      .send(range ? bytes.subarray(range.start, range.end + 1) : bytes);
  });
}

export const attachmentRoutes: Route[] = [
  defineUserRoute('listAttachments', (scope, { query }) => {
    assertParentExists(scope, query);
    const rows = attachments.listRows(scope).filter(({ parentId }) => parentId === query.parentId);
    return buildPage(rows, query);
  }),
  defineWriteRoute('createAttachment', {
    write(scope, { body }) {
      assertParentExists(scope, body);
      addAttachment(scope, body);
      return body.id;
    },
    loadRecord: (scope, id) => ({
      ...attachments.getRow(scope, id),
      uploadPath: `/attachments/${id}/upload`,
    }),
  }),
  defineFileRoute('getUploadOffset', (scope, id, _request, response) => {
    const { sizeBytes } = getOwnAttachment(scope, id);
    response
      .set({
        'Upload-Offset': files.getRow(scope, id).bytes.length,
        'Upload-Length': sizeBytes,
        'Cache-Control': 'no-store',
      })
      .end();
  }),
  defineFileRoute('uploadAttachmentBytes', (scope, id, request, response) => {
    const { sizeBytes, uploadState } = getOwnAttachment(scope, id);
    const storedBytes = files.getRow(scope, id).bytes;
    if (!Buffer.isBuffer(request.body)) {
      throw new ProblemError(
        422,
        'validation_failed',
        'Content-Type is not application/offset+octet-stream.',
      );
    }
    if (Number(request.get('Upload-Offset')) !== storedBytes.length) {
      throw new ProblemError(409, 'upload_offset_mismatch', `Expected Upload-Offset ${storedBytes.length}.`);
    }
    const bytes = Buffer.concat([storedBytes, request.body]);
    if (bytes.length > sizeBytes)
      throw new ProblemError(413, 'file_too_large', `The upload exceeds ${sizeBytes} bytes.`);

    files.updateRow(scope, id, { bytes });
    if (uploadState === 'failed')
      attachments.updateRow(scope, id, { uploadState: 'pending', failureCode: null });
    response.set('Upload-Offset', String(bytes.length)).end();
  }),
  defineUserRoute('confirmAttachment', (scope, { params: { id } }) => {
    const attachment = getOwnAttachment(scope, id);
    if (attachment.uploadState === 'pending') inspectUpload(scope, attachment);
    const { failureCode } = attachments.getRow(scope, id);
    if (!failureCode) return attachments.getRow(scope, id);
    throw new ProblemError(
      failureCode === 'upload_incomplete' ? 409 : 422,
      failureCode,
      `Attachment ${id} is refused.`,
    );
  }),
  defineDownloadRoute('getAttachmentContent', ({ uploadState }) => uploadState === 'uploaded'),
  defineDownloadRoute('getAttachmentThumbnail', ({ hasThumbnail }) => hasThumbnail),
];
