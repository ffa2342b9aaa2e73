import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedTaskList } from '@/components/orders/LinkedTaskList';
import { OrderStatusPill } from '@/components/orders/OrderStatusPill';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { PendingRecordScreen } from '@/components/subscribers/PendingRecordScreen';
import { StoredCopyBanner } from '@/components/subscribers/StoredCopyBanner';
import { SubscriberRow } from '@/components/subscribers/SubscriberRow';
import { ListCard } from '@/components/ui/ListCard';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { useOrder } from '@/hooks/orders/useOrder';
import { useSubscriberTaskViews } from '@/hooks/orders/useSubscriberTaskViews';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { RootScreenProps } from '@/types/navigation';
import { applyStoredTasks } from '@/utils/orders/applyStoredTasks';
import { joinDetails } from '@/utils/joinDetails';

export function OrderStatusScreen({ route, navigation }: RootScreenProps<'OrderStatus'>): ReactElement {
  const { t } = useTranslation();
  const clock = useTenantClock();
  const { order: confirmedOrder, error, refetch } = useOrder(route.params.orderId);
  const taskViews = useSubscriberTaskViews(confirmedOrder?.subscriberId);
  const refreshProps = usePullToRefresh(refetch);
  if (!confirmedOrder)
    return <PendingRecordScreen subject="orders" error={error} onRetry={() => void refetch()} />;

  const order = applyStoredTasks(
    confirmedOrder,
    taskViews.map((view) => view.record),
  );
  return (
    <StackScreen
      hasScrollingTitle
      title={order.number}
      subtitle={joinDetails(order.type, order.subscriber.name)}
      trailing={<OrderStatusPill status={order.status} />}
      onBack={() => navigation.goBack()}
    >
      <ScreenScrollView {...refreshProps}>
        <StoredCopyBanner hasFetchFailed={error !== null} onRetry={refreshProps.onRefresh} />
        <OrderTimeline order={order} clock={clock} />
        <LinkedTaskList tasks={order.tasks} taskViews={taskViews} clock={clock} />
        <SectionHeader title={t('orders.subscriber')} />
        <ListCard>
          <SubscriberRow
            subscriber={order.subscriber}
            query=""
            onPress={() => navigation.navigate('SubscriberAccount', { subscriberId: order.subscriberId })}
          />
        </ListCard>
      </ScreenScrollView>
    </StackScreen>
  );
}
