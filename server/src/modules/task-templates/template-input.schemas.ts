import { z } from 'zod';
import { buildTextSchema } from '../../http/schemas.js';
import { fieldKeySchema } from './task-templates.schemas.js';

const MAX_FIELD_COUNT = 50;
const MAX_OPTION_COUNT = 50;

const labelSchema = buildTextSchema(200).trim().min(1);

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function isOrdered({ min, max }: { min: number; max: number }): boolean {
  return min < max;
}

const boundsSchema = z.strictObject({ min: z.number(), max: z.number() });
const rangeSchema = boundsSchema.refine(isOrdered, 'Expected min to be less than max');
const acceptableRangeSchema = boundsSchema
  .extend({ margin: z.number().min(0) })
  .refine(isOrdered, 'Expected min to be less than max');

const optionsSchema = z
  .array(z.strictObject({ value: labelSchema, label: labelSchema }))
  .min(2)
  .max(MAX_OPTION_COUNT)
  .refine((options) => areDistinct(options.map(({ value }) => value)), 'Expected distinct option values');

const baseFieldSchema = z.strictObject({
  // Field values are held in plain objects, where an inherited name such as `constructor` is never absent.
  key: fieldKeySchema.refine((key) => !(key in Object.prototype), 'This key is reserved'),
  label: labelSchema,
  required: z.boolean().default(false),
});

const fieldInputSchema = z.discriminatedUnion('inputType', [
  baseFieldSchema.extend({
    inputType: z.literal('text'),
    placeholder: labelSchema.optional(),
    multiline: z.boolean().optional(),
  }),
  baseFieldSchema.extend({
    inputType: z.literal('number'),
    unit: labelSchema.optional(),
    range: rangeSchema.optional(),
  }),
  baseFieldSchema.extend({ inputType: z.literal('choice'), options: optionsSchema }),
  baseFieldSchema.extend({ inputType: z.literal('yes_no') }),
  baseFieldSchema.extend({
    inputType: z.literal('optical_power'),
    unit: labelSchema,
    range: rangeSchema,
    acceptableRange: acceptableRangeSchema,
  }),
]);

export const templateFieldsInputSchema = z
  .array(fieldInputSchema)
  .max(MAX_FIELD_COUNT)
  .refine((fields) => areDistinct(fields.map(({ key }) => key)), 'Expected distinct field keys');
