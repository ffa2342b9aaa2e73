import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { matchRecordKey } from '../../database/prepared-query.js';
import { notes } from '../../database/schema/index.js';
import { defineThreadQuery } from '../../database/thread-query.js';
import { NOTE_PROJECTION } from './notes.projections.js';
import type { Note, NoteParent } from './notes.schemas.js';

type SequencedNote = Note & { sequenceNumber: number };

const queryNote = defineJsonQuery('find_note', NOTE_PROJECTION, sql`${notes} where ${matchRecordKey(notes)}`);

const queryThread = defineThreadQuery('list_notes', NOTE_PROJECTION, notes);

export async function findNote(database: Executor, tenantId: string, id: string): Promise<Note | undefined> {
  const [note] = await queryNote(database, { tenantId, id });
  return note;
}

export function listNotes(
  database: Executor,
  tenantId: string,
  parent: NoteParent,
  page: { afterSequenceNumber: number; limit: number },
): Promise<SequencedNote[]> {
  return queryThread(database, tenantId, parent, page);
}

/** Returns false if the tenant already has a note with this id. */
export async function insertNote(database: Executor, note: typeof notes.$inferInsert): Promise<boolean> {
  const { rowCount } = await database.insert(notes).values(note).onConflictDoNothing();
  return rowCount === 1;
}
