import { z } from 'zod';
import { taskType, ticketPriority, ticketStatus } from '../../database/schema/index.js';
import {
  buildTextSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { noteInputSchema, noteSchema } from '../notes/notes.schemas.js';
import { subscriberSummarySchema } from '../subscribers/subscribers.schemas.js';

const statusSchema = z.enum(ticketStatus.enumValues);
const prioritySchema = z.enum(ticketPriority.enumValues);

export const ticketSummarySchema = z
  .object({
    id: idSchema,
    subscriberId: idSchema,
    taskId: idSchema.nullable(),
    subject: z.string(),
    status: statusSchema,
    priority: prioritySchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'TicketSummary' });

export const ticketSchema = z
  .object({
    ...ticketSummarySchema.shape,
    tenantId: idSchema,
    subscriber: subscriberSummarySchema,
    creatorName: z.string(),
    task: z
      .object({
        id: idSchema,
        type: z.enum(taskType.enumValues),
        dueAt: instantSchema,
      })
      .nullable()
      .describe('The task from which the ticket was raised.'),
    notes: z.array(noteSchema),
  })
  .meta({ id: 'Ticket' });
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketQuerySchema = pageQuerySchema.extend({
  q: buildTextSchema(LIMITS.searchLength)
    .trim()
    .optional()
    .describe("Part of the subject, or of the subscriber's name, account number, phone or address."),
  status: statusSchema.optional(),
});
export type TicketQuery = z.infer<typeof ticketQuerySchema>;

export const createTicketRequestSchema = z
  .strictObject({
    id: idInputSchema,
    subscriberId: idInputSchema,
    subject: buildTextSchema(LIMITS.subjectLength).trim().min(1),
    priority: prioritySchema,
    note: noteInputSchema.optional(),
  })
  .meta({ id: 'CreateTicketRequest' });

const ticketFieldsSchema = z
  .strictObject({ status: statusSchema.optional(), priority: prioritySchema.optional() })
  .meta({ id: 'TicketFields' });
export type TicketFields = z.infer<typeof ticketFieldsSchema>;

export const updateTicketRequestSchema = z
  .strictObject({ fields: ticketFieldsSchema, baseFields: ticketFieldsSchema })
  .meta({
    id: 'UpdateTicketRequest',
    description:
      '`baseFields` holds the value that the user saw before each change. A field whose stored value differs from both is a 409.',
  });
export type UpdateTicketRequest = z.infer<typeof updateTicketRequestSchema>;
