import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { TicketStatus } from '@/types/tickets';
import { STATUS_TONES } from './ticketAppearance';

export function TicketStatusPill({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`tickets.status.${status}`)} tone={STATUS_TONES[status]} />;
}
