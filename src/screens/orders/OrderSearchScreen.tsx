import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { OrderRow } from '@/components/orders/OrderRow';
import { SearchPanel } from '@/components/subscribers/SearchPanel';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { ORDER_SEARCH } from '@/services/subscribers/subscriberQueries';
import type { RootScreenProps } from '@/types/navigation';

export function OrderSearchScreen({ navigation }: RootScreenProps<'OrderSearch'>): ReactElement {
  const { t } = useTranslation();

  function openOrder(orderId: string): void {
    Keyboard.dismiss();
    navigation.navigate('OrderStatus', { orderId });
  }

  return (
    <StackScreen title={t('orders.search.title')} onBack={() => navigation.goBack()}>
      <SearchPanel
        autoFocus
        source={ORDER_SEARCH}
        subject="orders"
        renderRow={(order, query) => (
          <OrderRow key={order.id} order={order} query={query} onPress={() => openOrder(order.id)} />
        )}
      >
        <EmptyState
          icon={PackageSearch}
          title={t('orders.search.prompt.title')}
          message={t('orders.search.prompt.message')}
        />
      </SearchPanel>
    </StackScreen>
  );
}
