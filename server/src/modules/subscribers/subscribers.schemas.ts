import { z } from 'zod';
import { subscriberStatus } from '../../database/schema/index.js';
import { buildTextSchema, idSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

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
export type SubscriberSummary = z.infer<typeof subscriberSummarySchema>;

export const searchQuerySchema = z.object({ q: buildTextSchema(LIMITS.searchLength).trim().min(1) });
