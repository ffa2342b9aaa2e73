import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { TicketListState } from '@/hooks/tickets/useTicketList';
import type { TicketFilter } from '@/types/tickets';
import { TicketListSkeleton } from './TicketListSkeleton';

interface TicketListEmptyStateProps {
  state: TicketListState;
  filter: TicketFilter;
  onShowAllStatuses: () => void;
  onRetry: () => void;
}

export function TicketListEmptyState({
  state,
  filter,
  onShowAllStatuses,
  onRetry,
}: TicketListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (state === 'loading') return <TicketListSkeleton cardCount={4} />;
  if (state === 'failed') return <ErrorState onRetry={onRetry} />;

  const action = filter.status && { label: t('tickets.list.showAllStatuses'), onPress: onShowAllStatuses };
  if (state === 'offline')
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('tickets.list.offlineTitle')}
        message={t('tickets.list.offlineMessage')}
        action={action}
      />
    );
  if (filter.searchText !== '')
    return (
      <EmptyState
        icon={SearchX}
        title={t('tickets.list.noMatchTitle')}
        message={t('tickets.list.noMatchMessage')}
        action={action}
      />
    );
  return (
    <EmptyState
      icon={TicketIcon}
      title={t(`tickets.list.empty.${filter.status ?? 'all'}`)}
      message={t('tickets.list.emptyMessage')}
      action={action}
    />
  );
}
