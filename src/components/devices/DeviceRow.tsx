import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Router from 'lucide-react-native/icons/router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Tv from 'lucide-react-native/icons/tv';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import type { Device } from '@/types/api';
import type { DeviceSelection } from '@/types/drafts';
import { getSelectionSerial, isResolvedDevice } from '@/utils/devices/deviceSelection';

const KIND_ICONS: Record<Device['kind'], LucideIcon> = {
  ONT: HardDrive,
  router: Router,
  STB: Tv,
  other: Box,
};

interface DeviceRowProps extends Partial<ComponentProps<typeof ListRow>> {
  device: DeviceSelection;
}

/** Shows a device's icon, serial, kind and model. Any `ListRow` prop replaces its default. */
export function DeviceRow({ device, ...props }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  // An unresolved label in a process that is not sent yet is a `Device` with an empty model.
  const isKnown = isResolvedDevice(device) && device.model !== '';
  return (
    <ListRow
      leading={<IconBadge icon={isKnown ? KIND_ICONS[device.kind] : ScanBarcode} />}
      title={getSelectionSerial(device)}
      titleVariant="serial"
      subtitle={
        isKnown
          ? t('devices.kindAndModel', { kind: t(`devices.kind.${device.kind}`), model: device.model })
          : t('devices.checkedWhenSent')
      }
      {...props}
    />
  );
}
