import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useRecentSubscribers } from '@/hooks/subscribers/useRecentSubscribers';
import { SUBSCRIBER_SEARCH } from '@/services/subscribers/subscriberQueries';
import type { SubscriberSummary } from '@/types/subscribers';
import { SearchPanel } from './SearchPanel';
import { SubscriberRow } from './SubscriberRow';

interface SubscriberPickerProps {
  onSelect: (subscriber: SubscriberSummary) => void;
}

/** Searches subscribers, and lists the recent ones before the user types. It fills the body of a screen. */
export function SubscriberPicker({ onSelect }: SubscriberPickerProps): ReactElement {
  const { t } = useTranslation();
  const recentSubscribers = useRecentSubscribers();

  function selectSubscriber(subscriber: SubscriberSummary): void {
    Keyboard.dismiss();
    onSelect(subscriber);
  }

  function renderRow(subscriber: SubscriberSummary, query: string): ReactElement {
    return (
      <SubscriberRow
        key={subscriber.id}
        subscriber={subscriber}
        query={query}
        onPress={() => selectSubscriber(subscriber)}
      />
    );
  }

  function renderRecentSubscribers(): ReactElement {
    if (!recentSubscribers) return <SkeletonRows />;
    if (recentSubscribers.length === 0) {
      return (
        <EmptyState
          icon={UserSearch}
          title={t('subscribers.search.prompt.title')}
          message={t('subscribers.search.prompt.message')}
        />
      );
    }
    return (
      <>
        <SectionHeader title={t('subscribers.search.recent')} />
        <ListCard>{recentSubscribers.map((subscriber) => renderRow(subscriber, ''))}</ListCard>
      </>
    );
  }

  return (
    <SearchPanel source={SUBSCRIBER_SEARCH} subject="subscribers" renderRow={renderRow}>
      {renderRecentSubscribers()}
    </SearchPanel>
  );
}
