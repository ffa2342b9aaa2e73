import { useEffect, useRef } from 'react';
import { useProfile } from '@/hooks/useAccount';
import type { DeviceSelection } from '@/types/drafts';
import { getUnavailableReason, type DeviceTarget } from '@/utils/devices/deviceAvailability';
import { includesDevice } from '@/utils/devices/matchIdentifiers';
import { useAvailabilityRules } from './useAvailabilityRules';

export interface DeviceListOptions {
  taskId: string;
  devices: DeviceSelection[];
  onChange: (devices: DeviceSelection[]) => void;
  onAddToNote: (text: string) => void;
}

/** Adds each selected device to `devices` once, up to the tenant's limit. */
export function useDeviceListTarget({
  taskId,
  devices,
  onChange,
  onAddToNote,
}: DeviceListOptions): DeviceTarget {
  const { devicesPerTask } = useProfile().tenant.limits;
  const rules = useAvailabilityRules(taskId, { isOntRequired: false });
  // Two lookups can finish before `devices` is rendered again.
  const latestDevices = useRef(devices);
  useEffect(() => {
    latestDevices.current = devices;
  }, [devices]);

  return {
    isSelected: (selection) => includesDevice(devices, selection),
    getUnavailableReason(selection) {
      const isOverLimit = devices.length >= devicesPerTask && !includesDevice(devices, selection);
      return getUnavailableReason(selection, rules) ?? (isOverLimit ? 'limitReached' : undefined);
    },
    selectDevice(selection) {
      const selectedDevices = latestDevices.current;
      if (selectedDevices.length >= devicesPerTask || includesDevice(selectedDevices, selection)) return;
      latestDevices.current = [...selectedDevices, selection];
      onChange(latestDevices.current);
    },
    addToNote: onAddToNote,
  };
}
