import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { ScreenLayoutContext } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useTenantClock } from '@/hooks/useTenantClock';
import { useTheme } from '@/hooks/useTheme';
import { FailedProcessCard } from './FailedProcessCard';
import type { QueueItem } from './queueItems';
import { WaitingProcessRow } from './WaitingProcessRow';

interface QueueListProps {
  items: QueueItem[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function QueueList({ items, header, emptyState }: QueueListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottomPadding } = use(ScreenLayoutContext);
  const { formatDateTime } = useTenantClock();
  const { refreshRecords } = useAccount();
  const refresh = useMutation({ mutationFn: () => refreshRecords() });

  function renderItem({ item }: { item: QueueItem }): ReactElement {
    if (item.type === 'waiting')
      return <WaitingProcessRow item={item} time={formatDateTime(item.summary.change.createdAt)} />;
    return (
      <View style={styles.item}>
        {item.type === 'header' ? (
          <SectionHeader title={t(`queue.section.${item.key}`)} count={item.processCount} />
        ) : (
          // The key stops a recycled cell from carrying an open confirmation over to another process.
          <FailedProcessCard key={item.key} summary={item.summary} placement="queue" />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A process that fails moves to the top, where it must not appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
          tintColor={colors.textMuted}
        />
      }
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.medium },
});
