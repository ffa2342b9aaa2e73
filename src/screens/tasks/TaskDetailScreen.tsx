import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordUnavailable } from '@/components/subscribers/RecordUnavailable';
import { TaskDetail } from '@/components/taskDetail/TaskDetail';
import { TaskSkeleton } from '@/components/taskDetail/TaskSkeleton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTask } from '@/hooks/tasks/useTask';
import { canResend } from '@/services/queue/queueRules';
import type { RootScreenProps } from '@/types/navigation';

export function TaskDetailScreen({ route, navigation }: RootScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation();
  const { taskId, editedSequenceNumber } = route.params;
  const { view, error, refetch } = useTask(taskId);

  if (!view) {
    return (
      <StackScreen title={t('taskDetail.title')} onBack={() => navigation.goBack()}>
        {error ? (
          <ScreenScrollView>
            <RecordUnavailable subject="taskDetail" error={error} onRetry={() => void refetch()} />
          </ScreenScrollView>
        ) : (
          <TaskSkeleton />
        )}
      </StackScreen>
    );
  }

  return (
    <TaskDetail
      key={taskId}
      view={view}
      editedChange={view.unsentChanges.find(
        (change) => change.sequenceNumber === editedSequenceNumber && canResend(change),
      )}
      onEndEdit={() => navigation.setParams({ editedSequenceNumber: undefined })}
    />
  );
}
