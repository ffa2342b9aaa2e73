import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// The default reachability check calls a third party. `ConnectionMonitor` checks the API instead.
// Metro evaluates a module at its first use, so only this module may import NetInfo.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns the function that unsubscribes. */
export function subscribeToNetworkChanges(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}

export function useHasNoNetwork(): boolean {
  return useNetInfo().isConnected === false;
}
