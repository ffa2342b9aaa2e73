import { findSyncState } from '@/database/syncStateQueries';
import { useLocalQuery } from './useLocalQuery';

/** Returns the time of the last sync: null if there has been none, undefined while it is being read. */
export function useLastSyncTime(): string | null | undefined {
  return useLocalQuery('records', ['lastSyncedAt'], (sql) => findSyncState(sql, 'lastSyncedAt')).data;
}
