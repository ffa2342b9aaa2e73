import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventList } from '@/components/events/EventList';
import { EventListEmptyState } from '@/components/events/EventListEmptyState';
import { EventSheet } from '@/components/events/EventSheet';
import { GroupChips } from '@/components/events/GroupChips';
import { GroupFilterSheet } from '@/components/events/GroupFilterSheet';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACING } from '@/constants/theme';
import { useEventFeed } from '@/hooks/events/useEventFeed';
import { useGroupFilter } from '@/hooks/events/useGroupFilter';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { NetworkEvent } from '@/types/events';

export function EventListScreen(): ReactElement {
  const { t } = useTranslation();
  const clock = useTenantClock();
  const filter = useGroupFilter();
  const groupIds = filter.selectedGroups?.map(({ id }) => id);
  const feed = useEventFeed(groupIds, clock.now);
  const [openSheet, setOpenSheet] = useState<'filter' | 'event'>();
  // It outlives `openSheet`, so that the sheet keeps its content while it fades out.
  const [selectedEvent, setSelectedEvent] = useState<NetworkEvent>();
  const hasEvents = feed.events.length > 0;
  const openFilter = (): void => setOpenSheet('filter');
  const closeSheet = (): void => setOpenSheet(undefined);

  function openEvent(event: NetworkEvent): void {
    setSelectedEvent(event);
    setOpenSheet('event');
  }

  return (
    <TabScreen
      kicker={t(feed.isLive ? 'events.kicker.live' : 'events.kicker.notLive')}
      title={t('navigation.events')}
      trailing={<IconButton icon={ListFilter} label={t('events.filter.open')} onPress={openFilter} />}
    >
      <View style={styles.header}>
        <GroupChips
          selectedGroups={filter.selectedGroups ?? []}
          onChange={filter.selectGroups}
          onOpenFilter={openFilter}
        />
        {hasEvents && feed.state === 'offline' && (
          <Banner tone="warning" icon={CloudOff} message={t('events.stale.offline')} />
        )}
        {hasEvents && feed.state === 'failed' && (
          <Banner tone="warning" icon={RotateCw} message={t('events.stale.failed')} onPress={feed.refresh} />
        )}
      </View>
      <EventList
        key={groupIds?.join()}
        feed={feed}
        clock={clock}
        emptyState={
          <EventListEmptyState
            feed={feed}
            onClearFilter={groupIds?.length ? () => filter.selectGroups([]) : undefined}
          />
        }
        onOpenEvent={openEvent}
      />
      <GroupFilterSheet visible={openSheet === 'filter'} filter={filter} onClose={closeSheet} />
      {selectedEvent && (
        <EventSheet
          visible={openSheet === 'event'}
          event={feed.events.find(({ id }) => id === selectedEvent.id) ?? selectedEvent}
          clock={clock}
          onClose={closeSheet}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingHorizontal: SPACING.page, paddingBottom: SPACING.medium },
});
