import { z } from 'zod';
import {
  deviceKind,
  deviceState,
  orderStatus,
  subscriberStatus,
  taskStatus,
  taskType,
} from '../../database/schema/index.js';
import { buildTextSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const MAX_HISTORY_LENGTH = 100;

export const keySchema = buildTextSchema(LIMITS.searchLength)
  .trim()
  .min(1)
  .regex(/^[^\p{Cc}\p{Cf}]*$/u, 'Expected no line break or invisible character');
export const labelSchema = buildTextSchema(200).trim().min(1);
export const instantInputSchema = z.iso
  .datetime({
    offset: true,
    error: 'Expected a time with seconds and an offset, such as 2027-01-04T10:00:00-06:00',
  })
  .overwrite((text) => new Date(text).toJSON() ?? text)
  .refine((text) => text >= '1900' && text < '9999', 'Expected a year from 1900 to 9998');

const macAddressSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s:.-]/g, '').toUpperCase())
  .regex(/^[0-9A-F]{12}$/, 'Expected 12 hexadecimal digits, such as 00:00:5E:00:53:A1');

// In every record the first field is the provider's key. An absent field keeps the stored value; null clears it.

export const subscriberRecordSchema = z.strictObject({
  accountNo: keySchema,
  name: labelSchema.optional(),
  phone: buildTextSchema(100).trim().nullish(),
  email: buildTextSchema(254).trim().nullish(),
  address: buildTextSchema(500).trim().nullish(),
  plan: buildTextSchema(200).trim().nullish(),
  status: z.enum(subscriberStatus.enumValues).optional(),
  group: labelSchema.nullish(),
  balanceCents: z.int().optional(),
  lastPaymentAt: instantInputSchema.nullish(),
});
export type SubscriberRecord = z.infer<typeof subscriberRecordSchema>;

export const deviceRecordSchema = z.strictObject({
  serial: keySchema,
  model: labelSchema.optional(),
  kind: z.enum(deviceKind.enumValues).optional(),
  state: z.enum(deviceState.enumValues).optional(),
  accountNo: keySchema.nullish(),
  ponSerial: keySchema.nullish(),
  macAddress: macAddressSchema.nullish(),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

const orderStatusSchema = z.enum(orderStatus.enumValues);

export const orderRecordSchema = z.strictObject({
  number: keySchema,
  accountNo: keySchema.optional(),
  type: labelSchema.optional(),
  status: orderStatusSchema.optional(),
  statusAt: instantInputSchema.optional(),
  history: z
    .array(z.strictObject({ status: orderStatusSchema, at: instantInputSchema }))
    .max(MAX_HISTORY_LENGTH)
    .optional(),
});
export type OrderRecord = z.infer<typeof orderRecordSchema>;

export const taskRecordSchema = z.strictObject({
  externalId: keySchema,
  type: z.enum(taskType.enumValues).optional(),
  accountNo: keySchema.optional(),
  assigneeEmail: buildTextSchema(254).trim().min(1).optional(),
  dueAt: instantInputSchema.optional(),
  orderNumber: keySchema.nullish(),
  instructions: buildTextSchema(LIMITS.noteLength).trim().nullish(),
  status: z.enum([...taskStatus.enumValues, 'cancelled']).optional(),
});
export type TaskRecord = z.infer<typeof taskRecordSchema>;
