import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * True for the length of a double tap after `value` changes. Where one button takes the position of
 * another, the second tap would otherwise press it, and Complete is final. A `previousValue` that differs
 * from `value` makes the mount count as a change.
 */
export function useHasJustChanged(value: unknown, previousValue = value): boolean {
  const [lastChange, setLastChange] = useState({ value: previousValue, isRecent: false });
  if (lastChange.value !== value) setLastChange({ value, isRecent: true });

  useEffect(() => {
    if (!lastChange.isRecent) return undefined;
    const timer = setTimeout(() => setLastChange({ ...lastChange, isRecent: false }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [lastChange]);
  return lastChange.isRecent;
}
