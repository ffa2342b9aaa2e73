import { z } from 'zod';
import { subscriberStatus } from '../../database/schema/index.js';
import { idSchema } from '../../http/schemas.js';

/** Holds no financial field, so every role may receive it and the app may store it. */
export const subscriberSummarySchema = z
  .object({
    id: idSchema,
    accountNo: z.string(),
    name: z.string(),
    phone: z.string(),
    address: z.string(),
    plan: z.string(),
    status: z.enum(subscriberStatus.enumValues),
    groupId: idSchema.nullable(),
  })
  .meta({ id: 'SubscriberSummary' });
