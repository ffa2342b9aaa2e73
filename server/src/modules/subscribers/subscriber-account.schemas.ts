import { z } from 'zod';
import { instantSchema } from '../../http/schemas.js';
import { deviceSchema } from '../devices/devices.schemas.js';
import { orderSchema } from '../orders/orders.schemas.js';
import { textMessageSchema } from '../texts/texts.schemas.js';
import { ticketSummarySchema } from '../tickets/tickets.schemas.js';
import { subscriberSummarySchema } from './subscribers.schemas.js';

const FINANCIAL_ACCESS_RULE = 'Absent for a technician, unless the tenant allows financial access.';

/** Holds no financial field, so every role may receive it and the app may store it. */
export const subscriberAccountSchema = z
  .object({
    ...subscriberSummarySchema.shape,
    email: z.string().nullable(),
    devices: z.array(deviceSchema).describe('The installed devices, by serial.'),
    orders: z.array(orderSchema).describe('Newest first.'),
    openTickets: z.array(ticketSummarySchema).describe('The open and pending tickets, newest first.'),
    texts: z.array(textMessageSchema).describe('The latest texts, newest first.'),
  })
  .meta({ id: 'SubscriberAccount' });
export type SubscriberAccount = z.infer<typeof subscriberAccountSchema>;

export const subscriberSchema = z
  .object({
    ...subscriberAccountSchema.shape,
    balanceCents: z
      .number()
      .optional()
      .describe(
        `In the minor unit of the tenant's currency; negative for a credit. ${FINANCIAL_ACCESS_RULE}`,
      ),
    lastPaymentAt: instantSchema.nullable().optional().describe(FINANCIAL_ACCESS_RULE),
  })
  .meta({ id: 'Subscriber' });
export type Subscriber = z.infer<typeof subscriberSchema>;
