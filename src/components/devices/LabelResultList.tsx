import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { LiveRegion } from '@/components/ui/LiveRegion';
import type { LabelResult } from '@/hooks/devices/useLabelReader';
import { i18n } from '@/locales/i18n';
import type { DeviceTarget } from '@/utils/devices/deviceAvailability';
import { getSelectionSerial } from '@/utils/devices/deviceSelection';
import { joinDetails } from '@/utils/joinDetails';
import { LabelResultRow } from './LabelResultRow';

interface LabelResultListProps {
  results: LabelResult[];
  target: DeviceTarget;
}

/** A pending lookup has no announcement, so that each label is announced once. */
function buildAnnouncement({ label, lookup }: LabelResult, target: DeviceTarget): string | undefined {
  if (lookup.status === 'pending') return undefined;
  const device = lookup.status === 'found' ? lookup.device : label;
  const serial = getSelectionSerial(device);
  const reason = target.getUnavailableReason(device);
  if (reason) return joinDetails(serial, i18n.t(`devices.unavailable.${reason}.label`));
  if (lookup.status === 'found' || target.isSelected(device))
    return joinDetails(serial, i18n.t('devices.added'));
  return joinDetails(serial, i18n.t(`devices.label.${lookup.status}`));
}

export function LabelResultList({ results, target }: LabelResultListProps): ReactElement | null {
  const [newestResult] = results;
  if (!newestResult) return null;
  return (
    <LiveRegion announcement={buildAnnouncement(newestResult, target)}>
      <ListCard>
        {results.map((result) => (
          <LabelResultRow key={result.payload} result={result} target={target} />
        ))}
      </ListCard>
    </LiveRegion>
  );
}
