import { z } from 'zod';
import { userRole } from '../../database/schema/index.js';
import { buildTextSchema, idSchema, instantSchema } from '../../http/schemas.js';

export const userSchema = z
  .object({
    id: idSchema,
    tenantId: idSchema,
    name: z.string(),
    email: z.string(),
    role: z.enum(userRole.enumValues),
    groupIds: z.array(idSchema),
  })
  .meta({ id: 'User' });

const limitsSchema = z
  .object({
    noteLength: z.int(),
    fieldValueLength: z.int(),
    subjectLength: z.int(),
    searchLength: z.int(),
    devicesPerTask: z.int(),
    textLength: z.int(),
    photoBytes: z.int(),
    videoBytes: z.int(),
    videoSeconds: z.int(),
    documentBytes: z.int(),
  })
  .meta({ id: 'Limits' });

export const tenantSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    timezone: z.string(),
    currency: z.string(),
    phoneRegion: z.string(),
    messagingEnabled: z.boolean(),
    technicianFinancialAccessEnabled: z.boolean(),
    limits: limitsSchema,
  })
  .meta({ id: 'Tenant' });

export const profileSchema = z.object({ user: userSchema, tenant: tenantSchema }).meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const loginRequestSchema = z.strictObject({
  email: buildTextSchema(254).trim().toLowerCase().min(1),
  password: buildTextSchema(1024).min(1),
});

export const sessionSchema = z
  .object({
    token: z.string(),
    expiresAt: instantSchema,
    expiresInSeconds: z.int().describe('Lets a client with a wrong clock compute the expiry.'),
    ...profileSchema.shape,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
