import { randomUUID } from 'node:crypto';
import type { Note, Schemas } from '@/types/api';
import { Collection } from '../Collection';
import type { TenantScope, WriteScope } from '../scopes';
import { buildWriteScope } from './accounts';

export type NoteParent = Pick<Note, 'parentType' | 'parentId'>;

/** The values of a note that depend on its parent. */
export type ParentValues = NoteParent & Partial<Pick<Note, 'isAddedAfterStart'>>;

export interface SeedNote {
  authorEmail: string;
  at: string;
  body: string;
}

export const notes = new Collection<Note>('Note');

export function listNotes(scope: TenantScope, { parentType, parentId }: NoteParent): Note[] {
  return notes.listRows(scope).filter((note) => note.parentType === parentType && note.parentId === parentId);
}

export function addNote(scope: WriteScope, parent: ParentValues, { id, body }: Schemas['NoteInput']): void {
  notes.insertRow(scope, {
    id,
    isAddedAfterStart: false,
    ...parent,
    authorId: scope.user.id,
    authorName: scope.user.name,
    body,
    createdAt: scope.actionTime,
  });
}

export function seedNotes(scope: TenantScope, parent: NoteParent, records: SeedNote[] = []): void {
  for (const { authorEmail, at, body } of records) {
    addNote(buildWriteScope(scope, authorEmail, at), parent, { id: randomUUID(), body });
  }
}
