import { defineUserRoute, type Route } from '../../http/route.js';
import { buildPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/write-route.js';
import { createNoteRequestSchema, noteParentSchema, noteSchema } from './notes.schemas.js';
import { addNote, getNote, getNotePage } from './notes.service.js';

export const noteRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'listNotes',
      summary: 'List the notes of a task or a ticket, oldest first.',
      method: 'get',
      path: '/notes',
      query: noteParentSchema.extend(pageQuerySchema.shape),
      response: buildPageSchema(noteSchema),
    },
    (scope, { query }) => getNotePage(scope, query),
  ),
  defineWriteRoute(
    {
      operationId: 'createNote',
      summary: 'Add a note to a task or a ticket.',
      method: 'post',
      path: '/notes',
      body: createNoteRequestSchema,
      status: 201,
      response: noteSchema,
    },
    {
      getRecordId: ({ body }) => body.id,
      write: (scope, { body }) => addNote(scope, body, body),
      loadRecord: getNote,
    },
  ),
];
