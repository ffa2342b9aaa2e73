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
import { TYPOGRAPHY } from '@/constants/theme';
import type { Device } from '@/types/api';
import type { DeviceSelection } from '@/types/drafts';
import { getSelectionSerial, isResolvedDevice } from '@/utils/devices/deviceSelection';
import { SerialText } from './SerialText';

const KIND_ICONS: Record<Device['kind'], LucideIcon> = {
  ONT: HardDrive,
  router: Router,
  STB: Tv,
  other: Box,
};

/** Every glyph of the monospace font is 0.6 em wide. */
const CHARACTER_WIDTH = 0.6 * TYPOGRAPHY.serial.fontSize;
/** Keeps room for the subtitle of a short serial. */
const MIN_CHARACTER_COUNT = 13;

interface DeviceRowProps extends Partial<ComponentProps<typeof ListRow>> {
  device: DeviceSelection;
}

/** Shows a device's icon, serial, kind and model. Any `ListRow` prop replaces its default. */
export function DeviceRow({ device, ...props }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  // An unresolved label in a process that is not sent yet is a `Device` with an empty model.
  const isKnown = isResolvedDevice(device) && device.model !== '';
  const serial = getSelectionSerial(device);
  return (
    <ListRow
      leading={<IconBadge icon={isKnown ? KIND_ICONS[device.kind] : ScanBarcode} />}
      title={<SerialText serial={serial} />}
      minContentWidth={Math.max(serial.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH}
      subtitle={
        isKnown
          ? t('devices.kindAndModel', { kind: t(`devices.kind.${device.kind}`), model: device.model })
          : t('devices.checkedWhenSent')
      }
      {...props}
    />
  );
}
