import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useAttachments, type AttachmentList } from '@/hooks/attachments/useAttachments';
import { i18n } from '@/locales/i18n';
import { joinDetails } from '@/utils/joinDetails';

function describeList({ attachments, status }: AttachmentList): string {
  if (attachments.length === 0)
    return i18n.t(status === 'success' ? 'attachments.task.none' : 'attachments.task.unknown');
  const failedCount = attachments.filter(({ state }) => state === 'failed').length;
  const pendingCount = attachments.filter(({ state }) => state === 'pending').length;
  return joinDetails(
    i18n.t('attachments.task.count', { count: attachments.length }),
    failedCount > 0 && i18n.t('queue.count.blocked', { count: failedCount }),
    pendingCount > 0 && i18n.t('queue.count.waiting', { count: pendingCount }),
  );
}

/** The row of a `ListCard` that opens a task's attachments. */
export function TaskAttachmentsRow({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useAttachments({ type: 'task', id: taskId });
  const hasFailure = list.attachments.some(({ state }) => state === 'failed');
  return (
    <ListRow
      leading={<IconBadge icon={Camera} tone={hasFailure ? 'danger' : 'neutral'} />}
      title={t('attachments.task.title')}
      subtitle={describeList(list)}
      chevron
      onPress={() => navigation.navigate('TaskAttachments', { taskId })}
    />
  );
}
