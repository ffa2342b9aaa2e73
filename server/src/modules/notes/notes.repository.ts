import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import {
  bindParameter,
  matchRecordKey,
  RECORD_ID,
  ROW_LIMIT,
  TENANT_ID,
} from '../../database/prepared-query.js';
import { notes } from '../../database/schema/index.js';
import { NOTE_PROJECTION } from './notes.projections.js';
import type { Note, NoteParent } from './notes.schemas.js';

type SequencedNote = Note & { sequenceNumber: number };

const queryNote = defineJsonQuery('find_note', NOTE_PROJECTION, sql`${notes} where ${matchRecordKey(notes)}`);

function defineThreadQuery(parentColumn: typeof notes.taskId | typeof notes.ticketId) {
  return defineJsonQuery(
    `list_notes_by_${parentColumn.name}`,
    NOTE_PROJECTION,
    sql`${notes} where tenant_id = ${TENANT_ID} and ${parentColumn} = ${RECORD_ID}
      and sequence_number > ${bindParameter('afterSequenceNumber', 'bigint')}
      order by sequence_number limit ${ROW_LIMIT}`,
  );
}

const THREAD_QUERIES = { task: defineThreadQuery(notes.taskId), ticket: defineThreadQuery(notes.ticketId) };

export async function findNote(database: Executor, tenantId: string, id: string): Promise<Note | undefined> {
  const [note] = await queryNote(database, { tenantId, id });
  return note;
}

export function listNotes(
  database: Executor,
  tenantId: string,
  { parentType, parentId }: NoteParent,
  page: { afterSequenceNumber: number; limit: number },
): Promise<SequencedNote[]> {
  return THREAD_QUERIES[parentType](database, { tenantId, id: parentId, ...page });
}

/** Returns false if the tenant already has a note with this id. */
export async function insertNote(database: Executor, note: typeof notes.$inferInsert): Promise<boolean> {
  const { rowCount } = await database.insert(notes).values(note).onConflictDoNothing();
  return rowCount === 1;
}
