import type { Schemas } from './api';

export type Ticket = Schemas['Ticket'];
export type TicketSummary = Schemas['TicketSummary'];
export type TicketStatus = Ticket['status'];
export type TicketPriority = Ticket['priority'];

export interface TicketFilter {
  searchText: string;
  /** Undefined selects every status. */
  status: TicketStatus | undefined;
}

export interface NewTicketDraft {
  subscriber: Ticket['subscriber'] | null;
  subject: string;
  priority: TicketPriority;
  note: string;
}
