import { z } from 'zod';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import { NotFoundError, ProblemError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import type { WriteScope } from '../../http/write-route.js';
import { LIMITS } from '../../limits.js';
import { findTaskStatus } from '../tasks/tasks.repository.js';
import { hasTicket } from '../tickets/tickets.repository.js';
import { enqueueUploadExpiry } from './attachments.jobs.js';
import {
  getAttachment,
  insertAttachment,
  listAttachments,
  type AttachmentRow,
} from './attachments.repository.js';
import type { Attachment, AttachmentParent, CreateAttachmentRequest } from './attachments.schemas.js';
import { assertTypeAllowed } from './file-inspection.js';

async function assertParentExists(
  { database, actor }: UserScope,
  { parentType, parentId }: AttachmentParent,
): Promise<void> {
  const findParent = parentType === 'task' ? findTaskStatus : hasTicket;
  if (await findParent(database, actor.tenant.id, parentId)) return;
  throw new NotFoundError(parentType === 'task' ? 'Task' : 'Ticket', parentId);
}

function assertSizeAllowed({ kind, sizeBytes }: CreateAttachmentRequest): void {
  const maxBytes = LIMITS[`${kind}Bytes`];
  if (sizeBytes === 0) throw new ProblemError('file_empty', 'sizeBytes is 0; expected at least 1.');
  if (sizeBytes > maxBytes) {
    throw new ProblemError(
      'file_too_large',
      `sizeBytes is ${sizeBytes}; the limit of a ${kind} is ${maxBytes}.`,
    );
  }
}

/** Adds a pending attachment. Every user of the tenant may add one, whatever the parent's status. */
export async function addAttachment(scope: WriteScope, request: CreateAttachmentRequest): Promise<void> {
  const { database, actor, actionTime } = scope;
  const { parentType, parentId, ...values } = request;
  const key = { tenantId: actor.tenant.id, id: request.id };
  await assertParentExists(scope, request);
  assertSizeAllowed(request);
  assertTypeAllowed(request.kind, request.mime);

  const isInserted = await insertAttachment(database, {
    ...values,
    ...key,
    ...(parentType === 'task' ? { taskId: parentId } : { ticketId: parentId }),
    uploaderId: actor.user.id,
    createdAt: actionTime,
  });
  if (!isInserted) throw new ProblemError('duplicate_record', `Attachment ${request.id} already exists.`);
  await enqueueUploadExpiry(database, key);
}

/** Throws a 403 unless the actor added the attachment. */
export async function getOwnAttachment({ database, actor }: UserScope, id: string): Promise<AttachmentRow> {
  const attachment = await getAttachment(database, { tenantId: actor.tenant.id, id });
  if (attachment.uploaderId !== actor.user.id) {
    throw new ProblemError('forbidden', `Attachment ${id} was added by another user.`);
  }
  return attachment;
}

export async function getAttachmentPage(
  scope: UserScope,
  query: AttachmentParent & { limit: number; cursor?: string },
): Promise<Page<Attachment>> {
  const afterSequenceNumber = decodeCursor(z.int(), query.cursor) ?? 0;
  await assertParentExists(scope, query);
  const rows = await listAttachments(scope.database, scope.actor.tenant.id, query, {
    afterSequenceNumber,
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, (attachment) => attachment.sequenceNumber);
}
