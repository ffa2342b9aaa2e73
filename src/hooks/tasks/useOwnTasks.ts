import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalDatabase } from '@/database/LocalDatabase';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { buildLocalQuery, useBuiltLocalQuery, type LocalQuery } from '@/hooks/useLocalQuery';
import { listTaskProjectionViews, type RecordView } from '@/services/queue/recordViews';
import type { User } from '@/types/api';
import type { TaskProjection } from '@/types/records';
import { compareDueTimes } from '@/utils/tasks/compareDueTimes';

export function buildOwnTasksQuery(
  database: LocalDatabase,
  user: User,
): LocalQuery<RecordView<TaskProjection>[]> {
  const query = buildLocalQuery(database, 'records', ['ownTasks'], async (sql) => {
    const views = await listTaskProjectionViews(sql, user);
    return views
      .filter(({ record }) => record.assigneeId === user.id && !record.cancelledAt)
      .sort((left, right) => compareDueTimes(left.record, right.record));
  });
  return { ...query, structuralSharing: false };
}

/** Lists the stored tasks that are assigned to the user and not cancelled, by due time. */
export function useOwnTasks(): UseQueryResult<RecordView<TaskProjection>[]> {
  return useBuiltLocalQuery(buildOwnTasksQuery(useAccount().database, useProfile().user));
}
