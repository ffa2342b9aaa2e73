import { useProfile } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listTaskProjectionViews, type RecordView } from '@/services/queue/recordViews';
import type { TaskProjection } from '@/types/records';

/** Lists the stored tasks of a subscriber, with their waiting processes applied. */
export function useSubscriberTaskViews(subscriberId: string | undefined): RecordView<TaskProjection>[] {
  const { user } = useProfile();
  const { data } = useLocalQuery('records', ['subscriberTasks', subscriberId], async (sql) => {
    const views = await listTaskProjectionViews(sql, user);
    return views.filter(({ record }) => record.subscriberId === subscriberId);
  });
  return data ?? [];
}
