import { i18n } from '@/locales/i18n';
import type { ProcessDefinition } from '@/services/queue/ProcessDefinition';
import { storeTicket } from '@/services/sync/ticketCache';
import type { Schemas } from '@/types/api';
import type { Ticket } from '@/types/tickets';
import { listTicketFields } from '@/utils/tickets/listTicketFields';
import { describeFields, rebaseFieldChanges } from './taskFormInput';

export function describeSubject(ticket: Pick<Ticket, 'subject'> | undefined): string[] {
  return ticket ? [i18n.t('tickets.process.subject', { subject: ticket.subject })] : [];
}

export const ticketUpdate: ProcessDefinition<Schemas['UpdateTicketRequest'], 'ticket', Ticket> = {
  recordType: 'ticket',
  payloadVersion: 1,
  prerequisiteKinds: ['ticket_create'],
  sendRequest: (client, { recordId, payload, header }) =>
    client.PATCH('/tickets/{id}', { params: { path: { id: recordId }, header }, body: payload }),
  storeResponse: storeTicket,
  isApplied: ({ status, priority }, { fields }) =>
    (fields.status ?? status) === status && (fields.priority ?? priority) === priority,
  applyOptimistically: (ticket, { fields }) => ({ ...ticket, ...fields }),
  describeInput: ({ fields }, ticket) => ({
    title: fields.status
      ? i18n.t('tickets.process.status', { status: i18n.t(`tickets.status.${fields.status}`) })
      : i18n.t('tickets.process.priority'),
    inputLines: [...describeSubject(ticket), ...describeFields(fields, listTicketFields())],
  }),
  rebasePayload: rebaseFieldChanges,
};
