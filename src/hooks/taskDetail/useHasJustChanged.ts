import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * True for the length of a double tap after `value` changes. Where one button takes the position of
 * another, the second tap would otherwise press it, and Complete is final.
 */
export function useHasJustChanged(value: unknown): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value !== settledValue;
}
