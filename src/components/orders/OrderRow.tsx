import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import type { OrderSummary } from '@/types/subscribers';
import { joinDetails } from '@/utils/joinDetails';
import type { TextRange } from '@/utils/textRanges';
import { OrderStatusPill } from './OrderStatusPill';

interface OrderRowProps {
  order: OrderSummary;
  /** Makes the row a search result, which highlights this text and names the subscriber. */
  query?: string;
  onPress: () => void;
}

function findNumberRanges(number: string, query: string): TextRange[] {
  const startIndex = number.toLowerCase().indexOf(query.toLowerCase());
  return startIndex < 0 ? [] : [[startIndex, startIndex + query.length]];
}

export function OrderRow({ order, query, onPress }: OrderRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconBadge icon={Package} />}
      title={
        <HighlightedText
          variant="rowTitle"
          text={order.number}
          ranges={query ? findNumberRanges(order.number, query) : []}
        />
      }
      subtitle={joinDetails(order.type, query && order.subscriber.name)}
      trailing={<OrderStatusPill status={order.status} />}
      onPress={onPress}
    />
  );
}
