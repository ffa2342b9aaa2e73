import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import type { TenantOverview } from '@/types/tenant';

/** Fetches the overview, and again when the connection returns. It is held in memory only. */
export function useTenantOverview(): UseQueryResult<TenantOverview> {
  const { api } = useAccount();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: ['remote', 'tenantOverview'],
    queryFn: ({ signal }) => api.request((client) => client.GET('/tenant'), { signal }),
  });

  const { refetch } = query;
  useEffect(() => {
    if (!isOffline) void refetch({ cancelRefetch: false });
  }, [isOffline, refetch]);
  return query;
}
