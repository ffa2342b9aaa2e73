import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiCall } from '@/services/api/ApiClient';
import { findRecordView, type RecordView } from '@/services/queue/recordViews';
import type { Records, RecordType } from '@/types/records';
import { useAccount, useProfile } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

export interface RecordViewResult<Data> {
  /** Undefined until the record has been read from SQLite or fetched. */
  view: RecordView<Data> | undefined;
  /** Why there is no `view`; null while it is loading. */
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface FetchedRecordViewResult<Data, Response> extends RecordViewResult<Data> {
  remoteQuery: UseQueryResult<Response>;
}

/** Shows the stored record at once, retains it while mounted, and runs `fetchRecord`, which stores its result. */
export function useFetchedRecordView<Type extends RecordType, Response>(
  type: Type,
  id: string,
  fetchRecord: () => Promise<Response>,
): FetchedRecordViewResult<Records[Type], Response> {
  const { synchronizer } = useAccount();
  const { user } = useProfile();
  useEffect(() => synchronizer.retainRecord(id), [synchronizer, id]);

  // A covered form can be removed without showing again, and must not submit its input for a stale record.
  const localQuery = useLocalQuery(
    'records',
    ['view', type, id],
    (sql) => findRecordView(sql, user, type, id),
    { readsWhileCovered: true },
  );
  const remoteQuery = useQuery({
    queryKey: ['remote', type, id],
    queryFn: fetchRecord,
    gcTime: 0,
  });

  return {
    view: localQuery.data ?? undefined,
    error: localQuery.error ?? (localQuery.data === null ? remoteQuery.error : null),
    refetch: () => Promise.all([localQuery.refetch(), remoteQuery.refetch()]),
    remoteQuery,
  };
}

/** Shows the stored record at once, fetches its current state with `call`, and retains it while mounted. */
export function useRecordView<Type extends RecordType>(
  type: Type,
  id: string,
  call: ApiCall<Records[Type]>,
): RecordViewResult<Records[Type]> {
  const { synchronizer } = useAccount();
  return useFetchedRecordView(type, id, () => synchronizer.fetchRecord(type, call));
}
