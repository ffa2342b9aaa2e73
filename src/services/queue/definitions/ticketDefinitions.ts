import { ticketCreate } from './ticketCreate';
import { ticketNote } from './ticketNote';
import { ticketUpdate } from './ticketUpdate';

export const ticketDefinitions = {
  ticket_create: ticketCreate,
  ticket_note: ticketNote,
  ticket_update: ticketUpdate,
};
