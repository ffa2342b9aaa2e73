import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { TenantClock } from '@/hooks/useTenantClock';
import type { TaskSummary } from '@/types/api';
import { filterByStatus, type TaskListEntry } from '@/utils/tasks/taskListRules';
import { NextTaskCard } from './NextTaskCard';

interface DayProgressProps {
  entries: TaskListEntry[];
  nextTask: TaskSummary | undefined;
  clock: TenantClock;
  onOpenTask: (taskId: string) => void;
}

/** Shows the next task, or that today's work is done. */
export function DayProgress({ entries, nextTask, clock, onOpenTask }: DayProgressProps): ReactElement | null {
  const { t } = useTranslation();
  if (nextTask) {
    return (
      <NextTaskCard
        task={nextTask}
        completedCount={filterByStatus(entries, 'completed').length}
        totalCount={entries.length}
        clock={clock}
        onOpen={() => onOpenTask(nextTask.id)}
      />
    );
  }
  return entries.length > 0 ? (
    <Banner tone="success" icon={CircleCheck} message={t('tasks.next.allDone')} />
  ) : null;
}
