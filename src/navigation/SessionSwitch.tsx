import { useEffect, type ReactElement } from 'react';
import { AccountProvider } from '@/contexts/AccountProvider';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/hooks/useServices';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { RootNavigator } from './RootNavigator';

/** Shows Sign-in, or the app of the signed-in user. */
export function SessionSwitch(): ReactElement | null {
  const { sessionManager } = useServices();
  const session = useObservable(sessionManager.state);

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  if (session.status === 'restoring') return null;
  if (session.status !== 'signed_in') return <SignInScreen />;
  return (
    <AccountProvider key={session.account.storageKey} account={session.account}>
      <RootNavigator />
    </AccountProvider>
  );
}
