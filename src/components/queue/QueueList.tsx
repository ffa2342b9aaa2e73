import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { FailedUploadCard } from '@/components/attachments/FailedUploadCard';
import { ScreenLayoutContext } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTenantClock } from '@/hooks/useTenantClock';
import { useTheme } from '@/hooks/useTheme';
import { openAttachments } from '@/utils/attachments/openAttachments';
import { FailedProcessCard } from './FailedProcessCard';
import type { QueueItem } from './queueItems';
import { UploadRow } from './UploadRow';
import { WaitingProcessRow } from './WaitingProcessRow';

interface QueueListProps {
  items: QueueItem[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function QueueList({ items, header, emptyState }: QueueListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { bottomPadding } = use(ScreenLayoutContext);
  const { formatDateTime } = useTenantClock();
  const { refreshRecords } = useAccount();
  const refreshProps = usePullToRefresh(refreshRecords);

  // The keys stop a recycled cell from carrying an open confirmation over to another card.
  function renderItem({ item }: { item: QueueItem }): ReactElement {
    switch (item.type) {
      case 'header': {
        const title = t(item.key === 'uploads' ? 'attachments.queue.section' : `queue.section.${item.key}`);
        return (
          <View style={styles.item}>
            <SectionHeader title={title} count={item.processCount} />
          </View>
        );
      }
      case 'waiting':
        return <WaitingProcessRow item={item} time={formatDateTime(item.summary.change.createdAt)} />;
      case 'failed':
        return (
          <View style={styles.item}>
            <FailedProcessCard key={item.key} summary={item.summary} placement="queue" />
          </View>
        );
      case 'upload':
        return <UploadRow item={item} onPress={() => openAttachments(navigation, item.upload.parent)} />;
      case 'failedUpload':
        return (
          <View style={styles.item}>
            <FailedUploadCard
              key={item.key}
              upload={item.upload}
              onOpen={() => openAttachments(navigation, item.upload.parent)}
            />
          </View>
        );
    }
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
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textMuted} />}
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.medium },
});
