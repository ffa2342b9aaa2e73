import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { subscribers, tenants, textMessages } from '../../database/schema/index.js';
import { insertChange } from '../changes/changes.repository.js';
import type { TextFailureReason } from './texts.schemas.js';

type TextRow = typeof textMessages.$inferSelect;

export interface TextKey {
  tenantId: string;
  id: string;
}

interface QueuedText extends Pick<TextRow, 'body' | 'recipientNumber' | 'createdAt'> {
  isClaimed: boolean;
  isSubscriberCancelled: boolean;
  senderNumber: string | null;
}

function matchText({ tenantId, id }: TextKey) {
  return and(eq(textMessages.tenantId, tenantId), eq(textMessages.id, id));
}

function matchQueuedText(key: TextKey) {
  return and(matchText(key), eq(textMessages.status, 'queued'));
}

export async function findQueuedText(database: Executor, key: TextKey): Promise<QueuedText | undefined> {
  const [text] = await database
    .select({
      body: textMessages.body,
      recipientNumber: textMessages.recipientNumber,
      createdAt: textMessages.createdAt,
      isClaimed: sql<boolean>`${textMessages.reportTokenHash} is not null`,
      isSubscriberCancelled: sql<boolean>`${subscribers.status} = 'cancelled'`,
      senderNumber: tenants.messagingSenderNumber,
    })
    .from(textMessages)
    .innerJoin(tenants, eq(tenants.id, textMessages.tenantId))
    .innerJoin(
      subscribers,
      and(eq(subscribers.tenantId, textMessages.tenantId), eq(subscribers.id, textMessages.subscriberId)),
    )
    .where(matchQueuedText(key));
  return text;
}

/** Returns false if the text is no longer queued or another attempt has claimed it. */
export async function claimText(
  database: Executor,
  key: TextKey,
  claim: { reportTokenHash: string; unconfirmedSegments: number[] },
): Promise<boolean> {
  const { rowCount } = await database
    .update(textMessages)
    .set(claim)
    .where(and(matchQueuedText(key), isNull(textMessages.reportTokenHash)));
  return rowCount === 1;
}

export async function releaseText(database: Executor, key: TextKey): Promise<void> {
  await database
    .update(textMessages)
    .set({ reportTokenHash: null, unconfirmedSegments: null })
    .where(matchQueuedText(key));
}

async function updateStatus(
  database: Executor,
  condition: SQL | undefined,
  failureReason: TextFailureReason | null,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [text] = await transaction
      .update(textMessages)
      .set({ status: failureReason ? 'failed' : 'sent', failureReason })
      .where(condition)
      .returning({
        tenantId: textMessages.tenantId,
        recordId: textMessages.id,
        userId: textMessages.senderId,
      });
    const occurredAt = new Date().toISOString();
    if (text) await insertChange(transaction, { ...text, type: 'text_status_changed', occurredAt });
  });
}

/** Changes nothing if a delivery report has already decided the status. */
export function failQueuedText(
  database: Executor,
  key: TextKey,
  failureReason: TextFailureReason,
): Promise<void> {
  return updateStatus(database, matchQueuedText(key), failureReason);
}

export function failText(database: Executor, key: TextKey, failureReason: TextFailureReason): Promise<void> {
  return updateStatus(database, matchText(key), failureReason);
}

export function markTextSent(database: Executor, key: TextKey): Promise<void> {
  return updateStatus(database, and(matchText(key), ne(textMessages.status, 'sent')), null);
}

export async function lockTextByReportToken(
  database: Executor,
  reportTokenHash: string,
): Promise<TextRow | undefined> {
  const [text] = await database
    .select()
    .from(textMessages)
    .where(eq(textMessages.reportTokenHash, reportTokenHash))
    .for('update');
  return text;
}

export async function saveUnconfirmedSegments(
  database: Executor,
  key: TextKey,
  unconfirmedSegments: number[],
): Promise<void> {
  await database.update(textMessages).set({ unconfirmedSegments }).where(matchText(key));
}
