import { useEffect } from 'react';
import { useSessionState } from '@/hooks/account/useSessionState';
import { useIsOffline } from '@/hooks/useAccount';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { useIsInBackground } from './useIsInBackground';

export function useIsPushConnected(): boolean {
  return useObservable(useServices().pushService.isConnected);
}

/** Registers the current token while the app is open and online, so a returning signal waits for no backoff. */
export function usePushRegistration(): void {
  const { pushService } = useServices();
  const session = useSessionState();
  const isInBackground = useIsInBackground();
  const isOffline = useIsOffline();
  const token = session.status === 'signed_in' ? session.credential.token : undefined;

  useEffect(
    () => (token && !isInBackground && !isOffline ? pushService.register(token) : undefined),
    [pushService, token, isInBackground, isOffline],
  );
}
