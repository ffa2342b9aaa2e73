import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Account } from '@/services/session/Account';

export const AccountContext = createContext<Account | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides the account, with a query cache that no other user shares. */
export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribeFromDatabase = account.database.changes.subscribe((topic) => {
      const filters = { queryKey: ['local', topic] };
      // Invalidation alone lets a first fetch finish, although it may have read before this change.
      void queryClient.cancelQueries(filters);
      void queryClient.invalidateQueries(filters);
    });
    const unsubscribeFromConnection = account.connection.isOffline.subscribe((isOffline) => {
      if (!isOffline) void queryClient.invalidateQueries({ queryKey: ['remote'] });
    });

    return () => {
      unsubscribeFromDatabase();
      unsubscribeFromConnection();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
