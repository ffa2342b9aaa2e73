import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { NoteParent } from '../src/modules/notes/notes.schemas.js';
import { addNote } from '../src/modules/notes/notes.service.js';
import { buildWriteScope, type SeedScope } from './seed-data.js';

export const seedNotesSchema = z
  .array(z.strictObject({ authorEmail: z.string(), at: z.string(), body: z.string() }))
  .default([]);

export async function seedNotes(
  scope: SeedScope,
  parent: NoteParent,
  notes: z.infer<typeof seedNotesSchema>,
): Promise<void> {
  for (const { authorEmail, at, body } of notes) {
    await addNote(await buildWriteScope(scope, authorEmail, at), parent, { id: randomUUID(), body });
  }
}
