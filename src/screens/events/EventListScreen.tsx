import ListFilter from 'lucide-react-native/icons/list-filter';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventList } from '@/components/events/EventList';
import { EventListEmptyState } from '@/components/events/EventListEmptyState';
import { EventSheet } from '@/components/events/EventSheet';
import { GroupChips } from '@/components/events/GroupChips';
import { GroupFilterSheet } from '@/components/events/GroupFilterSheet';
import { BarFontScaleLimit } from '@/components/ui/BarFontScaleLimit';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACING } from '@/constants/theme';
import { useEventFeed } from '@/hooks/events/useEventFeed';
import { useGroupFilter } from '@/hooks/events/useGroupFilter';
import { useOutages } from '@/hooks/events/useOutages';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { NetworkEvent } from '@/types/events';

export function EventListScreen(): ReactElement {
  const { t } = useTranslation();
  const clock = useTenantClock();
  const filter = useGroupFilter();
  const groupIds = filter.selectedGroups?.map(({ id }) => id);
  const wholeFeed = useEventFeed(groupIds, clock.now);
  const outages = useOutages(groupIds ?? []);
  const [isOutageFilterOn, setIsOutageFilterOn] = useState(false);
  if (isOutageFilterOn && outages.length === 0) setIsOutageFilterOn(false);
  const feed = isOutageFilterOn ? { ...wholeFeed, events: outages, hasOlderEvents: false } : wholeFeed;
  const [openSheet, setOpenSheet] = useState<'filter' | 'event'>();
  // It outlives `openSheet`, so that the sheet keeps its content while it fades out.
  const [selectedEvent, setSelectedEvent] = useState<NetworkEvent>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function openFilter(): void {
    // A pushed event does not update the groups and their counts.
    filter.reloadGroups();
    setOpenSheet('filter');
  }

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
        <BarFontScaleLimit>
          <GroupChips
            selectedGroups={filter.selectedGroups ?? []}
            onChange={filter.selectGroups}
            onOpenFilter={openFilter}
          >
            {outages.length > 0 && (
              <Chip
                role="checkbox"
                icon={ZapOff}
                label={t('events.filter.outages', { count: outages.length })}
                selected={isOutageFilterOn}
                onPress={() => setIsOutageFilterOn(!isOutageFilterOn)}
              />
            )}
          </GroupChips>
        </BarFontScaleLimit>
      </View>
      <EventList
        key={JSON.stringify([groupIds, isOutageFilterOn])}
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
  header: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.medium },
});
