import { useIsInBackground } from './useIsInBackground';
import { useIsPushConnected } from './usePushRegistration';

const POLL_INTERVAL_MS = 60_000;

type PollInterval = (query: { state: { status: string } }) => number | false;

/** Returns a `refetchInterval` that polls while no push messages arrive, and after a failed fetch. */
export function usePollInterval(): PollInterval {
  const isInBackground = useIsInBackground();
  const isConnected = useIsPushConnected();
  return ({ state }) => !isInBackground && (!isConnected || state.status === 'error') && POLL_INTERVAL_MS;
}
