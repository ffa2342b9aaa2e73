import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import type { SessionState } from '@/services/session/SessionManager';

export function useSessionState(): SessionState {
  return useObservable(useServices().sessionManager.state);
}
