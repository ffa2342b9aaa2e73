import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildQueueItems } from '@/components/queue/queueItems';
import { QueueList } from '@/components/queue/QueueList';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import { useUploads } from '@/hooks/attachments/useUploads';
import { useChangeSummaries } from '@/hooks/queue/useChangeSummaries';
import { useLastSyncLabel } from '@/hooks/queue/useLastSyncLabel';
import { useIsOffline } from '@/hooks/useAccount';
import type { RootScreenProps } from '@/types/navigation';

export function OfflineQueueScreen({ navigation }: RootScreenProps<'OfflineQueue'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const lastSyncLabel = useLastSyncLabel();
  const summariesQuery = useChangeSummaries();
  const uploadsQuery = useUploads();
  const queries = [summariesQuery, uploadsQuery];
  const summaries = summariesQuery.data ?? [];
  const unconfirmedCount = summaries.filter(({ status }) => status === 'unconfirmed').length;
  const hasBanner = isOffline || unconfirmedCount > 0;

  function renderEmptyState(): ReactElement {
    if (queries.some((query) => query.isPending)) return <SkeletonRows />;
    if (queries.some((query) => query.isError))
      return (
        <ErrorState
          message={t('queue.loadFailed')}
          onRetry={() => queries.forEach((query) => void query.refetch())}
        />
      );
    if (unconfirmedCount > 0)
      return (
        <EmptyState
          icon={Inbox}
          title={t('queue.unconfirmed.emptyTitle')}
          message={t('queue.unconfirmed.emptyMessage')}
        />
      );
    return (
      <EmptyState
        icon={CheckCheck}
        tone="success"
        title={t('queue.empty.title')}
        message={t('queue.empty.message')}
      />
    );
  }

  return (
    <StackScreen title={t('queue.title')} subtitle={lastSyncLabel} onBack={navigation.goBack}>
      <QueueList
        items={buildQueueItems(summaries, uploadsQuery.data ?? [])}
        emptyState={renderEmptyState()}
        header={
          <View style={hasBanner && styles.banners}>
            {isOffline && <Banner tone="warning" icon={CloudOff} message={t('queue.offlineNotice')} />}
            {unconfirmedCount > 0 && (
              <Banner
                tone="warning"
                icon={RotateCw}
                message={t('queue.unconfirmed.elsewhere', { count: unconfirmedCount })}
                onPress={() => navigation.popTo('Home', { screen: 'Tasks' })}
              />
            )}
          </View>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.small, paddingBottom: SPACING.medium },
});
