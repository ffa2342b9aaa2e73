import { useTranslation } from 'react-i18next';
import { useLastSyncTime } from '@/hooks/useLastSyncTime';
import { useTenantClock } from '@/hooks/useTenantClock';

/** Returns "Last synced 9:12 AM"; undefined while the time is being read. */
export function useLastSyncLabel(): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime } = useTenantClock();
  const lastSyncTime = useLastSyncTime();
  if (lastSyncTime === undefined) return undefined;
  return lastSyncTime
    ? t('queue.lastSynced', { time: formatDateTime(lastSyncTime) })
    : t('queue.neverSynced');
}
