import { z } from 'zod';
import { deviceKind, deviceState } from '../../database/schema/index.js';
import { buildTextSchema, idSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const MAX_IDENTIFIERS_PER_LABEL = 20;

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

export const deviceIdentifiersSchema = z
  .array(buildTextSchema(LIMITS.searchLength).min(1))
  .min(1)
  .max(MAX_IDENTIFIERS_PER_LABEL)
  .describe(
    'The candidate identifiers of one label. Each is compared exactly with serial, PON serial and MAC address.',
  );
