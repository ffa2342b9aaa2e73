import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { useStoredValue } from '@/hooks/useStoredValue';
import { fetchOutages } from '@/services/realtime/eventQueries';
import type { NetworkEvent } from '@/types/events';
import { usePollInterval } from './usePollInterval';

export const OUTAGES_QUERY_KEY = ['remote', 'outages'];
const OUTAGES_ITEM = { area: 'cache', name: 'outages' } as const;

/** Keeps the stored outages current, so that they are there when the signal goes. */
export function useOutageSync(): void {
  const { api } = useAccount();
  const [, storeOutages] = useStoredValue<NetworkEvent[]>(OUTAGES_ITEM);
  useQuery({
    queryKey: OUTAGES_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const outages = await fetchOutages(api, signal);
      storeOutages(outages);
      return outages;
    },
    refetchInterval: usePollInterval(),
  });
}

/** Returns the group's newest uncleared outage. */
export function useOutage(groupId: string | null): NetworkEvent | undefined {
  const [outages] = useStoredValue<NetworkEvent[]>(OUTAGES_ITEM);
  return outages?.find((outage) => outage.groupId === groupId);
}
