import type { ServerContext } from '../src/context.js';
import type { SmsGateway } from '../src/integrations/sms/sms-gateway.js';

export function createLoggingSmsGateway(context: ServerContext): SmsGateway {
  return { context };
}
