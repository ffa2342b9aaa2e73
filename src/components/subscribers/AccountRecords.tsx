import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { OrderRow } from '@/components/orders/OrderRow';
import { TicketSummaryRow } from '@/components/tickets/TicketSummaryRow';
import { Pill } from '@/components/ui/Pill';
import { useSubscriberTaskViews } from '@/hooks/orders/useSubscriberTaskViews';
import { useOpenTickets } from '@/hooks/tickets/useTicketSummaries';
import type { StoredAccount } from '@/types/subscribers';
import { applyStoredTasks } from '@/utils/orders/applyStoredTasks';
import { AccountSection } from './AccountSection';

/** The sections of an account that list its devices, orders and open tickets. */
export function AccountRecords({ account }: { account: StoredAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storedTasks = useSubscriberTaskViews(account.id).map((view) => view.record);
  const openTickets = useOpenTickets(account);
  return (
    <>
      <AccountSection
        title={t('subscribers.account.devices')}
        emptyMessage={t('subscribers.account.noDevices')}
      >
        {account.devices.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            trailing={<Pill tone="success" label={t('subscribers.account.installed')} />}
          />
        ))}
      </AccountSection>
      <AccountSection
        title={t('subscribers.account.orders')}
        emptyMessage={t('subscribers.account.noOrders')}
      >
        {account.orders.map((order) => (
          <OrderRow
            key={order.id}
            order={applyStoredTasks(order, storedTasks)}
            onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
          />
        ))}
      </AccountSection>
      <AccountSection
        title={t('subscribers.account.openTickets')}
        emptyMessage={t('subscribers.account.noOpenTickets')}
      >
        {openTickets.map((ticket) => (
          <TicketSummaryRow key={ticket.id} ticket={ticket} />
        ))}
      </AccountSection>
    </>
  );
}
