import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { UnavailableReason } from '@/utils/devices/deviceAvailability';

interface AvailabilityPillProps {
  isSelected: boolean;
  reason: UnavailableReason | undefined;
  unavailableTone: Tone;
}

export function AvailabilityPill({
  isSelected,
  reason,
  unavailableTone,
}: AvailabilityPillProps): ReactElement {
  const { t } = useTranslation();
  if (reason) return <Pill tone={unavailableTone} label={t(`devices.unavailable.${reason}.label`)} />;
  if (isSelected) return <Pill tone="success" icon={Check} label={t('devices.added')} />;
  return <Pill tone="success" label={t('devices.inStock')} />;
}
