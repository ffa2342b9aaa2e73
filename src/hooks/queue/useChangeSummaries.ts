import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listChangeSummaries, type ChangeSummary } from './changeSummaries';

/** Lists the queued processes and unconfirmed changes in sequence, in the user's words. */
export function useChangeSummaries(): UseQueryResult<ChangeSummary[]> {
  return useLocalQuery('records', ['changeSummaries'], listChangeSummaries);
}
