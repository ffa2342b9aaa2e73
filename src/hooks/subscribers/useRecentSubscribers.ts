import { useEffect, useEffectEvent } from 'react';
import { listRecords } from '@/database/recordQueries';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { StorageItem } from '@/services/session/accountStorage';
import type { SubscriberSummary } from '@/types/subscribers';

const RECENT_IDS_ITEM: StorageItem = { area: 'cache', name: 'recentSubscriberIds' };
const MAX_RECENT_COUNT = 10;

/** Lists the accounts that the user opened, latest first, as they are stored now. Undefined while being read. */
export function useRecentSubscribers(): SubscriberSummary[] | undefined {
  const [recentIds] = useStoredValue<string[]>(RECENT_IDS_ITEM);
  const { data: accounts, isError } = useLocalQuery('records', ['accounts'], (sql) =>
    listRecords(sql, 'subscriber'),
  );
  if (recentIds === null || isError) return [];
  return accounts && recentIds?.flatMap((recentId) => accounts.filter(({ id }) => id === recentId));
}

/** Moves the account to the start of the recent ones. */
export function useRememberSubscriber(subscriberId: string): void {
  const [recentIds, setRecentIds] = useStoredValue<string[]>(RECENT_IDS_ITEM);
  const isRead = recentIds !== undefined;
  const rememberId = useEffectEvent((id: string) =>
    setRecentIds([...new Set([id, ...(recentIds ?? [])])].slice(0, MAX_RECENT_COUNT)),
  );
  useEffect(() => {
    if (isRead) rememberId(subscriberId);
  }, [isRead, subscriberId]);
}
