import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketDetail } from '@/components/tickets/TicketDetail';
import { TicketPlaceholder } from '@/components/tickets/TicketPlaceholder';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTicket } from '@/hooks/tickets/useTicket';
import type { RootScreenProps } from '@/types/navigation';

export function TicketDetailScreen({ route, navigation }: RootScreenProps<'TicketDetail'>): ReactElement {
  const { t } = useTranslation();
  const { ticketId, tab = 'details' } = route.params;
  const { view, error, refetch } = useTicket(ticketId);
  if (view)
    return (
      <TicketDetail
        key={ticketId}
        view={view}
        tab={tab}
        onSelectTab={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        onRefresh={refetch}
      />
    );

  return (
    <StackScreen title={t('tickets.title')} onBack={() => navigation.goBack()}>
      <ScreenScrollView>
        <TicketPlaceholder
          ticketId={ticketId}
          error={error}
          onRetry={() => void refetch()}
          onOpenForm={() => navigation.replace('NewTicket', {})}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
