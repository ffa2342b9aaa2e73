import type { Device } from '@/types/api';
import type { DeviceSelection } from '@/types/drafts';
import { isResolvedDevice } from './deviceSelection';

const IDENTIFIER_PRECEDENCE = ['serial', 'ponSerial', 'macAddress'] as const;

export interface IdentifierMatch {
  device: Device;
  field: (typeof IDENTIFIER_PRECEDENCE)[number];
}

/** Returns the exact match that the server prefers: by serial, then PON serial, then MAC address. */
export function findBestMatch(devices: Device[], identifiers: string[]): IdentifierMatch | undefined {
  for (const field of IDENTIFIER_PRECEDENCE) {
    for (const identifier of identifiers) {
      const device = devices.find(
        (candidate) => candidate[field]?.toLowerCase() === identifier.toLowerCase(),
      );
      if (device) return { device, field };
    }
  }
  return undefined;
}

function listIdentifierKeys(selection: DeviceSelection): string[] {
  const identifiers = isResolvedDevice(selection)
    ? IDENTIFIER_PRECEDENCE.flatMap((field) => selection[field] ?? [])
    : selection.identifiers;
  return identifiers.map((identifier) => identifier.toLowerCase());
}

/** An unresolved label is the same device as anything that shares one of its identifiers. */
function isSameDevice(left: DeviceSelection, right: DeviceSelection): boolean {
  if (isResolvedDevice(left) && isResolvedDevice(right)) return left.id === right.id;
  const leftKeys = listIdentifierKeys(left);
  return listIdentifierKeys(right).some((key) => leftKeys.includes(key));
}

export function includesDevice(selections: DeviceSelection[], selection: DeviceSelection): boolean {
  return selections.some((candidate) => isSameDevice(candidate, selection));
}
