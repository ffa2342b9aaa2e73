import { sql } from 'drizzle-orm';
import { buildProjection, selectParent } from '../../database/projections.js';
import { notes, users } from '../../database/schema/index.js';
import type { Note } from './notes.schemas.js';

export const NOTE_PROJECTION = buildProjection({
  id: notes.id,
  sequenceNumber: notes.sequenceNumber,
  parentType: sql<Note['parentType']>`case when ${notes.taskId} is null then 'ticket' else 'task' end`,
  parentId: sql<string>`coalesce(${notes.taskId}, ${notes.ticketId})`,
  authorId: notes.authorId,
  authorName: selectParent(users.name, users, notes.authorId),
  body: notes.body,
  isAddedAfterStart: notes.isAddedAfterStart,
  createdAt: notes.createdAt,
});
