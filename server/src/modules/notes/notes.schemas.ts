import { z } from 'zod';
import { buildTextSchema, idInputSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const parentTypeSchema = z.enum(['task', 'ticket']);

export const noteParentSchema = z.object({ parentType: parentTypeSchema, parentId: idInputSchema });
export type NoteParent = z.infer<typeof noteParentSchema>;

export const noteSchema = z
  .object({
    id: idSchema,
    parentType: parentTypeSchema,
    parentId: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    body: z.string(),
    isAddedAfterStart: z.boolean().describe('True if the parent is a task that had been started.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Note' });
export type Note = z.infer<typeof noteSchema>;

export const noteInputSchema = z
  .strictObject({ id: idInputSchema, body: buildTextSchema(LIMITS.noteLength).trim().min(1) })
  .meta({ id: 'NoteInput' });
export type NoteInput = z.infer<typeof noteInputSchema>;

export const createNoteRequestSchema = z.strictObject({
  ...noteInputSchema.shape,
  ...noteParentSchema.shape,
});
