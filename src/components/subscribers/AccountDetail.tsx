import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutageBanner } from '@/components/events/OutageBanner';
import { BlockingChangeBanner } from '@/components/queue/BlockingChangeBanner';
import { MessageHistory } from '@/components/texts/MessageHistory';
import { TextButton } from '@/components/texts/TextButton';
import { TextRefusalNotice } from '@/components/texts/TextRefusalNotice';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRememberSubscriber } from '@/hooks/subscribers/useRecentSubscribers';
import { useDeliveryRefresh } from '@/hooks/texts/useDeliveryRefresh';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { RecordView } from '@/services/queue/recordViews';
import type { StoredAccount, Subscriber } from '@/types/subscribers';
import { AccountRecords } from './AccountRecords';
import { ContactCard } from './ContactCard';
import { PlanCard } from './PlanCard';
import { StoredCopyBanner } from './StoredCopyBanner';
import { SubscriberStatusPill } from './SubscriberStatusPill';

interface AccountDetailProps {
  view: RecordView<StoredAccount>;
  remoteQuery: UseQueryResult<Subscriber>;
}

export function AccountDetail({ view, remoteQuery }: AccountDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  // Regular buttons would stack on a narrow screen, but only they scale to 200% in a footer.
  const buttonSize = useIsNarrowScreen() && !isLargeText ? 'compact' : 'regular';
  const { record: account, blockingChange } = view;
  const refreshProps = usePullToRefresh(remoteQuery.refetch);
  useRememberSubscriber(account.id);
  useDeliveryRefresh(account.texts, remoteQuery.refetch);

  return (
    <StackScreen
      hasScrollingTitle
      title={account.name}
      subtitle={t('subscribers.account.number', { accountNo: account.accountNo })}
      trailing={<SubscriberStatusPill status={account.status} />}
      onBack={() => navigation.goBack()}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            size={buttonSize}
            icon={Plus}
            label={t('subscribers.account.newTicket')}
            onPress={() => navigation.navigate('NewTicket', { subscriberId: account.id })}
          />
          <TextButton size={buttonSize} subscriber={account} />
        </ButtonRow>
      }
    >
      <ScreenScrollView {...refreshProps}>
        <StoredCopyBanner hasFetchFailed={remoteQuery.isError} onRetry={refreshProps.onRefresh} />
        {blockingChange && <BlockingChangeBanner change={blockingChange} />}
        <OutageBanner groupId={account.groupId} />
        <PlanCard plan={account.plan} remoteQuery={remoteQuery} />
        <ContactCard account={account} />
        <TextRefusalNotice subscriber={account} />
        <AccountRecords account={account} />
        <MessageHistory texts={account.texts} />
      </ScreenScrollView>
    </StackScreen>
  );
}
