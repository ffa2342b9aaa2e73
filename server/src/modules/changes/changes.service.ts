import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../http/pagination.js';
import type { ProviderScope } from '../../http/provider-route.js';
import { getAttachment } from '../attachments/attachments.repository.js';
import { findText } from '../texts/texts.repository.js';
import { assignFeedIndexes, findAccountNo, listChanges, type SequencedChange } from './changes.repository.js';
import type { Change, ChangePage, ChangeQuery } from './changes.schemas.js';

async function loadChange({ database, tenant }: ProviderScope, change: SequencedChange): Promise<Change> {
  const { type, recordId } = change;
  const isText = type === 'text_created' || type === 'text_status_changed';
  const task = change.task ?? undefined;
  const ticket = change.ticket ?? undefined;
  const text = isText ? await findText(database, tenant.id, recordId) : undefined;
  const attachment =
    type === 'attachment_uploaded'
      ? await getAttachment(database, { tenantId: tenant.id, id: recordId })
      : undefined;

  const accountNo =
    (task ?? ticket)?.subscriber.accountNo ??
    (text && (await findAccountNo(database, tenant.id, text.subscriberId)));
  if (accountNo === undefined) throw new Error(`Change ${change.id} refers to no task, ticket or text.`);
  return { ...change, accountNo, task, ticket, text, attachment };
}

export async function getChangePage(
  scope: ProviderScope,
  { cursor, limit }: ChangeQuery,
): Promise<ChangePage> {
  const { database, tenant } = scope;
  const afterFeedIndex = decodeCursor(z.int(), cursor) ?? 0;
  await assignFeedIndexes(database, tenant.id, limit + 1);
  const rows = await listChanges(database, tenant.id, afterFeedIndex, limit + 1);

  const pageRows = rows.slice(0, limit);
  const items: Change[] = [];
  for (const row of pageRows) items.push(await loadChange(scope, row));
  return {
    items,
    cursor: encodeCursor(pageRows.at(-1)?.feedIndex ?? afterFeedIndex),
    hasMore: rows.length > limit,
  };
}
