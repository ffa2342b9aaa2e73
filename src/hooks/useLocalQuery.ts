import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { ChangeTopic, LocalDatabase, Sql } from '@/database/LocalDatabase';
import { useAccount } from './useAccount';

export interface LocalQuery<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
  /** False for a long list of cached rows: comparing it by index is slow once a row is added or removed. */
  structuralSharing?: boolean;
}

export function buildLocalQuery<Data>(
  database: LocalDatabase,
  topic: ChangeTopic,
  key: QueryKey,
  query: (sql: Sql) => Promise<Data>,
): LocalQuery<Data> {
  return { queryKey: ['local', topic, ...key], queryFn: () => database.read(query) };
}

export function useBuiltLocalQuery<Data>(
  localQuery: LocalQuery<Data>,
  { readsWhileCovered = false } = {},
): UseQueryResult<Data> {
  const isActive = useIsFocused() || readsWhileCovered;
  return useQuery({
    ...localQuery,
    staleTime: Infinity,
    gcTime: 0,
    enabled: isActive,
    notifyOnChangeProps: isActive ? undefined : [],
  });
}

/**
 * Reads from SQLite, and again after each write to `topic`. `key` must hold every input of `query`.
 * A covered screen neither reads nor renders until it shows again, so that it cannot delay a tap on another,
 * unless `readsWhileCovered` is set.
 * A query that reads from the server uses `useQuery` with a key that starts with `'remote'`.
 */
export function useLocalQuery<Data>(
  topic: ChangeTopic,
  key: QueryKey,
  query: (sql: Sql) => Promise<Data>,
  options?: { readsWhileCovered: boolean },
): UseQueryResult<Data> {
  return useBuiltLocalQuery(buildLocalQuery(useAccount().database, topic, key, query), options);
}
