import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import type { ToastCardProps } from '@/components/ui/ToastCard';
import { formatChangeName, type ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useOpenRecord } from '@/hooks/queue/useOpenRecord';
import { useQueueEvents, type NotableEventType } from '@/hooks/queue/useQueueEvents';
import { useAccount } from '@/hooks/useAccount';
import { runQueueAction } from './runQueueAction';

/** Announces the queue's outcomes on whichever screen is open. Mount it inside the navigation container. */
export function QueueToasts(): null {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const openRecord = useOpenRecord();

  function buildToast(type: NotableEventType, summary: ChangeSummary): ToastCardProps {
    const { change, recordName } = summary;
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
          message: t('queue.toast.failed', { change: formatChangeName(summary) }),
          action: { label: t('queue.action.open'), onPress: () => openRecord(change) },
        };
      case 'saved':
        return { icon: CircleCheck, message: t('queue.toast.saved', { recordName }) };
    }
  }

  useQueueEvents((type, summary) => {
    showToast(buildToast(type, summary));
    if (type !== 'saved') void notificationAsync(NotificationFeedbackType.Error);
  });
  return null;
}
