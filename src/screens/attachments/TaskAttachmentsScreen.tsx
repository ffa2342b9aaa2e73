import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentActions } from '@/components/attachments/AttachmentActions';
import { AttachmentGrid } from '@/components/attachments/AttachmentGrid';
import { BlockingChangeBanner } from '@/components/queue/BlockingChangeBanner';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTask } from '@/hooks/tasks/useTask';
import type { RootScreenProps } from '@/types/navigation';
import { joinDetails } from '@/utils/joinDetails';

export function TaskAttachmentsScreen({
  navigation,
  route,
}: RootScreenProps<'TaskAttachments'>): ReactElement {
  const { t } = useTranslation();
  const { view } = useTask(route.params.taskId);
  const parent = { type: 'task', id: route.params.taskId } as const;

  return (
    <StackScreen
      title={t('attachments.task.title')}
      subtitle={view && joinDetails(view.record.subscriber.name, t(`tasks.type.${view.record.type}`))}
      onBack={navigation.goBack}
      footer={<AttachmentActions parent={parent} />}
    >
      <AttachmentGrid
        parent={parent}
        header={view?.blockingChange && <BlockingChangeBanner change={view.blockingChange} />}
      />
    </StackScreen>
  );
}
