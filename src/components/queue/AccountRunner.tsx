import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToNetworkChanges } from '@/hooks/networkState';
import { useAccount } from '@/hooks/useAccount';

/** Sends and syncs for as long as it is mounted, following the app's state and the network. */
export function AccountRunner(): null {
  const account = useAccount();

  useEffect(() => {
    account.handleForeground();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') account.handleForeground();
      else account.handleBackground();
    });
    const unsubscribeFromNetwork = subscribeToNetworkChanges(() => account.handleNetworkChange());

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      account.handleBackground();
    };
  }, [account]);

  return null;
}
