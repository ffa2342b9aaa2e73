import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { NetworkEvent } from '@/types/events';
import { coalesceRuns } from '@/utils/coalesceRuns';
import { EVENTS_QUERY_KEY } from './useEventFeed';
import { OUTAGES_QUERY_KEY } from './useOutages';

/** A burst of messages causes two fetches: one at its start, and one after that has finished. */
function createRefresher(queryClient: QueryClient, queryKey: QueryKey): () => Promise<void> {
  return coalesceRuns(async () => {
    // Invalidation alone lets a first fetch finish, although it may have read before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  });
}

/**
 * Fetches the tasks or outages that a message is about, and everything on each connection, which fills the gap
 * before it. The feed applies event messages itself.
 */
export function useRefreshOnPush(): void {
  const { pushService } = useServices();
  const account = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refreshEvents = createRefresher(queryClient, EVENTS_QUERY_KEY);
    const refreshOutages = createRefresher(queryClient, OUTAGES_QUERY_KEY);

    const unsubscribeFromMessages = pushService.onMessage((message) => {
      // After `sessionEnded`, the 401 of this refresh signs the user out.
      if (message.type !== 'event') return void account.refreshRecords();
      const outages = queryClient.getQueryData<NetworkEvent[]>(OUTAGES_QUERY_KEY);
      const { id, kind } = message.event;
      if (kind === 'outage' || outages?.some((outage) => outage.id === id)) void refreshOutages();
    });
    const unsubscribeFromConnection = pushService.isConnected.subscribe((isConnected) => {
      if (isConnected) void Promise.all([account.refreshRecords(), refreshEvents(), refreshOutages()]);
    });
    return () => {
      unsubscribeFromMessages();
      unsubscribeFromConnection();
    };
  }, [pushService, account, queryClient]);
}
