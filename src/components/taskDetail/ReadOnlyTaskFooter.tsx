import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddNoteButton } from '@/components/notes/AddNoteButton';
import { Button } from '@/components/ui/Button';
import { useOwnTasks } from '@/hooks/tasks/useOwnTasks';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import { isFinalTask } from '@/utils/taskDetail/taskAccess';
import { findNextTask } from '@/utils/tasks/findNextTask';
import { TaskFooter } from './TaskFooter';

interface ReadOnlyTaskFooterProps {
  view: RecordView<Task>;
  isStatusChanging: boolean;
  onAddNote: () => void;
}

/** Takes notes, and after a completed or cancelled task offers the next one. */
export function ReadOnlyTaskFooter({
  view,
  isStatusChanging,
  onAddNote,
}: ReadOnlyTaskFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useTenantClock();
  const ownTasks = useOwnTasks();
  const otherTasks = (ownTasks.data ?? [])
    .map(({ record }) => record)
    .filter(({ id }) => id !== view.record.id);
  const isFinal = isFinalTask(view.record);
  const nextTask = isFinal ? findNextTask(otherTasks, clock) : undefined;

  return (
    <TaskFooter
      unsentChanges={view.unsentChanges}
      caption={
        nextTask &&
        t('taskDetail.action.nextTaskCaption', {
          type: t(`tasks.type.${nextTask.type}`),
          name: nextTask.subscriber.name,
        })
      }
    >
      <AddNoteButton keepsLabel={!nextTask} onPress={onAddNote} />
      {isFinal && !ownTasks.isPending && (
        <Button
          icon={nextTask && ArrowRight}
          label={t(nextTask ? 'taskDetail.action.nextTask' : 'taskDetail.action.backToTasks')}
          loading={isStatusChanging}
          onPress={() =>
            navigation.dispatch(
              nextTask
                ? StackActions.replace('TaskDetail', { taskId: nextTask.id })
                : StackActions.popTo('Home', { screen: 'Tasks' }),
            )
          }
        />
      )}
    </TaskFooter>
  );
}
