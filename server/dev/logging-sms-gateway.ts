import type { ServerContext } from '../src/context.js';
import type { SmsGateway } from '../src/integrations/sms/sms-gateway.js';
import { applyDeliveryReport } from '../src/modules/texts/text-delivery.service.js';

/** Writes each SMS to the log instead of sending it, and reports every segment as sent. */
export function createLoggingSmsGateway({ database, logger }: ServerContext): SmsGateway {
  return {
    async submitSms({ senderNumber, recipientNumber, segments, reportToken }) {
      logger.info({ senderNumber, recipientNumber, segments }, 'SMS was logged and not sent');
      for (const segmentIndex of segments.keys()) {
        await applyDeliveryReport(database, { reportToken, segmentIndex, outcome: 'sent' });
      }
      return { outcome: 'accepted' };
    },
  };
}
