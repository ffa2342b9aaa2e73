import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const fieldKeySchema = z
  .string()
  .regex(/^[a-z][A-Za-z0-9]{0,63}$/, 'Expected a camelCase key such as gateCode');

export const templateFieldSchema = z
  .object({
    key: fieldKeySchema,
    label: z.string(),
    inputType: z.enum(['text', 'number', 'choice', 'yes_no', 'optical_power']),
    required: z.boolean(),
    placeholder: z.string().optional(),
    multiline: z.boolean().optional(),
    unit: z.string().optional(),
    range: z
      .object({ min: z.number(), max: z.number() })
      .optional()
      .describe('A number outside it is refused.'),
    acceptableRange: z
      .object({ min: z.number(), max: z.number(), margin: z.number() })
      .optional()
      .describe('A number outside it is accepted with a warning; one within `margin` of `min` is marginal.'),
    options: z.array(z.object({ value: z.string(), label: z.string() })).optional(),
  })
  .meta({
    id: 'TemplateField',
    description: 'Values are strings: a decimal such as `-19.4`, an option value, `yes` or `no`, or text.',
  });
export type TemplateField = z.infer<typeof templateFieldSchema>;

export const taskTemplateSchema = z
  .object({ id: idSchema, fields: z.array(templateFieldSchema), acceptsDevices: z.boolean() })
  .meta({ id: 'TaskTemplate' });
