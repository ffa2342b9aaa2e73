import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { searchDevices, type DeviceSearchResult } from '@/services/devices/deviceQueries';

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
    placeholderData: query === '' ? undefined : keepPreviousData,
    gcTime: 0,
  });
}
