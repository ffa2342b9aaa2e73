import { z } from 'zod';
import { attachmentKind, uploadFailureCode, uploadState } from '../../database/schema/index.js';
import { buildTextSchema, idInputSchema, idSchema, instantSchema } from '../../http/schemas.js';

const MAX_NAME_LENGTH = 255;

export const TUS_BODY_TYPE = 'application/offset+octet-stream';

const parentTypeSchema = z.enum(['ticket', 'task']);
const kindSchema = z.enum(attachmentKind.enumValues);

export const attachmentParentSchema = z.object({ parentType: parentTypeSchema, parentId: idInputSchema });
export type AttachmentParent = z.infer<typeof attachmentParentSchema>;

export const attachmentSchema = z
  .object({
    id: idSchema,
    parentType: parentTypeSchema,
    parentId: idSchema,
    kind: kindSchema,
    mime: z.string().describe('As declared until confirmation; then as detected from the content.'),
    sizeBytes: z.int(),
    fileName: z.string(),
    durationSeconds: z.int().nullable().describe('Of an uploaded video.'),
    uploadState: z.enum(uploadState.enumValues),
    failureCode: z
      .enum(uploadFailureCode.enumValues)
      .nullable()
      .describe('Why the confirmation was refused.'),
    hasThumbnail: z.boolean().describe('Becomes true shortly after an image is confirmed.'),
    uploaderId: idSchema,
    uploaderName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentWithTargetSchema = z
  .object({
    ...attachmentSchema.shape,
    uploadPath: z.string().describe("The tus upload target, relative to the API's address."),
  })
  .meta({ id: 'AttachmentWithTarget' });

export const createAttachmentRequestSchema = z.strictObject({
  id: idInputSchema,
  ...attachmentParentSchema.shape,
  kind: kindSchema,
  mime: buildTextSchema(MAX_NAME_LENGTH).toLowerCase(),
  sizeBytes: z.int().min(0),
  fileName: buildTextSchema(MAX_NAME_LENGTH).trim().min(1),
});
export type CreateAttachmentRequest = z.infer<typeof createAttachmentRequestSchema>;

export const tusHeadersSchema = z.object({ 'tus-resumable': z.literal('1.0.0') });

export const tusPatchHeadersSchema = tusHeadersSchema.extend({
  'upload-offset': z
    .string()
    .regex(/^(0|[1-9]\d{0,14})$/)
    .describe('The number of bytes that the server holds.'),
});

export const rangeHeadersSchema = z.object({
  range: z.string().optional().describe('One range, such as `bytes=0-1023`. The status is then 206.'),
});
