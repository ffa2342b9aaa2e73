import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import type { ToastCardProps } from '@/components/ui/ToastCard';
import type { ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useOpenRecord } from '@/hooks/queue/useOpenRecord';
import { useQueueEvents, type NotableEventType } from '@/hooks/queue/useQueueEvents';
import { useAccount } from '@/hooks/useAccount';
import { isServiceText } from './failureOptions';
import { runQueueAction } from './runQueueAction';

/** Announces the queue's outcomes on whichever screen is open. Mount it inside the navigation container. */
export function QueueToasts(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useAccount();
  const openRecord = useOpenRecord();

  function getOpenRoute(): { name: string; params?: object } | undefined {
    return navigation.getState()?.routes.at(-1);
  }

  function buildToast(type: NotableEventType, summary: ChangeSummary): ToastCardProps {
    const { change, title, recordName } = summary;
    const isRecordOpen = Object.values(getOpenRoute()?.params ?? {}).includes(change.recordId);
    switch (type) {
      case 'unconfirmed':
        return {
          icon: CloudOff,
          message: t('queue.toast.unconfirmed', { recordName }),
          action: {
            label: t('queue.action.redo'),
            onPress: () => void runQueueAction(() => queue.redoChange(change)),
          },
        };
      case 'failed':
        return {
          icon: TriangleAlert,
          message: isServiceText(change)
            ? t('texts.notSent.toast', { recordName })
            : t('queue.toast.failed', { title, recordName }),
          action: isRecordOpen
            ? undefined
            : { label: t('queue.action.open'), onPress: () => openRecord(change) },
        };
      case 'saved':
        return { icon: CircleCheck, message: t('queue.toast.saved', { recordName }) };
    }
  }

  useQueueEvents((type, summary) => {
    if (type !== 'saved') void notificationAsync(NotificationFeedbackType.Error);
    // The queue screen shows the failure itself, and a toast would cover its buttons.
    const isQueueOpen = getOpenRoute()?.name === 'OfflineQueue';
    return type === 'failed' && isQueueOpen ? undefined : showToast(buildToast(type, summary));
  });
  return null;
}
