import { z } from 'zod';
import { changeType } from '../../database/schema/index.js';
import { idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.js';
import { attachmentSchema } from '../attachments/attachments.schemas.js';
import { taskSchema } from '../tasks/tasks.schemas.js';
import { textMessageSchema } from '../texts/texts.schemas.js';
import { ticketSchema } from '../tickets/tickets.schemas.js';

export const changeQuerySchema = pageQuerySchema.extend({
  cursor: pageQuerySchema.shape.cursor.describe(
    'The `cursor` of the previous page. Without it the feed starts over.',
  ),
});
export type ChangeQuery = z.infer<typeof changeQuerySchema>;

const changeSchema = z
  .object({
    id: idSchema,
    type: z.enum(changeType.enumValues),
    recordId: idSchema.describe('The task, swap, note, ticket, text or attachment that `type` names.'),
    user: z.object({ id: idSchema, email: z.string(), name: z.string() }),
    occurredAt: instantSchema.describe('When the user acted, which may have been offline.'),
    receivedAt: instantSchema,
    accountNo: z.string().describe("The subscriber's account number."),
    task: taskSchema.optional(),
    ticket: ticketSchema.optional(),
    text: textMessageSchema.optional(),
    attachment: attachmentSchema.optional(),
  })
  .meta({ id: 'Change', description: 'The embedded records are in their current state.' });
export type Change = z.infer<typeof changeSchema>;

export const changePageSchema = z
  .object({
    items: z.array(changeSchema),
    cursor: z.string().describe('Store it once the items are processed, and send it with the next request.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'ChangePage' });
export type ChangePage = z.infer<typeof changePageSchema>;
