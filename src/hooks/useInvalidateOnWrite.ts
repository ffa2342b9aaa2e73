import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ChangeTopic } from '@/database/LocalDatabase';
import { useAccount } from './useAccount';

/** Fetches the queries under `queryKey`, which must be a constant, again after each write to `topic`. */
export function useInvalidateOnWrite(topic: ChangeTopic, queryKey: QueryKey): void {
  const { database } = useAccount();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      database.changes.subscribe((changedTopic) => {
        if (changedTopic === topic) void queryClient.invalidateQueries({ queryKey });
      }),
    [database, queryClient, topic, queryKey],
  );
}
