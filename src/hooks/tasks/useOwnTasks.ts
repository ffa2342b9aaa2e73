import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listRecordViews, type RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import { compareDueTimes } from '@/utils/tasks/compareDueTimes';

/** Lists the stored tasks that are assigned to the user and not cancelled, by due time. */
export function useOwnTasks(): UseQueryResult<RecordView<Task>[]> {
  const { user } = useProfile();
  return useLocalQuery('records', ['ownTasks'], async (sql) => {
    const views = await listRecordViews(sql, user, 'task');
    return views
      .filter(({ record }) => record.assigneeId === user.id && !record.cancelledAt)
      .sort((left, right) => compareDueTimes(left.record, right.record));
  });
}
