import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { isUnreachableError } from '@/services/api/errors';
import type { TicketFilter } from '@/types/tickets';
import { mergeTicketEntries, type TicketEntry } from '@/utils/tickets/mergeTicketEntries';
import { compareNewestFirst, matchesFilter } from '@/utils/tickets/ticketRules';
import { useRemoteTickets } from './useRemoteTickets';
import { useTicketViews } from './useTicketViews';

/** In every state but `ready`, the entries are only those that are stored. */
export type TicketListState = 'ready' | 'loading' | 'offline' | 'failed';

export interface TicketListResult {
  state: TicketListState;
  entries: TicketEntry[];
  nextPageState: 'idle' | 'loading' | 'failed';
  isRefreshing: boolean;
  refresh(): void;
  loadNextPage(): void;
}

export function useTicketList(filter: TicketFilter): TicketListResult {
  const account = useAccount();
  const isOffline = useIsOffline();
  const storedQuery = useTicketViews();
  const { query, sentRecordIds } = useRemoteTickets(filter);
  const { refreshing, onRefresh } = usePullToRefresh(() =>
    Promise.all([account.refreshRecords(), query.refetch()]),
  );

  function getState(): TicketListState {
    if (isOffline) return storedQuery.isPending ? 'loading' : 'offline';
    if (query.isError && !query.isFetchNextPageError)
      return isUnreachableError(query.error) ? 'offline' : 'failed';
    return query.data ? 'ready' : 'loading';
  }

  function getNextPageState(): TicketListResult['nextPageState'] {
    if (query.isFetchingNextPage) return 'loading';
    return query.isFetchNextPageError ? 'failed' : 'idle';
  }

  const state = getState();
  const storedViews = storedQuery.data ?? [];
  const remoteTickets = query.data?.pages.flatMap((page) => page.items) ?? [];
  const candidates =
    state === 'ready' ? mergeTicketEntries(remoteTickets, storedViews, sentRecordIds) : storedViews;

  return {
    state,
    entries: candidates
      .filter(({ record }) => matchesFilter(record, filter))
      .sort((left, right) => compareNewestFirst(left.record, right.record)),
    nextPageState: state === 'ready' ? getNextPageState() : 'idle',
    isRefreshing: refreshing,
    refresh: onRefresh,
    loadNextPage() {
      if (state === 'ready' && query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
