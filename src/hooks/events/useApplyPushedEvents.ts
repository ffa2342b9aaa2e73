import { useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/hooks/useServices';
import type { NetworkEvent } from '@/types/events';
import { applyPushedEvents, type FeedPage } from '@/utils/events/eventFeed';

/** A burst of messages changes the feed once per interval. */
const BATCH_INTERVAL_MS = 100;

/** Writes each pushed event into the loaded pages of the feed at `queryKey`, without a request. */
export function useApplyPushedEvents(queryKey: QueryKey, filter: { groupIds: string[]; now: string }): void {
  const { pushService } = useServices();
  const queryClient = useQueryClient();

  const isFetching = useEffectEvent(() => queryClient.isFetching({ queryKey }) > 0);
  const applyEvents = useEffectEvent((events: NetworkEvent[]) => {
    const query = queryClient.getQueryCache().find({ queryKey });
    // A disabled query fetches when it becomes enabled.
    if (!query?.isActive()) return;
    // After a failed fetch, the pages may lack more than these events.
    if (query.state.status !== 'success') return void queryClient.refetchQueries({ queryKey });
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      queryKey,
      (data) => data && { ...data, pages: applyPushedEvents(data.pages, events, filter) },
    );
  });

  useEffect(() => {
    const pendingEvents = new Map<string, NetworkEvent>();
    let timer: ReturnType<typeof setInterval> | undefined;

    function resetBatch(): void {
      pendingEvents.clear();
      clearInterval(timer);
      timer = undefined;
    }

    function applyBatch(): void {
      // A running fetch may have read before the change, and its result would overwrite the batch.
      if (isFetching()) return;
      applyEvents([...pendingEvents.values()]);
      resetBatch();
    }

    const unsubscribeFromMessages = pushService.onMessage((message) => {
      if (message.type !== 'event') return;
      pendingEvents.set(message.event.id, message.event);
      timer ??= setInterval(applyBatch, BATCH_INTERVAL_MS);
    });
    // The fetch that follows each connection is newer than the messages of an earlier one.
    const unsubscribeFromConnection = pushService.isConnected.subscribe((isConnected) => {
      if (isConnected) resetBatch();
    });
    return () => {
      unsubscribeFromMessages();
      unsubscribeFromConnection();
      resetBatch();
    };
  }, [pushService]);
}
