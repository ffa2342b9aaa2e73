import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { lookUpDevice, type LookupResult } from '@/services/devices/deviceQueries';
import type { UnresolvedDevice } from '@/types/drafts';
import type { DeviceTarget } from '@/utils/devices/deviceAvailability';
import { parseLabel } from '@/utils/devices/parseLabel';

export interface LabelResult {
  /** The trimmed text that was scanned or typed. */
  payload: string;
  label: UnresolvedDevice;
  lookup: LookupResult | { status: 'pending' };
}

interface LabelReader {
  /** Newest first, with one result per device however many of its barcodes were read. */
  results: LabelResult[];
  isLookingUp: boolean;
  /** Looks up a label and selects its device if it is available. Returns false if it has no identifier. */
  readLabel(payload: string): boolean;
}

function isSameLabel(left: LabelResult, right: LabelResult): boolean {
  if (left.lookup.status === 'found' && right.lookup.status === 'found')
    return left.lookup.device.id === right.lookup.device.id;
  return left.payload === right.payload;
}

export function useLabelReader(target: DeviceTarget): LabelReader {
  const account = useAccount();
  const { searchLength } = useProfile().tenant.limits;
  const [results, setResults] = useState<LabelResult[]>([]);
  // A lookup outlasts the render that started it. Null after unmount, when its result must select nothing.
  const currentTarget = useRef<DeviceTarget | null>(null);

  useEffect(() => {
    currentTarget.current = target;
    return () => {
      currentTarget.current = null;
    };
  }, [target]);

  function showResult(result: LabelResult): void {
    setResults((current) => [
      result,
      ...current.filter((other) => other.payload !== result.payload && !isSameLabel(other, result)),
    ]);
  }

  function applyLookup(lookup: LookupResult): void {
    const latestTarget = currentTarget.current;
    if (!latestTarget) return;
    const isAvailable = lookup.status === 'found' && !latestTarget.getUnavailableReason(lookup.device);
    if (isAvailable) latestTarget.selectDevice(lookup.device);
    void notificationAsync(isAvailable ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning);
  }

  function readLabel(text: string): boolean {
    const [firstIdentifier, ...otherIdentifiers] = parseLabel(text, searchLength);
    if (firstIdentifier === undefined) return false;

    const payload = text.trim();
    const label: UnresolvedDevice = { identifiers: [firstIdentifier, ...otherIdentifiers] };
    showResult({ payload, label, lookup: { status: 'pending' } });
    void lookUpDevice(account, label.identifiers)
      .catch((): LookupResult => ({ status: 'unverified' }))
      .then((lookup) => {
        showResult({ payload, label, lookup });
        applyLookup(lookup);
      });
    return true;
  }

  return { results, isLookingUp: results.some(({ lookup }) => lookup.status === 'pending'), readLabel };
}
