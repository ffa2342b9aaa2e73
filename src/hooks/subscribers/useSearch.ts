import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { searchSource, type SearchResult, type SearchSource } from '@/services/subscribers/subscriberQueries';
import { keepRelatedResult } from '@/utils/keepRelatedResult';

/** Searches as the user types. Each query has its own key, so a late response never replaces a newer one. */
export function useSearch<Item>(
  source: SearchSource<Item>,
  typedQuery: string,
): UseQueryResult<SearchResult<Item>> {
  const account = useAccount();
  const isOffline = useIsOffline();
  const query = useDebouncedValue(typedQuery);
  return useQuery({
    queryKey: ['remote', source.name, query, isOffline],
    queryFn: ({ signal }) => searchSource(account, source, { query, signal }),
    enabled: query !== '',
    placeholderData: (previousResult) => keepRelatedResult(previousResult, query),
    gcTime: 0,
  });
}
