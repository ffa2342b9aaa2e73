import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { subscribers, textMessages, users } from '../../database/schema/index.js';
import type { TextMessage } from './texts.schemas.js';

export type SequencedText = TextMessage & { sequenceNumber: number };
export type Recipient = Pick<typeof subscribers.$inferSelect, 'id' | 'phone' | 'status'>;

const RECENT_TEXT_COUNT = 20;

function selectTexts(database: Executor) {
  return database
    .select({
      id: textMessages.id,
      sequenceNumber: textMessages.sequenceNumber,
      subscriberId: textMessages.subscriberId,
      senderId: textMessages.senderId,
      senderName: users.name,
      body: textMessages.body,
      channel: textMessages.channel,
      status: textMessages.status,
      failureReason: textMessages.failureReason,
      createdAt: textMessages.createdAt,
    })
    .from(textMessages)
    .innerJoin(users, and(eq(users.tenantId, textMessages.tenantId), eq(users.id, textMessages.senderId)));
}

export async function findText(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<TextMessage | undefined> {
  const [text] = await selectTexts(database).where(
    and(eq(textMessages.tenantId, tenantId), eq(textMessages.id, id)),
  );
  return text;
}

/** Lists the texts of one subscriber, newest first. */
export function listTexts(
  database: Executor,
  tenantId: string,
  subscriberId: string,
  { beforeSequenceNumber, limit }: { beforeSequenceNumber: number | undefined; limit: number },
): Promise<SequencedText[]> {
  return selectTexts(database)
    .where(
      and(
        eq(textMessages.tenantId, tenantId),
        eq(textMessages.subscriberId, subscriberId),
        beforeSequenceNumber === undefined
          ? undefined
          : lt(textMessages.sequenceNumber, beforeSequenceNumber),
      ),
    )
    .orderBy(desc(textMessages.sequenceNumber))
    .limit(limit);
}

/** Lists the latest `RECENT_TEXT_COUNT` texts of each subscriber, newest first. */
export async function listRecentTexts(
  database: Executor,
  tenantId: string,
  subscriberIds: string[],
): Promise<TextMessage[]> {
  const recentTexts = selectTexts(database)
    .where(and(eq(textMessages.tenantId, tenantId), eq(textMessages.subscriberId, subscribers.id)))
    .orderBy(desc(textMessages.sequenceNumber))
    .limit(RECENT_TEXT_COUNT)
    .as('recent_texts');
  const rows = await database
    .select()
    .from(
      database
        .select({ id: subscribers.id })
        .from(subscribers)
        .where(and(eq(subscribers.tenantId, tenantId), inArray(subscribers.id, subscriberIds)))
        .as('subscribers'),
    )
    .crossJoinLateral(recentTexts)
    .orderBy(desc(recentTexts.sequenceNumber));
  return rows.map((row) => row.recent_texts);
}

export async function findRecipient(
  database: Executor,
  tenantId: string,
  subscriberId: string,
): Promise<Recipient | undefined> {
  return database.query.subscribers.findFirst({
    columns: { id: true, phone: true, status: true },
    where: and(eq(subscribers.tenantId, tenantId), eq(subscribers.id, subscriberId)),
  });
}

/** Returns false if the tenant already has a text with this id. */
export async function insertText(
  database: Executor,
  text: typeof textMessages.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await database.insert(textMessages).values(text).onConflictDoNothing();
  return rowCount === 1;
}
