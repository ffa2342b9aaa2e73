import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import type { EventFeed } from '@/hooks/events/useEventFeed';
import { usePinnedEvents } from '@/hooks/events/usePinnedEvents';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import type { TenantClock } from '@/hooks/useTenantClock';
import { useTheme } from '@/hooks/useTheme';
import type { NetworkEvent } from '@/types/events';
import { formatDate, formatRelativeDate, getDayOffset } from '@/utils/dates';
import { buildFeedItems, type FeedItem } from '@/utils/events/eventFeed';
import { EventRow } from './EventRow';
import { StaleFeedNotice } from './StaleFeedNotice';

/** By default FlashList would scroll a new first row out of view. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface EventListProps {
  feed: EventFeed;
  clock: TenantClock;
  emptyState: ReactElement;
  onOpenEvent: (event: NetworkEvent) => void;
}

function formatSectionTitle(date: string, today: string): string {
  return getDayOffset(date, today) >= -1 ? formatRelativeDate(date, today) : formatDate(date, 'longDate');
}

export function EventList({ feed, clock, emptyState, onOpenEvent }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useTabBarClearance();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const { events, withheldCount, listHandlers } = usePinnedEvents(feed.events);
  // Finding the day of each of thousands of events is too slow for every render.
  const items = useMemo(() => buildFeedItems(events, clock.timeZone), [events, clock.timeZone]);
  const newEventsLabel = t('events.newEvents', { count: withheldCount });

  function renderItem({ item }: { item: FeedItem }): ReactElement {
    return (
      <View style={styles.item}>
        {item.type === 'header' ? (
          <SectionHeader title={formatSectionTitle(item.date, clock.today)} />
        ) : (
          <EventRow event={item.event} timeZone={clock.timeZone} onPress={() => onOpenEvent(item.event)} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        {...listHandlers}
        ref={listRef}
        testID="event-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item.type === 'header' ? item.date : item.event.id)}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        onEndReached={feed.hasOlderEvents ? feed.loadOlderEvents : undefined}
        ListHeaderComponent={<StaleFeedNotice feed={feed} />}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          feed.hasOlderEvents ? (
            <Button
              variant="secondary"
              size="compact"
              label={t('events.showOlder')}
              loading={feed.isLoadingOlderEvents}
              onPress={feed.loadOlderEvents}
            />
          ) : null
        }
        refreshControl={
          <RefreshControl
            refreshing={feed.isRefreshing}
            onRefresh={feed.refresh}
            tintColor={colors.textMuted}
          />
        }
        contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom }}
      />
      {withheldCount > 0 && (
        <LiveRegion announcement={newEventsLabel} style={styles.newEvents}>
          <Button
            size="compact"
            icon={ArrowUp}
            label={newEventsLabel}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
          />
        </LiveRegion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  item: { paddingBottom: SPACING.small },
  newEvents: { position: 'absolute', top: SPACING.small, alignSelf: 'center' },
});
