import { findDraft, saveDraft } from '@/database/draftQueries';
import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import { storeTicket } from '@/services/sync/ticketCache';
import type { Schemas, User } from '@/types/api';
import type { NewTicketDraft, Ticket } from '@/types/tickets';
import { listTicketFields } from '@/utils/tickets/listTicketFields';
import { describeNote, joinNoteBodies } from './noteInput';
import { describeFields } from './taskFormInput';
import { addTicketNote } from './ticketNote';
import { describeSubject } from './ticketUpdate';

/** The request, with the records that the phone needs to show the ticket before it is sent. */
export interface TicketCreatePayload extends Omit<Schemas['CreateTicketRequest'], 'subscriberId'> {
  subscriber: Ticket['subscriber'];
  creator: User;
}

export function convertToDraft({ subscriber, subject, priority, note }: TicketCreatePayload): NewTicketDraft {
  return { subscriber, subject, priority, note: note?.body ?? '' };
}

export const ticketCreate: ProcessDefinition<TicketCreatePayload, 'ticket', Ticket> = {
  recordType: 'ticket',
  payloadVersion: 1,
  sendRequest: (client, { payload: { id, subscriber, subject, priority, note }, header }) =>
    client.POST('/tickets', {
      params: { header },
      body: { id, subscriberId: subscriber.id, subject, priority, note },
    }),
  storeResponse: storeTicket,
  // A ticket that exists already shows its creation.
  isApplied: () => true,
  applyOptimistically: (ticket) => ticket,
  buildRecord({ creator, note, ...values }, createdAt) {
    const ticket: Ticket = {
      ...values,
      tenantId: creator.tenantId,
      subscriberId: values.subscriber.id,
      status: 'open',
      taskId: null,
      task: null,
      createdBy: creator.id,
      creatorName: creator.name,
      createdAt,
      notes: [],
    };
    return note ? addTicketNote(ticket, note, { user: creator, createdAt }) : ticket;
  },
  describeInput: ({ subject, priority, note }) => ({
    title: i18n.t('tickets.new.title'),
    inputLines: [
      ...describeSubject({ subject }),
      ...describeFields({ priority }, listTicketFields()),
      ...describeNote(note?.body),
    ],
  }),
  async restoreDraft(sql, recordId, payload, editedSequenceNumber) {
    const key = { recordId, formName: 'newTicket' } as const;
    const draft = (await findDraft(sql, { ...key, editedSequenceNumber })) ?? convertToDraft(payload);
    // The ticket's note form goes with the ticket, so its input moves into the first note.
    const noteKey = { recordId, formName: 'note' } as const;
    const note = joinNoteBodies(draft.note, (await findDraft(sql, noteKey))?.body);
    await saveDraft(sql, noteKey, null);
    await saveDraft(sql, key, { ...draft, note });
  },
};
