import { z } from 'zod';
import { assertNoFieldConflict } from '../../http/field-conflicts.js';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import { NotFoundError, ProblemError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import { instantInputSchema } from '../../http/schemas.js';
import type { WriteScope } from '../../http/write-route.js';
import { recordChange } from '../changes/changes.repository.js';
import type { NoteInput } from '../notes/notes.schemas.js';
import { addNote } from '../notes/notes.service.js';
import { searchTickets } from './ticket-search.repository.js';
import {
  findTicket,
  hasSubscriber,
  insertTicket,
  lockTicketFields,
  updateTicketFields,
} from './tickets.repository.js';
import type { Ticket, TicketQuery, UpdateTicketRequest } from './tickets.schemas.js';

interface NewTicket extends Pick<Ticket, 'id' | 'subscriberId' | 'taskId' | 'subject' | 'priority'> {
  notes: NoteInput[];
}

const ticketSortKeySchema = z.tuple([instantInputSchema, z.uuid()]);

export async function getTicketPage(
  { database, actor }: UserScope,
  query: TicketQuery,
): Promise<Page<Ticket>> {
  const rows = await searchTickets(database, actor.tenant.id, {
    text: query.q,
    status: query.status,
    before: decodeCursor(ticketSortKeySchema, query.cursor),
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, (ticket) => [ticket.createdAt, ticket.id]);
}

export async function getTicket({ database, actor }: UserScope, id: string): Promise<Ticket> {
  const ticket = await findTicket(database, actor.tenant.id, id);
  if (!ticket) throw new NotFoundError('Ticket', id);
  return ticket;
}

export async function createTicket(scope: WriteScope, { notes, ...ticket }: NewTicket): Promise<void> {
  const { database, actor, actionTime } = scope;
  const tenantId = actor.tenant.id;
  if (!(await hasSubscriber(database, tenantId, ticket.subscriberId)))
    throw new NotFoundError('Subscriber', ticket.subscriberId);

  const isInserted = await insertTicket(database, {
    ...ticket,
    tenantId,
    createdBy: actor.user.id,
    createdAt: actionTime,
  });
  if (!isInserted) throw new ProblemError('duplicate_record', `Ticket ${ticket.id} already exists.`);
  await recordChange(scope, {
    type: 'ticket_created',
    recordId: ticket.id,
    ticketId: ticket.id,
    taskId: ticket.taskId,
  });
  for (const note of notes) await addNote(scope, { parentType: 'ticket', parentId: ticket.id }, note);
}

/** Changes the status or the priority. Every user of the tenant may, and a closed ticket can be reopened. */
export async function updateTicket(
  scope: WriteScope,
  id: string,
  request: UpdateTicketRequest,
): Promise<void> {
  const { database, actor } = scope;
  const storedFields = await lockTicketFields(database, actor.tenant.id, id);
  if (!storedFields) throw new NotFoundError('Ticket', id);
  assertNoFieldConflict(`Ticket ${id}`, request, (field) => storedFields[field] ?? '');
  if (Object.entries(request.fields).every(([field, value]) => storedFields[field] === value)) return;

  await updateTicketFields(database, actor.tenant.id, id, request.fields);
  await recordChange(scope, { type: 'ticket_updated', recordId: id, ticketId: id });
}
