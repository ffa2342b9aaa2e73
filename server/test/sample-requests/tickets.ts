import { randomUUID } from 'node:crypto';
import { buildNote, createSubscriber } from '../support/factories.js';
import { createTicket as createTicketRow } from '../support/tickets.js';

export async function listTickets({ technician }) {
  await createTicketRow(technician);
  await createTicketRow(technician);
  return { query: { q: 'light', status: 'open' } };
}

export async function createTicket({ tenant }) {
  const { id: subscriberId } = await createSubscriber(tenant);
  return {
    body: { id: randomUUID(), subscriberId, subject: 'Slow speeds', priority: 'high', note: buildNote() },
  };
}

export async function getTicket({ technician }) {
  return { params: { id: (await createTicketRow(technician)).id } };
}

export async function updateTicket({ technician }) {
  return {
    params: { id: (await createTicketRow(technician)).id },
    body: {
      fields: { status: 'resolved', priority: 'low' },
      baseFields: { status: 'open', priority: 'normal' },
    },
  };
}
