import { useEffect, useState } from 'react';
import type { Task } from '@/types/api';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * True just after `status` changes. Start, Complete and Next task replace each other in one position, so
 * without a delay the second tap of a double tap would press the next of them.
 */
export function useIsStatusChanging(status: Task['status']): boolean {
  const [settledStatus, setSettledStatus] = useState(status);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStatus(status), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [status]);
  return status !== settledStatus;
}
