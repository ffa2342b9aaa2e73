import type { ServerContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { ProblemError } from '../../http/problems.js';
import type { SmsSubmission } from '../../integrations/sms/sms-gateway.js';
import { splitIntoSegments } from '../../integrations/sms/sms-segments.js';
import type { JobAttempt } from '../../jobs/job.js';
import { generateToken, hashToken } from '../accounts/credentials.js';
import {
  claimText,
  failQueuedText,
  failText,
  findQueuedText,
  lockTextByReportToken,
  markTextSent,
  releaseText,
  saveUnconfirmedSegments,
  type TextKey,
} from './text-delivery.repository.js';
import type { TextFailureReason } from './texts.schemas.js';

interface DeliveryReport {
  reportToken: string;
  segmentIndex: number;
  outcome: 'sent' | 'rejected' | 'undelivered' | undefined;
}

export const TEXT_VALIDITY_MINUTES = 15;

const FAILURE_REASON_BY_OUTCOME = {
  unavailable: 'gateway_unavailable',
  rejected: 'rejected',
  ambiguous: 'unconfirmed',
} satisfies Partial<Record<SmsSubmission['outcome'], TextFailureReason>>;

/** Returns the time after which a text that the user confirmed at `createdAt` is not sent. */
export function getExpiryTime(createdAt: string): Date {
  return new Date(Date.parse(createdAt) + TEXT_VALIDITY_MINUTES * 60_000);
}

/**
 * Submits a queued text to the gateway at most once. The claim commits before the gateway is called, so an
 * attempt that follows a crash finds it and sends nothing. Throws to request another attempt.
 */
export async function submitText(
  key: TextKey,
  { database, logger, smsGateway }: ServerContext,
  attempt: JobAttempt,
): Promise<void> {
  const text = await findQueuedText(database, key);
  if (!text || text.isClaimed) return;

  const expiresAt = getExpiryTime(text.createdAt);
  if (!smsGateway) return failQueuedText(database, key, 'gateway_not_configured');
  if (text.isSubscriberCancelled) return failQueuedText(database, key, 'subscriber_cancelled');
  if (expiresAt < new Date()) return failQueuedText(database, key, 'expired');

  const { senderNumber, recipientNumber } = text;
  const reportToken = generateToken();
  const sms = { ...splitIntoSegments(text.body), senderNumber, recipientNumber, expiresAt, reportToken };
  const claim = { reportTokenHash: hashToken(reportToken), unconfirmedSegments: [...sms.segments.keys()] };
  if (!(await claimText(database, key, claim))) return;

  const { outcome, detail } = await smsGateway.submitSms(sms);
  if (outcome === 'accepted') return;
  if (outcome === 'unavailable' && !attempt.isLast) {
    await releaseText(database, key);
    throw new Error(`The SMS gateway is unavailable for text ${key.id}: ${detail}`);
  }
  logger.error({ textId: key.id, outcome, detail }, 'SMS submission failed');
  await failQueuedText(database, key, FAILURE_REASON_BY_OUTCOME[outcome]);
}

/** Fails a text that is still queued when no report can be expected any more. */
export async function failOverdueText(key: TextKey, { database }: ServerContext): Promise<void> {
  const text = await findQueuedText(database, key);
  if (text) await failQueuedText(database, key, text.isClaimed ? 'unconfirmed' : 'expired');
}

/**
 * A text is sent when all of its segments are, and failed when one is. Reports repeat and arrive in any order,
 * so a reported failure is final, while `unconfirmed` only records that no report had arrived.
 */
export function applyDeliveryReport(
  database: Executor,
  { reportToken, segmentIndex, outcome }: DeliveryReport,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const text = await lockTextByReportToken(transaction, hashToken(reportToken));
    if (!text) throw new ProblemError('unauthenticated', 'The token parameter matches no text.');
    const isFinal = text.status === 'failed' && text.failureReason !== 'unconfirmed';
    if (isFinal || outcome === undefined) return;
    if (outcome !== 'sent') return failText(transaction, text, outcome);

    const unconfirmedSegments = (text.unconfirmedSegments ?? []).filter((index) => index !== segmentIndex);
    await saveUnconfirmedSegments(transaction, text, unconfirmedSegments);
    if (unconfirmedSegments.length === 0) await markTextSent(transaction, text);
  });
}
