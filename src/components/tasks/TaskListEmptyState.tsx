import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { TaskFilters } from '@/hooks/tasks/useTaskFilters';
import type { TaskListState } from '@/hooks/tasks/useTaskList';
import { formatDate } from '@/utils/dates';
import { TaskListSkeleton } from './TaskListSkeleton';

interface TaskListEmptyStateProps {
  state: TaskListState;
  filters: TaskFilters;
  /** True if the day has tasks and the status filter hides them all. */
  hasHiddenTasks: boolean;
  onRetry: () => void;
}

export function TaskListEmptyState({
  state,
  filters,
  hasHiddenTasks,
  onRetry,
}: TaskListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const showTodayAction = { label: t('tasks.empty.showToday'), onPress: filters.resetDate };

  if (state === 'loading') return <TaskListSkeleton />;
  if (state === 'failed') return <ErrorState title={t('tasks.unavailable.errorTitle')} onRetry={onRetry} />;
  if (state === 'first_sync_offline') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('tasks.unavailable.firstSyncTitle')}
        message={t('tasks.unavailable.firstSyncMessage')}
        action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
      />
    );
  }
  if (filters.status && hasHiddenTasks) {
    return (
      <EmptyState
        icon={ListFilter}
        title={t(`tasks.empty.${filters.status}`)}
        message={t('tasks.empty.statusMessage')}
        action={{ label: t('tasks.empty.showAll'), onPress: () => filters.setStatus(undefined) }}
      />
    );
  }
  if (state === 'date_offline') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('tasks.unavailable.dateTitle')}
        message={t('tasks.unavailable.dateMessage')}
        action={showTodayAction}
      />
    );
  }
  if (!filters.isToday) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('tasks.empty.dateTitle')}
        message={t('tasks.empty.dateMessage', { date: formatDate(filters.date, 'longDate') })}
        action={showTodayAction}
      />
    );
  }
  return (
    <EmptyState icon={ClipboardCheck} title={t('tasks.empty.title')} message={t('tasks.empty.message')} />
  );
}
