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
import { useLastSyncLabel } from '@/hooks/queue/useLastSyncLabel';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { useLastSyncTime } from '@/hooks/useLastSyncTime';
import { useObservable } from '@/hooks/useObservable';
import { findDefinition } from '@/services/queue/processDefinitions';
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
  const changes = useUnsentChanges() ?? [];
  const { data: uploads = [] } = useUploads();

  const failedUploadCount = uploads.filter(({ state }) => state === 'failed').length;
  const pendingUploadCount = uploads.length - failedUploadCount;
  const waitingCount = changes.filter(isWaiting).length + pendingUploadCount;
  const supportedChanges = changes.filter(findDefinition);
  const failedCount = supportedChanges.filter(({ state }) => state === 'failed').length + failedUploadCount;
  const hasUnconfirmed = supportedChanges.some(({ state }) => state === 'unconfirmed');
  const hasUnsupported = supportedChanges.length < changes.length;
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
    hasUnconfirmed && <UnconfirmedChangesBanner key="unconfirmed" />,
  ].filter(Boolean);

  return banners.length > 0 ? <View style={styles.banners}>{banners}</View> : null;
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.small },
});
