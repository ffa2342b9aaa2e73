import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatDateTime, getDateInZone } from '@/utils/dates';
import { useProfile } from './useAccount';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 15_000;

export interface TenantClock {
  timeZone: string;
  /** The start of the current minute. */
  now: string;
  /** The current date in the tenant's time zone. */
  today: string;
  formatDateTime(instant: string): string;
}

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS);
}

/** Renders again each minute, so that "today" and "overdue" stay true. Call it per screen, not per row. */
export function useTenantClock(): TenantClock {
  const timeZone = useProfile().tenant.timezone;
  const minute = useSyncExternalStore(subscribeToTime, getCurrentMinute);
  return useMemo(() => {
    const now = new Date(minute * MINUTE_MS).toISOString();
    const today = getDateInZone(now, timeZone);
    return { timeZone, now, today, formatDateTime: (instant) => formatDateTime(instant, timeZone, today) };
  }, [minute, timeZone]);
}
