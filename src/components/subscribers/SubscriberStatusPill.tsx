import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { SubscriberSummary } from '@/types/subscribers';

const STATUS_TONES: Record<SubscriberSummary['status'], Tone> = {
  active: 'success',
  suspended: 'warning',
  cancelled: 'neutral',
};

export function SubscriberStatusPill({ status }: Pick<SubscriberSummary, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`subscribers.status.${status}`)} />;
}
