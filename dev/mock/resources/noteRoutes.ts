import { buildPage } from '../http/pagination';
import { defineUserRoute, type Route } from '../http/routes';
import type { TenantScope } from '../scopes';
import { defineWriteRoute } from './idempotencyKeys';
import { addNote, listNotes, notes, type NoteParent, type ParentValues } from './notes';
import { getNoteParent, tasks } from './tasks';
import { tickets } from './tickets';

/** Throws a 404 if the tenant has no such parent. */
function resolveParent(scope: TenantScope, { parentType, parentId }: NoteParent): ParentValues {
  if (parentType === 'task') return getNoteParent(tasks.getRow(scope, parentId));
  return { parentType, parentId: tickets.getRow(scope, parentId).id };
}

export const noteRoutes: Route[] = [
  defineUserRoute('listNotes', (scope, { query }) =>
    buildPage(listNotes(scope, resolveParent(scope, query)), query),
  ),
  defineWriteRoute('createNote', {
    write(scope, { body }) {
      addNote(scope, resolveParent(scope, body), body);
      return body.id;
    },
    loadRecord: (scope, id) => notes.getRow(scope, id),
  }),
];
