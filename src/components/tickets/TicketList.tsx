import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import { useTicketList } from '@/hooks/tickets/useTicketList';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { useTenantClock } from '@/hooks/useTenantClock';
import { useTheme } from '@/hooks/useTheme';
import type { TicketFilter } from '@/types/tickets';
import { TicketCard } from './TicketCard';
import { TicketListEmptyState } from './TicketListEmptyState';
import { TicketListNotices } from './TicketListNotices';
import { TicketListSkeleton } from './TicketListSkeleton';

interface TicketListProps {
  filter: TicketFilter;
  onShowAllStatuses: () => void;
}

export function TicketList({ filter, onShowAllStatuses }: TicketListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const clock = useTenantClock();
  const paddingBottom = useTabBarClearance();
  const list = useTicketList(filter);

  return (
    <FlashList
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      testID="ticket-list"
      data={list.entries}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item }) => (
        <TicketCard
          entry={item}
          clock={clock}
          onPress={() => navigation.navigate('TicketDetail', { ticketId: item.record.id })}
        />
      )}
      // By default a new ticket would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<TicketListNotices list={list} />}
      ListEmptyComponent={
        <TicketListEmptyState
          state={list.state}
          filter={filter}
          onShowAllStatuses={onShowAllStatuses}
          onRetry={list.refresh}
        />
      }
      ListFooterComponent={
        <>
          {list.nextPageState === 'loading' && <TicketListSkeleton cardCount={1} />}
          {list.nextPageState === 'failed' && (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              message={t('tickets.list.nextPageFailed')}
              onPress={list.loadNextPage}
            />
          )}
        </>
      }
      onEndReached={list.nextPageState === 'idle' ? list.loadNextPage : undefined}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.textMuted}
        />
      }
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom }}
    />
  );
}
