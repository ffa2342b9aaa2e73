import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import type { TenantOverview } from '@/types/tenant';

/** Fetches the overview, which is held in memory only. */
export function useTenantOverview(): UseQueryResult<TenantOverview> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['remote', 'tenantOverview'],
    queryFn: ({ signal }) => api.request((client) => client.GET('/tenant'), { signal }),
  });
}
