import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useOrphanedDrafts } from '@/hooks/tasks/useOrphanedDrafts';

export function OrphanedDraftBanners({
  onOpenTask,
}: {
  onOpenTask: (taskId: string) => void;
}): ReactElement[] {
  const { t } = useTranslation();
  return useOrphanedDrafts().map(({ task, reason }) => (
    <Banner
      key={task.id}
      tone="warning"
      icon={FilePen}
      message={t(`tasks.orphanedDraft.${reason}`, {
        name: task.subscriber.name,
        assignee: task.assigneeName,
      })}
      onPress={() => onOpenTask(task.id)}
    />
  ));
}
