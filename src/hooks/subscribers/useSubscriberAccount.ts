import { useAccount } from '@/hooks/useAccount';
import { useFetchedRecordView, type FetchedRecordViewResult } from '@/hooks/useRecordView';
import type { StoredAccount, Subscriber } from '@/types/subscribers';

/** `view` holds the stored account. Only `remoteQuery` holds financial fields, and only while mounted. */
export function useSubscriberAccount(
  subscriberId: string,
): FetchedRecordViewResult<StoredAccount, Subscriber> {
  const { synchronizer } = useAccount();
  return useFetchedRecordView('subscriber', subscriberId, () => synchronizer.fetchAccount(subscriberId));
}
