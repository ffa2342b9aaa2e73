import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { buildUnsentChangesQuery } from '@/hooks/queue/useUnsentChanges';
import { useAccount } from '@/hooks/useAccount';
import { buildLastSyncTimeQuery } from '@/hooks/useLastSyncTime';
import { buildOwnTasksQuery } from './useOwnTasks';

/** Keeps a result until the task list has mounted and holds it. */
const PREFETCH_GC_TIME_MS = 10_000;

/** Reads what the task list shows, so that its first render has the tasks. A failed read also ends the wait. */
export function useIsTaskListPrefetched(): boolean {
  const { database, profile } = useAccount();
  const queryClient = useQueryClient();
  const [isPrefetched, setIsPrefetched] = useState(false);

  useEffect(() => {
    const gcTime = PREFETCH_GC_TIME_MS;
    void Promise.all([
      queryClient.prefetchQuery({ ...buildOwnTasksQuery(database, profile.getValue().user), gcTime }),
      queryClient.prefetchQuery({ ...buildLastSyncTimeQuery(database), gcTime }),
      queryClient.prefetchQuery({ ...buildUnsentChangesQuery(database), gcTime }),
    ]).then(() => setIsPrefetched(true));
  }, [database, profile, queryClient]);

  return isPrefetched;
}
