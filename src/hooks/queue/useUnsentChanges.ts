import type { LocalDatabase } from '@/database/LocalDatabase';
import { listUnsentChanges } from '@/database/queueQueries';
import { useAccount } from '@/hooks/useAccount';
import { buildLocalQuery, useBuiltLocalQuery, type LocalQuery } from '@/hooks/useLocalQuery';
import type { UnsentChange } from '@/types/queue';

export function buildUnsentChangesQuery(database: LocalDatabase): LocalQuery<UnsentChange[]> {
  return {
    ...buildLocalQuery(database, 'records', ['unsentChanges'], listUnsentChanges),
    structuralSharing: false,
  };
}

/** Lists the queued processes and unconfirmed changes in sequence; undefined while they are being read. */
export function useUnsentChanges(): UnsentChange[] | undefined {
  return useBuiltLocalQuery(buildUnsentChangesQuery(useAccount().database)).data;
}
