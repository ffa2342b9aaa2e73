import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySectionCard } from '@/components/subscribers/EmptySectionCard';
import { TaskRow } from '@/components/tasks/TaskRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenTask } from '@/hooks/tasks/useOpenTask';
import type { TenantClock } from '@/hooks/useTenantClock';
import type { RecordView } from '@/services/queue/recordViews';
import type { TaskSummary } from '@/types/api';

interface LinkedTaskListProps {
  tasks: TaskSummary[];
  taskViews: RecordView<TaskSummary>[];
  clock: TenantClock;
}

export function LinkedTaskList({ tasks, taskViews, clock }: LinkedTaskListProps): ReactElement {
  const { t } = useTranslation();
  const openTask = useOpenTask();
  return (
    <>
      <SectionHeader title={t('orders.linkedTasks')} count={tasks.length || undefined} />
      {tasks.length === 0 && <EmptySectionCard message={t('orders.noLinkedTasks')} />}
      {tasks.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          unsentChanges={taskViews.find(({ record }) => record.id === task.id)?.unsentChanges}
          clock={clock}
          onPress={() => openTask(task.id)}
        />
      ))}
    </>
  );
}
