import { z } from 'zod';
import { orderStatus } from '../../database/schema/index.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { subscriberSummarySchema } from '../subscribers/subscribers.schemas.js';
import { taskSummarySchema } from '../tasks/tasks.schemas.js';

const orderStatusSchema = z.enum(orderStatus.enumValues);

export const orderSummarySchema = z
  .object({
    id: idSchema,
    number: z.string(),
    type: z.string(),
    status: orderStatusSchema,
    subscriberId: idSchema,
    subscriber: subscriberSummarySchema,
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = z
  .object({
    ...orderSummarySchema.shape,
    history: z.array(z.object({ status: orderStatusSchema, at: instantSchema })).describe('Oldest first.'),
    tasks: z.array(taskSummarySchema).describe('The linked tasks of every assignee, by due time.'),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;
