import type { Device } from '@/types/api';
import type { DeviceSelection } from '@/types/drafts';

export function isResolvedDevice(selection: DeviceSelection): selection is Device {
  return 'id' in selection;
}

export function getSelectionSerial(selection: DeviceSelection): string {
  return isResolvedDevice(selection) ? selection.serial : selection.identifiers[0];
}

/** Returns the device as it will be once installed. An unresolved label has an empty `model`. */
export function buildInstalledDevice(selection: DeviceSelection, subscriberId: string): Device {
  if (isResolvedDevice(selection)) return { ...selection, state: 'installed', subscriberId };
  const serial = getSelectionSerial(selection);
  return {
    id: serial,
    serial,
    ponSerial: null,
    macAddress: null,
    model: '',
    kind: 'other',
    state: 'installed',
    subscriberId,
  };
}
