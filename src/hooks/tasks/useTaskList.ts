import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useLastSyncTime } from '@/hooks/useLastSyncTime';
import { useObservable } from '@/hooks/useObservable';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { TenantClock } from '@/hooks/useTenantClock';
import { isUnreachableError } from '@/services/api/errors';
import type { TaskSummary } from '@/types/api';
import { findNextTask } from '@/utils/tasks/findNextTask';
import {
  isDateSynced,
  isListedOnDate,
  mergeRemoteTasks,
  type TaskListEntry,
} from '@/utils/tasks/taskListRules';
import { useOwnTasks } from './useOwnTasks';
import { useRemoteTasks } from './useRemoteTasks';

/** When offline, the entries are only those that happen to be stored. While loading or failed, there are none. */
export type TaskListState = 'ready' | 'loading' | 'failed' | 'first_sync_offline' | 'date_offline';

interface TaskList {
  state: TaskListState;
  entries: TaskListEntry[];
  nextTask: TaskSummary | undefined;
  isRefreshing: boolean;
  refresh(): void;
}

/** Lists the user's tasks on `date`: from SQLite within the synced days, else from the server. */
export function useTaskList(date: string, clock: TenantClock): TaskList {
  const account = useAccount();
  const hasSyncFailed = useObservable(account.hasRefreshFailed);
  // Declared in this order, the tasks are read first, so the first sync never shows as an empty list.
  const storedQuery = useOwnTasks();
  const lastSyncTime = useLastSyncTime();
  const isRemoteDate = typeof lastSyncTime === 'string' && !isDateSynced(date, lastSyncTime, clock);
  const needsServer = lastSyncTime === null || isRemoteDate;
  // A list of stored tasks does not render again when the connection changes.
  const isOffline = useSyncExternalStore(
    account.connection.isOffline.subscribe,
    () => needsServer && account.connection.isOffline.getValue(),
  );
  const remoteQuery = useRemoteTasks(date, isRemoteDate && !isOffline);
  const { refreshing, onRefresh } = usePullToRefresh(() =>
    Promise.all([account.refreshRecords(), storedQuery.refetch(), isRemoteDate && remoteQuery.refetch()]),
  );

  const storedViews = storedQuery.data;
  const remoteTasks = isRemoteDate ? remoteQuery.data : undefined;
  const { entries, nextTask } = useMemo(() => {
    const views = storedViews ?? [];
    const candidates = remoteTasks ? mergeRemoteTasks(views, remoteTasks) : views;
    return {
      entries: candidates.filter(({ record }) => isListedOnDate(record, date, clock)),
      nextTask: findNextTask(
        views.map(({ record }) => record),
        clock,
      ),
    };
  }, [storedViews, remoteTasks, date, clock]);

  function getState(): TaskListState {
    if (storedQuery.isError) return 'failed';
    if (!storedViews || lastSyncTime === undefined) return 'loading';
    if (lastSyncTime === null) {
      if (isOffline) return 'first_sync_offline';
      return hasSyncFailed ? 'failed' : 'loading';
    }
    if (!isRemoteDate || remoteTasks) return 'ready';
    if (isOffline || isUnreachableError(remoteQuery.error)) return 'date_offline';
    return remoteQuery.isError ? 'failed' : 'loading';
  }

  const state = getState();
  const hasEntries = state !== 'loading' && state !== 'failed';
  return {
    state,
    entries: hasEntries ? entries : [],
    nextTask,
    isRefreshing: refreshing,
    refresh: onRefresh,
  };
}
