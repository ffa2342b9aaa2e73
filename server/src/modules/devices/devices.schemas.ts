import { z } from 'zod';
import { deviceKind, deviceState } from '../../database/schema/index.js';
import { buildTextSchema, idSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const MAX_IDENTIFIERS_PER_LABEL = 20;
const DEFAULT_SEARCH_RESULT_COUNT = 20;

export const deviceSchema = z
  .object({
    id: idSchema,
    serial: z.string(),
    ponSerial: z.string().nullable(),
    macAddress: z.string().nullable(),
    model: z.string(),
    kind: z.enum(deviceKind.enumValues),
    state: z.enum(deviceState.enumValues),
    subscriberId: idSchema.nullable(),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;

export const deviceMatchSchema = z
  .object({
    ...deviceSchema.shape,
    accountNo: z.string().nullable().describe('The account number of the subscriber who has the device.'),
  })
  .meta({ id: 'DeviceMatch' });
export type DeviceMatch = z.infer<typeof deviceMatchSchema>;

export const deviceSearchQuerySchema = z.object({
  q: buildTextSchema(LIMITS.searchLength)
    .trim()
    .min(1)
    .describe('A prefix of a serial, model or account number.'),
  state: z.literal('stock').optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_SEARCH_RESULT_COUNT),
});
export type DeviceSearchQuery = z.infer<typeof deviceSearchQuerySchema>;

export const stockSyncPageSchema = z
  .object({
    items: z.array(deviceSchema).describe('The client stores those in stock and removes the others.'),
    cursor: z.string().describe('The `cursor` of the next request, also when `hasMore` is false.'),
    hasMore: z.boolean(),
    isReset: z.boolean().describe('True on the first page of a snapshot, which replaces the cached stock.'),
  })
  .meta({ id: 'StockSyncPage' });
export type StockSyncPage = z.infer<typeof stockSyncPageSchema>;

export const deviceIdentifiersSchema = z
  .array(buildTextSchema(LIMITS.searchLength).min(1))
  .min(1)
  .max(MAX_IDENTIFIERS_PER_LABEL)
  .describe(
    'The candidate identifiers of one label. Each is compared exactly with serial, PON serial and MAC address.',
  );
