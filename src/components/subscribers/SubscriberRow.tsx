import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { ListRow } from '@/components/ui/ListRow';
import type { SubscriberSummary } from '@/types/subscribers';
import { describeMatch } from '@/utils/subscribers/describeMatch';
import { SubscriberStatusPill } from './SubscriberStatusPill';

interface SubscriberRowProps {
  subscriber: SubscriberSummary;
  /** The search text to highlight. */
  query: string;
  onPress: () => void;
}

export function SubscriberRow({ subscriber, query, onPress }: SubscriberRowProps): ReactElement {
  const { name, details } = describeMatch(subscriber, query);
  return (
    <ListRow
      leading={<Avatar name={subscriber.name} />}
      title={<HighlightedText variant="rowTitle" {...name} />}
      subtitle={<HighlightedText variant="metadata" color="textMuted" {...details} />}
      trailing={<SubscriberStatusPill status={subscriber.status} />}
      onPress={onPress}
    />
  );
}
