import { findRecord } from '@/database/recordQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDefinition, UserAction } from '@/services/queue/ProcessDefinition';
import { storeRecentTickets } from '@/services/sync/ticketCache';
import type { Note } from '@/types/api';
import type { Ticket } from '@/types/tickets';
import { upsertById } from '@/utils/collections';
import { buildNote, describeNote, restoreNoteDraft, type NoteInput } from './noteInput';

export function addTicketNote(ticket: Ticket, input: NoteInput, action: UserAction): Ticket {
  const parent = { parentType: 'ticket', parentId: ticket.id, isAddedAfterStart: false } as const;
  return { ...ticket, notes: [...ticket.notes, buildNote(parent, input, action)] };
}

export const ticketNote: ProcessDefinition<NoteInput, 'ticket', Note> = {
  recordType: 'ticket',
  payloadVersion: 1,
  prerequisiteKinds: ['ticket_create'],
  sendRequest: (client, { recordId, payload, header }) =>
    client.POST('/notes', {
      params: { header },
      body: { ...payload, parentType: 'ticket', parentId: recordId },
    }),
  async storeResponse(sql, note) {
    const ticket = await findRecord(sql, 'ticket', note.parentId);
    if (ticket) await storeRecentTickets(sql, [{ ...ticket, notes: upsertById(ticket.notes, note) }]);
  },
  isApplied: (ticket, { id }) => ticket.notes.some((note) => note.id === id),
  applyOptimistically: addTicketNote,
  describeInput: ({ body }) => ({ title: i18n.t('tickets.process.note'), inputLines: describeNote(body) }),
  restoreDraft: restoreNoteDraft,
};
