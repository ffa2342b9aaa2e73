import { useNavigation } from '@react-navigation/native';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { TicketSummary } from '@/types/tickets';
import { joinDetails } from '@/utils/queue/joinDetails';
import { STATUS_TONES } from './ticketAppearance';
import { TicketStatusPill } from './TicketStatusPill';

/** A ticket in the list of another record. It opens the ticket. */
export function TicketSummaryRow({ ticket }: { ticket: TicketSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useTenantClock();
  const { id, subject, status, priority, createdAt } = ticket;
  return (
    <ListRow
      leading={<IconBadge icon={TicketIcon} tone={STATUS_TONES[status]} />}
      title={subject}
      subtitle={joinDetails(priority === 'high' && t('tickets.highPriority'), formatDateTime(createdAt))}
      trailing={<TicketStatusPill status={status} />}
      chevron
      onPress={() => navigation.navigate('TicketDetail', { ticketId: id })}
    />
  );
}
