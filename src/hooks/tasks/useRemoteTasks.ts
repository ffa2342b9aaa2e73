import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/hooks/useAccount';
import { useInvalidateOnWrite } from '@/hooks/useInvalidateOnWrite';
import type { ApiClient } from '@/services/api/ApiClient';
import type { TaskSummary } from '@/types/api';

const QUERY_KEY = ['remote', 'tasksByDate'];

async function fetchTasks(api: ApiClient, date: string, signal: AbortSignal): Promise<TaskSummary[]> {
  const tasks: TaskSummary[] = [];
  let cursor: string | undefined;
  do {
    const query = { date, cursor };
    const page = await api.request((client) => client.GET('/tasks', { params: { query } }), { signal });
    tasks.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return tasks;
}

/** Fetches all of the user's tasks on `date`, and again after each sync or send. */
export function useRemoteTasks(date: string, isEnabled: boolean): UseQueryResult<TaskSummary[]> {
  const { api } = useAccount();
  useInvalidateOnWrite('records', QUERY_KEY);
  return useQuery({
    queryKey: [...QUERY_KEY, date],
    queryFn: ({ signal }) => fetchTasks(api, date, signal),
    enabled: isEnabled,
  });
}
