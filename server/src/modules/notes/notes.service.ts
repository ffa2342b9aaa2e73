import { z } from 'zod';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import { NotFoundError, ProblemError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import type { WriteScope } from '../../http/write-route.js';
import { recordChange } from '../changes/changes.repository.js';
import { findTaskStatus } from '../tasks/tasks.repository.js';
import { hasTicket } from '../tickets/tickets.repository.js';
import { findNote, insertNote, listNotes } from './notes.repository.js';
import type { Note, NoteInput, NoteParent } from './notes.schemas.js';

interface ParentColumns {
  taskId?: string;
  ticketId?: string;
  isAddedAfterStart?: boolean;
}

/** Returns the note columns that depend on the parent, or throws a 404 if the tenant has no such parent. */
async function resolveParent(
  { database, actor }: UserScope,
  { parentType, parentId }: NoteParent,
): Promise<ParentColumns> {
  if (parentType === 'ticket') {
    if (!(await hasTicket(database, actor.tenant.id, parentId))) throw new NotFoundError('Ticket', parentId);
    return { ticketId: parentId };
  }
  const status = await findTaskStatus(database, actor.tenant.id, parentId);
  if (!status) throw new NotFoundError('Task', parentId);
  return { taskId: parentId, isAddedAfterStart: status !== 'open' };
}

/** Adds a note. Every user of the tenant may add one, whatever the parent's status. */
export async function addNote(scope: WriteScope, parent: NoteParent, { id, body }: NoteInput): Promise<void> {
  const { database, actor, actionTime } = scope;
  const parentColumns = await resolveParent(scope, parent);
  const isInserted = await insertNote(database, {
    ...parentColumns,
    tenantId: actor.tenant.id,
    id,
    authorId: actor.user.id,
    body,
    createdAt: actionTime,
  });
  if (!isInserted) throw new ProblemError('duplicate_record', `Note ${id} already exists.`);
  const { taskId, ticketId } = parentColumns;
  await recordChange(scope, { type: 'note_added', recordId: id, taskId, ticketId });
}

export async function getNote({ database, actor }: UserScope, id: string): Promise<Note> {
  const note = await findNote(database, actor.tenant.id, id);
  if (!note) throw new NotFoundError('Note', id);
  return note;
}

export async function getNotePage(
  scope: UserScope,
  query: NoteParent & { limit: number; cursor?: string },
): Promise<Page<Note>> {
  const afterSequenceNumber = decodeCursor(z.int(), query.cursor) ?? 0;
  await resolveParent(scope, query);
  const rows = await listNotes(scope.database, scope.actor.tenant.id, query, {
    afterSequenceNumber,
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, (note) => note.sequenceNumber);
}
