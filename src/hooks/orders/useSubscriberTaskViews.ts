import { useProfile } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listRecordViews, type RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';

/** Lists the stored tasks of a subscriber, with their waiting processes applied. */
export function useSubscriberTaskViews(subscriberId: string | undefined): RecordView<Task>[] {
  const { user } = useProfile();
  const { data } = useLocalQuery('records', ['subscriberTasks', subscriberId], async (sql) => {
    const views = await listRecordViews(sql, user, 'task');
    return views.filter(({ record }) => record.subscriberId === subscriberId);
  });
  return data ?? [];
}
