import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useStoredValue } from '@/hooks/useStoredValue';
import { fetchEventPage } from '@/services/realtime/eventQueries';
import type { NetworkEvent } from '@/types/events';
import { filterFeedEvents, mergeCachedEvents, type FeedPage } from '@/utils/events/eventFeed';
import { useApplyPushedEvents } from './useApplyPushedEvents';
import { usePollInterval } from './usePollInterval';
import { useIsInBackground } from './useIsInBackground';
import { useIsPushConnected } from './usePushRegistration';

export const EVENTS_QUERY_KEY = ['remote', 'events'];

export interface EventFeed {
  /** Unless the state is `ready`, the events are the last known ones. */
  state: 'ready' | 'loading' | 'offline' | 'failed';
  events: NetworkEvent[];
  isLive: boolean;
  isRefreshing: boolean;
  hasOlderEvents: boolean;
  isLoadingOlderEvents: boolean;
  refresh(): void;
  loadOlderEvents(): void;
}

/** Lists the events of `groupIds`, or of all groups if it is empty. Nothing is fetched while it is undefined. */
export function useEventFeed(groupIds: string[] | undefined, now: string): EventFeed {
  const account = useAccount();
  const isOffline = useIsOffline();
  const isConnected = useIsPushConnected();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const [cachedEvents, storeEvents] = useStoredValue<NetworkEvent[]>({ area: 'cache', name: 'events' });

  const queryKey = [...EVENTS_QUERY_KEY, 'feed', groupIds];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }): Promise<FeedPage> => {
      const page = await fetchEventPage(account.api, { groupIds: groupIds ?? [], cursor: pageParam }, signal);
      return { ...page, cursorEvent: page.nextCursor ? page.items.at(-1) : undefined };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A query fetches each time that it becomes enabled.
    enabled: isFocused && !isInBackground && groupIds !== undefined && cachedEvents !== undefined,
    refetchInterval: usePollInterval(),
    // The pages of an earlier filter would be older than the stored events.
    gcTime: 0,
  });
  useApplyPushedEvents(queryKey, { groupIds: groupIds ?? [], now });
  const fetchedEvents = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  const cacheEvents = useEffectEvent((events: NetworkEvent[]) =>
    storeEvents(mergeCachedEvents(cachedEvents ?? [], events, groupIds ?? [])),
  );
  useEffect(() => {
    if (fetchedEvents) cacheEvents(fetchedEvents);
  }, [fetchedEvents]);

  function getState(): EventFeed['state'] {
    if (!groupIds || cachedEvents === undefined) return 'loading';
    if (isOffline) return 'offline';
    if (query.isError) return 'failed';
    return fetchedEvents ? 'ready' : 'loading';
  }

  const { refreshing, onRefresh } = usePullToRefresh(() =>
    Promise.all([query.refetch(), isOffline && account.refreshRecords()]),
  );

  const state = getState();
  return {
    state,
    events: fetchedEvents ?? (groupIds && cachedEvents ? filterFeedEvents(cachedEvents, groupIds, now) : []),
    isLive: isConnected && state === 'ready',
    isRefreshing: refreshing,
    hasOlderEvents: query.hasNextPage && !isOffline,
    isLoadingOlderEvents: query.isFetchingNextPage,
    refresh: onRefresh,
    loadOlderEvents: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
