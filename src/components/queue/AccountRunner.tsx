import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/hooks/useAccount';

// The default reachability check calls a third party. `ConnectionMonitor` checks the API instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Sends and syncs for as long as it is mounted, following the app's state and the network. */
export function AccountRunner(): null {
  const account = useAccount();

  useEffect(() => {
    account.handleForeground();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') account.handleForeground();
      else account.handleBackground();
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener(() => account.handleNetworkChange());

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      account.handleBackground();
    };
  }, [account]);

  return null;
}
