import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Schemas } from '@/types/api';
import { LIMITS } from '../../../server/src/limits';
import { MIME_TYPES_BY_KIND } from '../../../server/src/modules/attachments/file-rules';
import { Collection } from '../Collection';
import type { OperationInput } from '../http/operations';
import { ProblemError } from '../http/problems';
import type { SeedScope, TenantScope, WriteScope } from '../scopes';
import { readSeedRecords, SEED_DIRECTORY } from '../seedFiles';
import { buildWriteScope } from './accounts';
import { tickets } from './tickets';

type Attachment = Schemas['Attachment'];
type AttachmentInput = OperationInput<'createAttachment'>['body'];

interface SeedPhoto {
  ticketSubject: string;
  fileName: string;
  uploaderEmail: string;
  at: string;
}

/** The first 12 bytes of each type, read as Latin-1. The first match applies. */
const SIGNATURES_BY_TYPE = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'application/pdf': /^%PDF/,
  'video/quicktime': /^.{4}ftypqt/s,
  'video/mp4': /^.{4}ftyp(iso|mp4)/s,
};

export const attachments = new Collection<Attachment>('Attachment');
export const files = new Collection<{ id: string; bytes: Buffer }>('The file of attachment');

export function addAttachment(scope: WriteScope, input: AttachmentInput): void {
  const { id, kind, mime, sizeBytes } = input;
  const maxBytes = LIMITS[`${kind}Bytes`];
  if (sizeBytes === 0) throw new ProblemError(422, 'file_empty', 'sizeBytes is 0.');
  if (sizeBytes > maxBytes) throw new ProblemError(413, 'file_too_large', `sizeBytes exceeds ${maxBytes}.`);
  if (!MIME_TYPES_BY_KIND[kind].includes(mime))
    throw new ProblemError(422, 'file_type_unsupported', `${mime} is not a ${kind}.`);

  attachments.insertRow(scope, {
    ...input,
    durationSeconds: null,
    uploadState: 'pending',
    failureCode: null,
    hasThumbnail: false,
    uploaderId: scope.user.id,
    uploaderName: scope.user.name,
    createdAt: scope.actionTime,
  });
  files.insertRow(scope, { id, bytes: Buffer.alloc(0) });
}

/** Marks a pending attachment uploaded or failed. It checks the size and the signature, and decodes nothing. */
export function inspectUpload(scope: TenantScope, { id, kind, sizeBytes }: Attachment): void {
  const { bytes } = files.getRow(scope, id);
  const header = bytes.toString('latin1', 0, 12);
  const [mime = ''] = Object.entries(SIGNATURES_BY_TYPE).find(([, pattern]) => pattern.test(header)) ?? [];

  if (bytes.length < sizeBytes) {
    attachments.updateRow(scope, id, { uploadState: 'failed', failureCode: 'upload_incomplete' });
  } else if (MIME_TYPES_BY_KIND[kind].includes(mime)) {
    attachments.updateRow(scope, id, {
      uploadState: 'uploaded',
      mime,
      hasThumbnail: mime.startsWith('image/'),
    });
  } else {
    attachments.updateRow(scope, id, { uploadState: 'failed', failureCode: 'file_type_unsupported' });
    files.updateRow(scope, id, { bytes: Buffer.alloc(0) });
  }
}

export function seedAttachments(scope: SeedScope): void {
  for (const { ticketSubject, fileName, uploaderEmail, at } of readSeedRecords<SeedPhoto>(
    scope,
    'attachments',
  )) {
    const id = randomUUID();
    const bytes = readFileSync(path.join(SEED_DIRECTORY, scope.directory, 'photos', fileName));
    addAttachment(buildWriteScope(scope, uploaderEmail, at), {
      id,
      parentType: 'ticket',
      parentId: tickets.getRowBy(scope, 'subject', ticketSubject).id,
      kind: 'photo',
      mime: 'image/jpeg',
      sizeBytes: bytes.length,
      fileName,
    });
    files.updateRow(scope, id, { bytes });
    inspectUpload(scope, attachments.getRow(scope, id));
  }
}
