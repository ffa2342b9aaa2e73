import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { searchDevices, type DeviceSearchResult } from '@/services/devices/deviceQueries';
import { keepRelatedResult } from '@/utils/keepRelatedResult';

/** Searches as the user types. Each query has its own key, so a late response never replaces a newer one. */
export function useDeviceSearch(
  typedQuery: string,
  isStockOnly: boolean,
): UseQueryResult<DeviceSearchResult> {
  const account = useAccount();
  const isOffline = useIsOffline();
  const query = useDebouncedValue(typedQuery);

  return useQuery({
    queryKey: ['remote', 'deviceSearch', query, isStockOnly, isOffline],
    queryFn: ({ signal }) => searchDevices(account, { query, isStockOnly, signal }),
    enabled: query !== '',
    placeholderData: (previousResult) => keepRelatedResult(previousResult, query),
    gcTime: 0,
  });
}
