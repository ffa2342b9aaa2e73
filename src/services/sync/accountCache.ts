import type { Sql } from '@/database/LocalDatabase';
import { replaceRecords, saveRecords } from '@/database/recordQueries';
import { findSyncState, saveSyncState } from '@/database/syncStateQueries';
import type { StoredAccount, Subscriber } from '@/types/subscribers';

/** How many accounts stay stored because the user opened them. */
const MAX_OPENED_ACCOUNT_COUNT = 50;

async function listOpenedAccountIds(sql: Sql): Promise<string[]> {
  return (await findSyncState(sql, 'openedAccountIds')) ?? [];
}

/** Stores an account that the user opened, without its financial fields. */
export async function storeOpenedAccount(sql: Sql, subscriber: Subscriber): Promise<void> {
  const account = { ...subscriber, balanceCents: undefined, lastPaymentAt: undefined };
  await saveRecords(sql, 'subscriber', [account]);
  const openedIds = new Set([account.id, ...(await listOpenedAccountIds(sql))]);
  await saveSyncState(sql, 'openedAccountIds', [...openedIds].slice(0, MAX_OPENED_ACCOUNT_COUNT));
}

/** Stores the accounts of the user's tasks. Others are evicted, unless open, recently opened or holding input. */
export async function storeTaskAccounts(
  sql: Sql,
  accounts: StoredAccount[],
  openRecordIds: string[],
): Promise<void> {
  const retainedIds = [...openRecordIds, ...(await listOpenedAccountIds(sql))];
  await replaceRecords(sql, 'subscriber', accounts, retainedIds);
}
