import type { DeviceSelection } from '@/types/drafts';
import { isResolvedDevice } from './deviceSelection';
import { includesDevice } from './matchIdentifiers';

export type UnavailableReason =
  'notOnt' | 'installedHere' | 'installedElsewhere' | 'returned' | 'reserved' | 'limitReached';

export interface AvailabilityRules {
  subscriberId: string | undefined;
  /** The devices in the unsent changes of other tasks. */
  reservedDevices: DeviceSelection[];
  isOntRequired: boolean;
}

/** What the scanner and the search need from the form that receives their devices. */
export interface DeviceTarget {
  isSelected(selection: DeviceSelection): boolean;
  getUnavailableReason(selection: DeviceSelection): UnavailableReason | undefined;
  selectDevice(selection: DeviceSelection): void;
  addToNote(text: string): void;
}

export function getUnavailableReason(
  selection: DeviceSelection,
  { subscriberId, reservedDevices, isOntRequired }: AvailabilityRules,
): UnavailableReason | undefined {
  if (isResolvedDevice(selection)) {
    if (isOntRequired && selection.kind !== 'ONT') return 'notOnt';
    if (selection.state === 'returned') return 'returned';
    if (selection.state === 'installed')
      return selection.subscriberId === subscriberId ? 'installedHere' : 'installedElsewhere';
  }
  return includesDevice(reservedDevices, selection) ? 'reserved' : undefined;
}
