import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useIsOffline } from '@/hooks/useAccount';
import type { TextMessage } from '@/types/texts';

const REFRESH_INTERVAL_MS = 3_000;

/** Calls `refetchTexts` at an interval for as long as a text on the focused screen awaits its report. */
export function useDeliveryRefresh(texts: TextMessage[], refetchTexts: () => Promise<unknown>): void {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const mountId = useId();
  useQuery({
    queryKey: ['deliveryRefresh', mountId],
    queryFn: () => refetchTexts().then(() => null),
    enabled: isFocused && !isOffline && texts.some(({ status }) => status === 'queued'),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}
