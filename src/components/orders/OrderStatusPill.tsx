import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { Order } from '@/types/subscribers';

const STATUS_TONES: Record<Order['status'], Tone> = {
  new: 'neutral',
  scheduled: 'neutral',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function OrderStatusPill({ status }: Pick<Order, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`orders.status.${status}`)} />;
}
