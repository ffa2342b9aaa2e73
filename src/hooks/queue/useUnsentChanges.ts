import { listUnsentChanges } from '@/database/queueQueries';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { UnsentChange } from '@/types/queue';

/** Lists the queued processes and unconfirmed changes in sequence; undefined while they are being read. */
export function useUnsentChanges(): UnsentChange[] | undefined {
  return useLocalQuery('records', ['unsentChanges'], listUnsentChanges).data;
}
