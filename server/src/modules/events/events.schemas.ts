import { z } from 'zod';
import { eventSeverity } from '../../database/schema/index.js';
import { idInputSchema, idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.js';

export const FEED_DAY_COUNT = 7;
const MAX_FILTER_GROUP_COUNT = 100;

export const networkEventSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    kind: z.string().describe("`outage`, `alarm`, `device_offline`, or a kind of the provider's own."),
    severity: z.enum(eventSeverity.enumValues),
    summary: z.string().nullable(),
    affectedCount: z.int(),
    occurredAt: instantSchema,
    cleared: z.boolean(),
    clearedAt: instantSchema.nullable(),
  })
  .meta({ id: 'NetworkEvent' });
export type NetworkEvent = z.infer<typeof networkEventSchema>;

export const eventGroupSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    eventCount: z.int().describe(`The group's events of the last ${FEED_DAY_COUNT} days.`),
    activeEventCount: z.int().describe('Those of `eventCount` that are not cleared.'),
  })
  .meta({ id: 'EventGroup' });
export type EventGroup = z.infer<typeof eventGroupSchema>;

export const eventQuerySchema = pageQuerySchema.extend({
  since: z
    .string()
    .regex(/^[1-9]\d?d$/, 'Expected a number of days from 1d to 99d')
    .default(`${FEED_DAY_COUNT}d`),
  groupId: z
    .preprocess((value) => [value].flat(), z.array(idInputSchema).max(MAX_FILTER_GROUP_COUNT))
    .optional()
    .describe('Repeat it for several groups. Without it, the list covers every group.'),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;
