import { z } from 'zod';

const ENCRYPTION_KEY_BYTES = 32;

export const encryptionKeySchema = z
  .base64('Expected the output of "openssl rand -base64 32"')
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === ENCRYPTION_KEY_BYTES, `Expected ${ENCRYPTION_KEY_BYTES} bytes in base64`);

export const oidcSettingsShape = {
  /** The address of this server's `/auth/sso/callback` route, as a phone's browser reaches it. */
  SSO_CALLBACK_URL: z
    .url({ protocol: /^https$/ })
    .endsWith('/auth/sso/callback')
    .optional(),
  /** Encrypts the tenants' client secrets. */
  SSO_ENCRYPTION_KEY: encryptionKeySchema.optional(),
};
