import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { notes } from '../../database/schema/index.js';
import type { Note, NoteParent } from './notes.schemas.js';

type NoteRow = typeof notes.$inferSelect & { author: { name: string } };
export type SequencedNote = Note & { sequenceNumber: number };

export const NOTE_RELATIONS = { author: { columns: { name: true } } } as const;

export function convertNoteRow({ taskId, ticketId, author, ...note }: NoteRow): SequencedNote {
  if (taskId) return { ...note, parentType: 'task', parentId: taskId, authorName: author.name };
  if (ticketId) return { ...note, parentType: 'ticket', parentId: ticketId, authorName: author.name };
  throw new Error(`Note ${note.id} has neither taskId nor ticketId.`);
}

export async function findNote(database: Executor, tenantId: string, id: string): Promise<Note | undefined> {
  const row = await database.query.notes.findFirst({
    where: and(eq(notes.tenantId, tenantId), eq(notes.id, id)),
    with: NOTE_RELATIONS,
  });
  return row && convertNoteRow(row);
}

export async function listNotes(
  database: Executor,
  tenantId: string,
  { parentType, parentId }: NoteParent,
  page: { afterSequenceNumber: number; limit: number },
): Promise<SequencedNote[]> {
  const rows = await database.query.notes.findMany({
    where: and(
      eq(notes.tenantId, tenantId),
      eq(parentType === 'task' ? notes.taskId : notes.ticketId, parentId),
      gt(notes.sequenceNumber, page.afterSequenceNumber),
    ),
    with: NOTE_RELATIONS,
    orderBy: notes.sequenceNumber,
    limit: page.limit,
  });
  return rows.map(convertNoteRow);
}

/** Returns false if the tenant already has a note with this id. */
export async function insertNote(database: Executor, note: typeof notes.$inferInsert): Promise<boolean> {
  const { rowCount } = await database.insert(notes).values(note).onConflictDoNothing();
  return rowCount === 1;
}
