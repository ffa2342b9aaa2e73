import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import {
  bindParameter,
  matchRecordKey,
  RECORD_ID,
  ROW_LIMIT,
  TENANT_ID,
} from '../../database/prepared-query.js';
import { subscribers, textMessages } from '../../database/schema/index.js';
import { TEXT_PROJECTION } from './texts.projections.js';
import type { TextMessage } from './texts.schemas.js';

type SequencedText = TextMessage & { sequenceNumber: number };
export type Recipient = Pick<typeof subscribers.$inferSelect, 'id' | 'phone' | 'status'>;

const queryText = defineJsonQuery(
  'find_text',
  TEXT_PROJECTION,
  sql`${textMessages} where ${matchRecordKey(textMessages)}`,
);

const queryTexts = defineJsonQuery(
  'list_texts',
  TEXT_PROJECTION,
  sql`${textMessages} where tenant_id = ${TENANT_ID} and subscriber_id = ${RECORD_ID}
    and sequence_number < ${bindParameter('beforeSequenceNumber', 'bigint')}
    order by sequence_number desc limit ${ROW_LIMIT}`,
);

export async function findText(
  database: Executor,
  tenantId: string,
  id: string,
): Promise<TextMessage | undefined> {
  const [text] = await queryText(database, { tenantId, id });
  return text;
}

/** Lists the texts of one subscriber, newest first. */
export function listTexts(
  database: Executor,
  tenantId: string,
  subscriberId: string,
  { beforeSequenceNumber = Number.MAX_SAFE_INTEGER, limit }: { beforeSequenceNumber?: number; limit: number },
): Promise<SequencedText[]> {
  return queryTexts(database, { tenantId, id: subscriberId, beforeSequenceNumber, limit });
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
