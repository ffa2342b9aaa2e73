import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * True for the length of a double tap after `value` changes. Where one button takes the position of
 * another, the second tap would otherwise press it, and Complete is final. A `previousValue` that differs
 * from `value` makes the mount count as a change.
 */
export function useHasJustChanged(value: unknown, previousValue = value): boolean {
  const [settledValue, setSettledValue] = useState(previousValue);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value !== settledValue;
}
