import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from './useSessionState';

/** Ends the session at its expiry time, with or without a connection. */
export function useSessionExpiry(): void {
  const { sessionManager } = useServices();
  const session = useSessionState();

  useEffect(() => {
    if (session.status !== 'signed_in') return;
    const { token, expiryTime } = session.credential;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleExpiry(): void {
      clearTimeout(timer);
      const remainingMs = expiryTime - Date.now();
      if (remainingMs > 0) timer = setTimeout(scheduleExpiry, remainingMs);
      else void sessionManager.expireSession(token);
    }

    scheduleExpiry();
    // Timers do not advance while the phone sleeps.
    const subscription = AppState.addEventListener('change', scheduleExpiry);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [session, sessionManager]);
}
