import { z } from 'zod';
import { ticketPriority, ticketStatus } from '../../database/schema/index.js';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const ticketSummarySchema = z
  .object({
    id: idSchema,
    subscriberId: idSchema,
    taskId: idSchema.nullable(),
    subject: z.string(),
    status: z.enum(ticketStatus.enumValues),
    priority: z.enum(ticketPriority.enumValues),
    createdBy: idSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'TicketSummary' });
