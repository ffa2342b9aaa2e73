import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const smsSettingsShape = {
  /** Kannel's sendsms address. Without it the server has no gateway. */
  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  SMS_GATEWAY_USERNAME: z.string().min(1).optional(),
  SMS_GATEWAY_PASSWORD: z.string().min(1).optional(),
  /** The address of this server's `/text-reports` route, as the gateway reaches it. */
  SMS_REPORT_URL: httpUrlSchema.optional(),
};
