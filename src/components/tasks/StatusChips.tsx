import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { filterByStatus, type TaskListEntry, type TaskStatus } from '@/utils/tasks/taskListRules';

const STATUS_FILTERS = [undefined, 'open', 'in_progress', 'completed'] as const;

interface StatusChipsProps {
  entries: TaskListEntry[];
  /** Undefined selects every status. */
  status: TaskStatus | undefined;
  onChange: (status: TaskStatus | undefined) => void;
}

export function StatusChips({ entries, status, onChange }: StatusChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return STATUS_FILTERS.map((filter) => {
    const label = filter ? t(`tasks.status.${filter}`) : t('tasks.filter.all');
    const taskCount = filterByStatus(entries, filter).length;
    return (
      <Chip
        key={filter ?? 'all'}
        label={entries.length > 0 ? t('tasks.filter.withCount', { label, taskCount }) : label}
        selected={filter === status}
        onPress={() => onChange(filter)}
      />
    );
  });
}
