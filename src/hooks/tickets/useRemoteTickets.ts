import { useFocusEffect } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import { storeRecentTickets } from '@/services/sync/ticketCache';
import type { Ticket, TicketFilter } from '@/types/tickets';

const QUERY_KEY = ['remote', 'tickets'];
const PAGE_SIZE = 30;
const STALE_TIME_MS = 15_000;

interface RemoteTickets {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Ticket[] }>>;
  /** The records whose changes were sent after the pages were fetched. */
  sentRecordIds: string[];
}

/** Fetches and stores the matching tickets a page at a time, and again on focus and after a ticket is sent. */
export function useRemoteTickets({ searchText, status }: TicketFilter): RemoteTickets {
  const { processor, synchronizer } = useAccount();
  const queryClient = useQueryClient();
  const [sentChanges, setSentChanges] = useState<{ recordId: string; sentTime: number }[]>([]);

  const query = useInfiniteQuery({
    queryKey: [...QUERY_KEY, status, searchText],
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { query: { q: searchText || undefined, status, cursor, limit: PAGE_SIZE } };
      return synchronizer.fetchAndStore(
        (client) => client.GET('/tickets', { params }),
        (sql, page) => storeRecentTickets(sql, page.items),
        signal,
      );
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
    enabled: !useIsOffline(),
  });

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: QUERY_KEY, stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );

  useEffect(
    () =>
      processor.events.subscribe(({ type, change }) => {
        if (
          type === 'unconfirmed' ||
          !isChangeOfKind(change, 'ticket_create', 'ticket_update', 'task_escalation')
        )
          return;
        setSentChanges((changes) => [...changes, { recordId: change.recordId, sentTime: Date.now() }]);
        void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      }),
    [processor, queryClient],
  );

  const sentRecordIds = sentChanges
    .filter(({ sentTime }) => sentTime >= query.dataUpdatedAt)
    .map(({ recordId }) => recordId);
  return { query, sentRecordIds };
}
