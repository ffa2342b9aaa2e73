export interface Ticket {
  id: string;
  subject: string;
}

export interface NewTicketDraft {
  subject: string;
}
