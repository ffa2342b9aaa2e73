import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { buildLocalQuery, useBuiltLocalQuery, type LocalQuery } from '@/hooks/useLocalQuery';
import { listRecordViews, type RecordView } from '@/services/queue/recordViews';
import type { Task, User } from '@/types/api';
import { compareDueTimes } from '@/utils/tasks/compareDueTimes';

export function buildOwnTasksQuery(database: LocalDatabase, user: User): LocalQuery<RecordView<Task>[]> {
  return buildLocalQuery(database, 'records', ['ownTasks'], async (sql) => {
    const views = await listRecordViews(sql, user, 'task');
    return views
      .filter(({ record }) => record.assigneeId === user.id && !record.cancelledAt)
      .sort((left, right) => compareDueTimes(left.record, right.record));
  });
}

/** Lists the stored tasks that are assigned to the user and not cancelled, by due time. */
export function useOwnTasks(): UseQueryResult<RecordView<Task>[]> {
  return useBuiltLocalQuery(buildOwnTasksQuery(useAccount().database, useProfile().user));
}
