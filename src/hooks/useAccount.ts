import { use } from 'react';
import { AccountContext } from '@/contexts/AccountProvider';
import type { Account } from '@/services/session/Account';
import type { Profile } from '@/types/api';
import { useObservable } from './useObservable';

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider.');
  return account;
}

export function useProfile(): Profile {
  return useObservable(useAccount().profile);
}

export function useIsOffline(): boolean {
  return useObservable(useAccount().connection.isOffline);
}
