import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import type { SwapOutcome } from '@/services/devices/swapOutcomes';

export function SwapSummary({ swap: { oldDevice, newDevice, status } }: { swap: SwapOutcome }): ReactElement {
  const { t } = useTranslation();
  const isApplied = status === 'waiting' || status === 'done';
  return (
    <ListCard>
      {oldDevice && (
        <DeviceRow
          device={oldDevice}
          leading={<IconBadge icon={ArrowUpRight} />}
          trailing={<Pill label={t(isApplied ? 'swap.returned' : 'swap.comingOut')} />}
        />
      )}
      <DeviceRow
        device={newDevice}
        leading={<IconBadge icon={ArrowDownLeft} />}
        trailing={
          <Pill
            tone={isApplied ? 'success' : 'neutral'}
            label={t(isApplied ? 'swap.installed' : 'swap.goingIn')}
          />
        }
      />
    </ListCard>
  );
}
