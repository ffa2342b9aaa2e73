import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { useStoredValue } from '@/hooks/useStoredValue';
import { fetchOutages } from '@/services/realtime/eventQueries';
import type { NetworkEvent } from '@/types/events';
import { isInGroups } from '@/utils/events/eventFeed';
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

/** Lists the uncleared outages of `groupIds`, or of all groups if it is empty, newest first. */
export function useOutages(groupIds: string[]): NetworkEvent[] {
  const [outages] = useStoredValue<NetworkEvent[]>(OUTAGES_ITEM);
  return outages?.filter((outage) => isInGroups(outage, groupIds)) ?? [];
}

/** Returns the group's newest uncleared outage. */
export function useOutage(groupId: string | null): NetworkEvent | undefined {
  return useOutages([]).find((outage) => outage.groupId === groupId);
}
