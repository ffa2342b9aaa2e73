import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../http/pagination.js';
import type { ProviderScope } from '../../http/provider-route.js';
import { assignFeedIndexes, listChanges, type SequencedChange } from './changes.repository.js';
import type { Change, ChangePage, ChangeQuery } from './changes.schemas.js';

function buildChange({ task, ticket, textWithAccount, attachment, ...change }: SequencedChange): Change {
  const accountNo = (task ?? ticket)?.subscriber.accountNo ?? textWithAccount?.accountNo;
  if (accountNo === undefined) throw new Error(`Change ${change.id} refers to no task, ticket or text.`);
  return {
    ...change,
    accountNo,
    task: task ?? undefined,
    ticket: ticket ?? undefined,
    text: textWithAccount?.text,
    attachment: attachment ?? undefined,
  };
}

export async function getChangePage(
  { database, tenant }: ProviderScope,
  { cursor, limit }: ChangeQuery,
): Promise<ChangePage> {
  const afterFeedIndex = decodeCursor(z.int(), cursor) ?? 0;
  await assignFeedIndexes(database, tenant.id, limit + 1);
  const rows = await listChanges(database, tenant.id, afterFeedIndex, limit + 1);

  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map(buildChange),
    cursor: encodeCursor(pageRows.at(-1)?.feedIndex ?? afterFeedIndex),
    hasMore: rows.length > limit,
  };
}
