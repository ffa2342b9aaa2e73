import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { searchDevices, type DeviceSearchResult } from '@/services/devices/deviceQueries';

const DEBOUNCE_MS = 150;

/** Searches as the user types. Each query has its own key, so a late response never replaces a newer one. */
export function useDeviceSearch(
  typedQuery: string,
  isStockOnly: boolean,
): UseQueryResult<DeviceSearchResult> {
  const account = useAccount();
  const isOffline = useIsOffline();
  const [query, setQuery] = useState(typedQuery);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  return useQuery({
    queryKey: ['remote', 'deviceSearch', query, isStockOnly, isOffline],
    queryFn: ({ signal }) => searchDevices(account, { query, isStockOnly, signal }),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    gcTime: 0,
  });
}
