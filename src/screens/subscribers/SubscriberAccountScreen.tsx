import type { ReactElement } from 'react';
import { AccountDetail } from '@/components/subscribers/AccountDetail';
import { PendingRecordScreen } from '@/components/subscribers/PendingRecordScreen';
import { useSubscriberAccount } from '@/hooks/subscribers/useSubscriberAccount';
import type { RootScreenProps } from '@/types/navigation';

export function SubscriberAccountScreen({ route }: RootScreenProps<'SubscriberAccount'>): ReactElement {
  const { view, error, refetch, remoteQuery } = useSubscriberAccount(route.params.subscriberId);
  if (!view)
    return <PendingRecordScreen subject="subscribers" error={error} onRetry={() => void refetch()} />;
  return <AccountDetail view={view} remoteQuery={remoteQuery} />;
}
