import NetInfo from '@react-native-community/netinfo';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Account } from '@/services/session/Account';

export const AccountContext = createContext<Account | null>(null);

// The default reachability check calls a third party. `ConnectionMonitor` checks the API instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Runs the account for as long as it is mounted, with a query cache that no other user shares. */
export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    account.handleForeground();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') account.handleForeground();
      else account.handleBackground();
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener(() => account.handleNetworkChange());
    const unsubscribeFromDatabase = account.database.changes.subscribe((topic) => {
      const filters = { queryKey: ['local', topic] };
      // Invalidation alone lets a first fetch finish, although it may have read before this change.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    });
    const unsubscribeFromConnection = account.connection.isOffline.subscribe((isOffline) => {
      if (!isOffline) void queryClient.invalidateQueries({ queryKey: ['remote'] });
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromDatabase();
      unsubscribeFromConnection();
      account.handleBackground();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
