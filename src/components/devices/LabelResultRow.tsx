import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import type { LabelResult } from '@/hooks/devices/useLabelReader';
import { useProfile } from '@/hooks/useAccount';
import type { DeviceTarget } from '@/utils/devices/deviceAvailability';
import { getSelectionSerial } from '@/utils/devices/deviceSelection';
import { AvailabilityPill } from './AvailabilityPill';
import { DeviceRow } from './DeviceRow';

interface LabelResultRowProps {
  result: LabelResult;
  target: DeviceTarget;
}

function UnknownLabelRow({ result: { label }, target }: LabelResultRowProps): ReactElement {
  const { t } = useTranslation();
  const [isInNote, setIsInNote] = useState(false);

  function addToNote(): void {
    setIsInNote(true);
    target.addToNote(t('devices.label.noteLine', { serial: getSelectionSerial(label) }));
  }

  return (
    <DeviceRow
      device={label}
      subtitle={t('devices.label.unknown')}
      trailing={
        isInNote ? (
          <Pill icon={Check} label={t('devices.label.inNote')} />
        ) : (
          <Button
            variant="secondary"
            size="compact"
            label={t('devices.label.addToNote')}
            onPress={addToNote}
          />
        )
      }
    />
  );
}

/** Shows what became of one scanned or typed label, and the action that is left for it. */
export function LabelResultRow({ result, target }: LabelResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { devicesPerTask } = useProfile().tenant.limits;
  const { label, lookup } = result;
  if (lookup.status === 'pending') return <DeviceRow device={label} subtitle={t('devices.label.pending')} />;
  if (lookup.status === 'unknown') return <UnknownLabelRow result={result} target={target} />;

  const device = lookup.status === 'found' ? lookup.device : label;
  const reason = target.getUnavailableReason(device);
  const isSelected = target.isSelected(device);
  const pill = <AvailabilityPill isSelected={isSelected} reason={reason} unavailableTone="danger" />;
  if (reason) {
    const explanation = t(`devices.unavailable.${reason}.message`, { limit: devicesPerTask });
    return <DeviceRow device={device} subtitle={explanation} trailing={pill} />;
  }
  if (isSelected || lookup.status === 'found') return <DeviceRow device={device} trailing={pill} />;

  return (
    <DeviceRow
      device={label}
      subtitle={t('devices.label.unverified')}
      trailing={
        <Button
          variant="secondary"
          size="compact"
          label={t('devices.label.keep')}
          onPress={() => target.selectDevice(label)}
        />
      }
    />
  );
}
