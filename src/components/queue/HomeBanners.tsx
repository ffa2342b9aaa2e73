import { useNavigation } from '@react-navigation/native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import { useUploads } from '@/hooks/attachments/useUploads';
import { useChangeSummaries } from '@/hooks/queue/useChangeSummaries';
import { useLastSyncLabel } from '@/hooks/queue/useLastSyncLabel';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { useLastSyncTime } from '@/hooks/useLastSyncTime';
import { useObservable } from '@/hooks/useObservable';
import { isWaiting } from '@/services/queue/queueRules';
import { joinDetails } from '@/utils/joinDetails';
import { UnconfirmedChangesBanner } from './UnconfirmedChangesBanner';

/** The state of the connection, and the changes that need the user. Renders nothing when all is well. */
export function HomeBanners(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const isOffline = useIsOffline();
  const hasRefreshFailed = useObservable(account.hasRefreshFailed);
  const hasSynced = Boolean(useLastSyncTime());
  const lastSyncLabel = useLastSyncLabel() ?? '';
  const { data: summaries = [] } = useChangeSummaries();
  const { data: uploads = [] } = useUploads();

  const failedUploadCount = uploads.filter(({ state }) => state === 'failed').length;
  const pendingUploadCount = uploads.length - failedUploadCount;
  const waitingCount = summaries.filter(({ change }) => isWaiting(change)).length + pendingUploadCount;
  const failedCount = summaries.filter(({ status }) => status === 'failed').length + failedUploadCount;
  const unconfirmed = summaries.filter(({ status }) => status === 'unconfirmed');
  const hasUnsupported = summaries.some(({ status }) => status === 'unsupported');
  const openQueue = (): void => navigation.navigate('OfflineQueue');
  const offlineMessage =
    waitingCount > 0
      ? `${joinDetails(t('queue.home.offline'), t('queue.home.waiting', { count: waitingCount }))}\n${lastSyncLabel}`
      : joinDetails(t('queue.home.offline'), lastSyncLabel);

  const banners = [
    isOffline && (
      <Banner key="offline" tone="warning" icon={CloudOff} message={offlineMessage} onPress={openQueue} />
    ),
    // Before the first sync, the list's own error state offers the retry.
    !isOffline && hasRefreshFailed && hasSynced && (
      <Banner
        key="refreshFailed"
        tone="warning"
        icon={RotateCw}
        message={`${t('queue.home.refreshFailed')}\n${lastSyncLabel}`}
        onPress={() => void account.refreshRecords()}
      />
    ),
    failedCount > 0 && (
      <Banner
        key="failed"
        tone="danger"
        icon={TriangleAlert}
        message={t('queue.home.failed', { count: failedCount })}
        onPress={openQueue}
      />
    ),
    hasUnsupported && (
      <Banner
        key="unsupported"
        tone="info"
        icon={CircleArrowUp}
        message={t('queue.home.unsupported')}
        onPress={openQueue}
      />
    ),
    unconfirmed.length > 0 && <UnconfirmedChangesBanner key="unconfirmed" summaries={unconfirmed} />,
  ].filter(Boolean);

  return banners.length > 0 ? <View style={styles.banners}>{banners}</View> : null;
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.small },
});
