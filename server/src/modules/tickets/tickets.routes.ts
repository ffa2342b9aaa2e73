import { defineUserRoute, type Route } from '../../http/route.js';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/write-route.js';
import {
  createTicketRequestSchema,
  ticketQuerySchema,
  ticketSchema,
  updateTicketRequestSchema,
} from './tickets.schemas.js';
import { createTicket, getTicket, getTicketPage, updateTicket } from './tickets.service.js';

export const ticketRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'listTickets',
      summary: "List or search the tenant's tickets, newest first.",
      method: 'get',
      path: '/tickets',
      query: ticketQuerySchema,
      response: buildPageSchema(ticketSchema),
    },
    (scope, { query }) => getTicketPage(scope, query),
  ),
  defineWriteRoute(
    {
      operationId: 'createTicket',
      summary: 'Raise a ticket for a subscriber.',
      method: 'post',
      path: '/tickets',
      body: createTicketRequestSchema,
      status: 201,
      response: ticketSchema,
    },
    {
      getRecordId: ({ body }) => body.id,
      write: (scope, { body: { note, ...ticket } }) =>
        createTicket(scope, { ...ticket, taskId: null, notes: note ? [note] : [] }),
      loadRecord: getTicket,
    },
  ),
  defineUserRoute(
    {
      operationId: 'getTicket',
      summary: 'Read a ticket.',
      method: 'get',
      path: '/tickets/{id}',
      params: idParamsSchema,
      response: ticketSchema,
    },
    (scope, { params }) => getTicket(scope, params.id),
  ),
  defineWriteRoute(
    {
      operationId: 'updateTicket',
      summary: "Change a ticket's status or priority.",
      method: 'patch',
      path: '/tickets/{id}',
      params: idParamsSchema,
      body: updateTicketRequestSchema,
      response: ticketSchema,
    },
    {
      getRecordId: ({ params }) => params.id,
      write: (scope, { params, body }) => updateTicket(scope, params.id, body),
      loadRecord: getTicket,
    },
  ),
];
