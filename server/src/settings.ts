import { z } from 'zod';
import { oidcSettingsShape } from './integrations/oidc/oidc-settings.js';
import { smsSettingsShape } from './integrations/sms/sms-settings.js';
import { storageSettingsShape } from './integrations/storage/storage-settings.js';

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The reverse proxies whose X-Forwarded-For gives the client address: comma-separated addresses or subnets. */
  TRUSTED_PROXIES: z.string().min(1).default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...storageSettingsShape,
  ...smsSettingsShape,
  ...oidcSettingsShape,
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
