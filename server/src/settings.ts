import { existsSync } from 'node:fs';
import { z } from 'zod';
import { oidcSettingsShape } from './integrations/oidc/oidc-settings.js';
import { smsSettingsShape } from './integrations/sms/sms-settings.js';
import { storageSettingsShape } from './integrations/storage/storage-settings.js';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const existingFileSchema = z.string().refine(existsSync, 'Expected the path of an existing file');
const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: 'Expected addresses, subnets or "loopback", separated by commas',
  },
);

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'Expected postgres://user:password@host:5432/database',
    }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(10),
    /** The default is below the app's 30 s send timeout. 0 turns it off. */
    STATEMENT_TIMEOUT_MS: z.coerce.number().int().min(0).default(20_000),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    TLS_CERTIFICATE_FILE: existingFileSchema.optional(),
    TLS_KEY_FILE: existingFileSchema.optional(),
    /** The reverse proxies whose X-Forwarded-For gives the client address. */
    TRUSTED_PROXIES: z
      .string()
      .transform((value) => value.split(',').map((proxy) => proxy.trim()))
      .pipe(z.array(proxySchema))
      .default(['loopback']),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ...storageSettingsShape,
    ...smsSettingsShape,
    ...oidcSettingsShape,
  })
  .refine((settings) => !settings.TLS_CERTIFICATE_FILE === !settings.TLS_KEY_FILE, {
    error: 'Expected both TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or neither',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
