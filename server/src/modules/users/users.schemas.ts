import { z } from 'zod';
import { userRole } from '../../database/schema/index.js';
import { buildTextSchema } from '../../http/schemas.js';

const MIN_PASSWORD_LENGTH = 8;

export const newUserSchema = z.object({
  email: buildTextSchema(254).trim().toLowerCase().regex(z.regexes.unicodeEmail, 'Expected an email address'),
  name: buildTextSchema(200).trim().min(1),
  role: z.enum(userRole.enumValues),
  password: buildTextSchema(1024).min(
    MIN_PASSWORD_LENGTH,
    `Expected at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
  groups: z.array(buildTextSchema(200).trim().min(1)).optional(),
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangesSchema = newUserSchema
  .omit({ email: true })
  .extend({ isActive: z.boolean() })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const userRecordSchema = z.strictObject({
  email: newUserSchema.shape.email,
  ...userChangesSchema.shape,
});
export type UserRecord = z.infer<typeof userRecordSchema>;
