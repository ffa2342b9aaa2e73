import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockingChangeBanner } from '@/components/queue/BlockingChangeBanner';
import { RecordUnavailable } from '@/components/subscribers/RecordUnavailable';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { RADII, SIZES } from '@/constants/theme';
import { useRolledBackTickets } from '@/hooks/tickets/useRolledBackTickets';
import { useDraftKeys } from '@/hooks/useDraftKeys';

interface TicketPlaceholderProps {
  ticketId: string;
  error: Error | null;
  onRetry: () => void;
  onOpenForm: () => void;
}

/** Stands in for a ticket that is loading, is unavailable, or whose creation was rolled back or discarded. */
export function TicketPlaceholder({
  ticketId,
  error,
  onRetry,
  onOpenForm,
}: TicketPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const creation = useRolledBackTickets().find(({ recordId }) => recordId === ticketId);
  const isDiscarded = useDraftKeys().some(
    ({ recordId, formName }) => recordId === ticketId && formName === 'newTicket',
  );

  if (creation) return <BlockingChangeBanner change={creation} />;
  if (isDiscarded)
    return (
      <EmptyState
        icon={Undo2}
        title={t('tickets.detail.discardedTitle')}
        message={t('tickets.detail.discardedMessage')}
        action={{ label: t('tickets.detail.openForm'), onPress: onOpenForm }}
      />
    );
  if (error) return <RecordUnavailable subject="tickets" error={error} onRetry={onRetry} />;
  return (
    <>
      <Skeleton height={SIZES.touchTarget} radius={RADII.round} />
      <Skeleton width={64} height={14} />
      <Skeleton height={SIZES.touchTarget} radius={RADII.round} />
      <Skeleton width={64} height={14} />
      <Skeleton height={SIZES.touchTarget} radius={RADII.round} />
      <SkeletonRows rowCount={2} />
    </>
  );
}
