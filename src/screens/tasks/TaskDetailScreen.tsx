import { useCallback, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordUnavailable } from '@/components/subscribers/RecordUnavailable';
import { LatestTaskContext } from '@/components/taskDetail/LatestTaskStatusPill';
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
  const deferredView = useDeferredValue(view);
  const endEdit = useCallback(() => navigation.setParams({ editedSequenceNumber: undefined }), [navigation]);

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

  // A new status replaces most of the screen. The header's pill shows it at once, and the rest follows.
  const isStatusNew = deferredView?.record.id === taskId && deferredView.record.status !== view.record.status;
  const renderedView = isStatusNew ? deferredView : view;
  return (
    <LatestTaskContext value={view.record}>
      <TaskDetail
        key={taskId}
        view={renderedView}
        editedChange={renderedView.unsentChanges.find(
          (change) => change.sequenceNumber === editedSequenceNumber && canResend(change),
        )}
        onEndEdit={endEdit}
      />
    </LatestTaskContext>
  );
}
