import type { Settings } from '../../settings.js';
import { createKannelGateway } from './kannel-gateway.js';
import type { SegmentedText } from './sms-segments.js';

export interface OutgoingSms extends SegmentedText {
  /** Null for the gateway's default. */
  senderNumber: string | null;
  recipientNumber: string;
  /** The gateway must not send the SMS after this time. */
  expiresAt: Date;
  /** Authenticates the delivery reports of this SMS. Never logged. */
  reportToken: string;
}

export interface SmsSubmission {
  /**
   * - `accepted`: the gateway holds every segment, and delivery reports will follow.
   * - `unavailable`: the gateway received nothing, so another attempt is safe.
   * - `rejected`: the gateway refused the SMS.
   * - `ambiguous`: the gateway may hold some or all of it, so another attempt could send it twice.
   */
  outcome: 'accepted' | 'unavailable' | 'rejected' | 'ambiguous';
  /** For the operator's log. Holds no credential, number or text. */
  detail?: string;
}

export interface SmsGateway {
  submitSms(sms: OutgoingSms): Promise<SmsSubmission>;
}

export function createSmsGateway(settings: Settings): SmsGateway | undefined {
  const {
    SMS_GATEWAY_URL: url,
    SMS_GATEWAY_USERNAME: username,
    SMS_GATEWAY_PASSWORD: password,
    SMS_REPORT_URL: reportUrl,
  } = settings;
  if (url === undefined) return undefined;
  if (!username || !password || !reportUrl) {
    throw new Error(
      'SMS_GATEWAY_URL requires SMS_GATEWAY_USERNAME, SMS_GATEWAY_PASSWORD and SMS_REPORT_URL.',
    );
  }
  return createKannelGateway({ url, username, password, reportUrl });
}
