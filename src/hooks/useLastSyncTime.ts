import type { LocalDatabase } from '@/database/LocalDatabase';
import { findSyncState } from '@/database/syncStateQueries';
import { useAccount } from './useAccount';
import { buildLocalQuery, useBuiltLocalQuery, type LocalQuery } from './useLocalQuery';

export function buildLastSyncTimeQuery(database: LocalDatabase): LocalQuery<string | null> {
  return buildLocalQuery(database, 'records', ['lastSyncedAt'], (sql) => findSyncState(sql, 'lastSyncedAt'));
}

/** Returns the time of the last sync: null if there has been none, undefined while it is being read. */
export function useLastSyncTime(): string | null | undefined {
  return useBuiltLocalQuery(buildLastSyncTimeQuery(useAccount().database)).data;
}
