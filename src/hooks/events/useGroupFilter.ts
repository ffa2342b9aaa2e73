import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { useStoredValue } from '@/hooks/useStoredValue';
import { fetchGroups } from '@/services/realtime/eventQueries';
import type { EventGroup } from '@/types/events';
import { compareNames } from '@/utils/compareNames';
import { EVENTS_QUERY_KEY } from './useEventFeed';
import { usePollInterval } from './usePollInterval';

/** The name is stored too, so that the filter is visible before the groups have loaded. */
export type SelectedGroup = Pick<EventGroup, 'id' | 'name'>;

export interface GroupFilter {
  /** Undefined until the groups have been fetched once. */
  groups: EventGroup[] | undefined;
  hasLoadFailed: boolean;
  /** Undefined while it is being read. Empty selects every group. */
  selectedGroups: SelectedGroup[] | undefined;
  selectGroups(groups: SelectedGroup[]): void;
  reloadGroups(): void;
}

export function useGroupFilter(): GroupFilter {
  const { api } = useAccount();
  const [groups, storeGroups] = useStoredValue<EventGroup[]>({ area: 'cache', name: 'groups' });
  const [selection, storeSelection] = useStoredValue<SelectedGroup[]>({
    area: 'preference',
    name: 'eventGroups',
  });
  const query = useQuery({
    queryKey: [...EVENTS_QUERY_KEY, 'groups'],
    queryFn: async ({ signal }) => {
      const fetchedGroups = await fetchGroups(api, signal);
      fetchedGroups.sort((left, right) => compareNames(left.name, right.name));
      storeGroups(fetchedGroups);
      return fetchedGroups;
    },
    enabled: useIsFocused(),
    refetchInterval: usePollInterval(),
  });

  const applyCurrentName = (group: SelectedGroup): SelectedGroup =>
    groups?.find(({ id }) => id === group.id) ?? group;
  return {
    groups: groups ?? undefined,
    hasLoadFailed: query.isError,
    selectedGroups: selection === null ? [] : selection?.map(applyCurrentName),
    selectGroups: (selectedGroups) => storeSelection(selectedGroups.map(({ id, name }) => ({ id, name }))),
    reloadGroups: () => void query.refetch(),
  };
}
