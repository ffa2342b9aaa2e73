import { randomInt } from 'node:crypto';
import { z } from 'zod';
import type { OutgoingSms, SmsGateway, SmsSubmission } from './sms-gateway.js';

interface KannelSettings {
  url: string;
  username: string;
  password: string;
  reportUrl: string;
}

const REQUEST_TIMEOUT_MS = 20_000;

/** The bits of Kannel's `dlr-mask` and of the status in its reports. */
const REPORT_BITS = { delivered: 1, undelivered: 2, accepted: 8, rejected: 16 };
const REPORT_MASK = Object.values(REPORT_BITS).reduce((mask, bit) => mask | bit);

/** The causes of a `fetch` error that precede the first byte of the request. */
const connectionErrorSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

/** Returns undefined for an intermediate status, such as "buffered at the SMSC". */
export function parseReportStatus(status: number): 'sent' | 'rejected' | 'undelivered' | undefined {
  if (status & REPORT_BITS.rejected) return 'rejected';
  if (status & REPORT_BITS.undelivered) return 'undelivered';
  return status & (REPORT_BITS.accepted | REPORT_BITS.delivered) ? 'sent' : undefined;
}

/** Builds the percent-encoded user data header that joins the segments (3GPP TS 23.040, 9.2.3.24.1). */
function buildConcatenationHeader(reference: number, segmentCount: number, segmentIndex: number): string {
  return Buffer.from([5, 0, 3, reference, segmentCount, segmentIndex + 1])
    .toString('hex')
    .replaceAll(/../g, '%$&');
}

function buildSegmentRequest(
  { username, password, reportUrl }: KannelSettings,
  sms: OutgoingSms,
  reference: number,
  segmentIndex: number,
): RequestInit {
  const { encoding, segments, senderNumber, recipientNumber, expiresAt, reportToken } = sms;
  const validityMinutes = Math.max(1, Math.floor((expiresAt.getTime() - Date.now()) / 60_000));
  const headers = new Headers({
    // A request on a reused connection that the gateway has just closed would be ambiguous.
    Connection: 'close',
    'Content-Type': 'text/plain; charset=UTF-8',
    'X-Kannel-Username': username,
    'X-Kannel-Password': password,
    'X-Kannel-To': recipientNumber,
    'X-Kannel-Coding': encoding === 'gsm7' ? '0' : '2',
    'X-Kannel-Validity': String(validityMinutes),
    'X-Kannel-DLR-Mask': String(REPORT_MASK),
    'X-Kannel-DLR-Url': `${reportUrl}?token=${reportToken}&segment=${segmentIndex}&status=%d`,
  });
  if (senderNumber) headers.set('X-Kannel-From', senderNumber);
  if (segments.length > 1) {
    headers.set('X-Kannel-UDH', buildConcatenationHeader(reference, segments.length, segmentIndex));
  }
  return { method: 'POST', headers, body: segments[segmentIndex], redirect: 'manual' };
}

function getResponseOutcome(status: number): SmsSubmission['outcome'] {
  if (status === 202) return 'accepted';
  // Kannel's answer while its queue is full.
  if (status === 503) return 'unavailable';
  return status >= 300 && status < 500 ? 'rejected' : 'ambiguous';
}

async function submitSegment(url: string, request: RequestInit): Promise<SmsSubmission> {
  try {
    const response = await fetch(url, { ...request, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    await response.body?.cancel();
    return { outcome: getResponseOutcome(response.status), detail: `HTTP ${response.status}` };
  } catch (error) {
    const code = connectionErrorSchema.safeParse(error).data?.cause.code;
    return code ? { outcome: 'unavailable', detail: code } : { outcome: 'ambiguous', detail: 'No response' };
  }
}

/** Submits each segment by itself, since Kannel's own splitting cuts surrogate pairs. */
export function createKannelGateway(settings: KannelSettings): SmsGateway {
  return {
    async submitSms(sms) {
      const reference = randomInt(256);
      for (const segmentIndex of sms.segments.keys()) {
        const request = buildSegmentRequest(settings, sms, reference, segmentIndex);
        const { outcome, detail } = await submitSegment(settings.url, request);
        if (outcome !== 'accepted') return { outcome: segmentIndex === 0 ? outcome : 'ambiguous', detail };
      }
      return { outcome: 'accepted' };
    },
  };
}
