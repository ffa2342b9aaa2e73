import type { Task } from '@/types/api';
import type { Ticket } from '@/types/tickets';
import {
  compareNewestFirst,
  isUnresolved,
  matchesFilter,
  pickSubscriberSummary,
} from '@/utils/tickets/ticketRules';
import { buildPage } from '../http/pagination';
import { defineUserRoute, type Route } from '../http/routes';
import type { TenantScope } from '../scopes';
import { users } from './accounts';
import { assertNoFieldConflict } from './fieldConflicts';
import { defineWriteRoute } from './idempotencyKeys';
import { addNote, listNotes } from './notes';
import { subscribers } from './subscribers';
import { tasks } from './tasks';
import { tickets } from './tickets';

function getLinkedTask(scope: TenantScope, id: string): Ticket['task'] {
  const { type, dueAt } = tasks.getRow(scope, id);
  return { id, type, dueAt };
}

function getTicket(scope: TenantScope, id: string): Ticket {
  const row = tickets.getRow(scope, id);
  return {
    ...row,
    tenantId: scope.tenant.id,
    subscriber: pickSubscriberSummary(subscribers.getRow(scope, row.subscriberId)),
    creatorName: users.getRow(scope, row.createdBy).name,
    task: row.taskId ? getLinkedTask(scope, row.taskId) : null,
    notes: listNotes(scope, { parentType: 'ticket', parentId: id }),
  };
}

function listTickets(scope: TenantScope): Ticket[] {
  return tickets
    .listRows(scope)
    .map(({ id }) => getTicket(scope, id))
    .sort(compareNewestFirst);
}

export function listOfflineTickets(scope: TenantScope, offlineTasks: Task[]): Ticket[] {
  return listTickets(scope).filter((ticket) =>
    offlineTasks.some(
      (task) =>
        task.id === ticket.taskId || (task.subscriberId === ticket.subscriberId && isUnresolved(ticket)),
    ),
  );
}

export const ticketRoutes: Route[] = [
  defineUserRoute('listTickets', (scope, { query = {} }) => {
    const filter = { searchText: query.q ?? '', status: query.status };
    return buildPage(
      listTickets(scope).filter((ticket) => matchesFilter(ticket, filter)),
      query,
    );
  }),
  defineUserRoute('getTicket', (scope, { params }) => getTicket(scope, params.id)),
  defineWriteRoute('createTicket', {
    write(scope, { body: { note, ...values } }) {
      tickets.insertRow(scope, {
        ...values,
        subscriberId: subscribers.getRow(scope, values.subscriberId).id,
        taskId: null,
        status: 'open',
        createdBy: scope.user.id,
        createdAt: scope.actionTime,
      });
      if (note) addNote(scope, { parentType: 'ticket', parentId: values.id }, note);
      return values.id;
    },
    loadRecord: getTicket,
  }),
  defineWriteRoute('updateTicket', {
    write(scope, { params, body }) {
      const { status, priority } = tickets.getRow(scope, params.id);
      assertNoFieldConflict({ status, priority }, body);
      tickets.updateRow(scope, params.id, body.fields);
      return params.id;
    },
    loadRecord: getTicket,
  }),
];
