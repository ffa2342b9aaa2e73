import type { ReactElement } from 'react';
import { LaunchGate } from '@/components/account/LaunchGate';
import { AccountProvider } from '@/contexts/AccountProvider';
import { useSessionExpiry } from '@/hooks/account/useSessionExpiry';
import { useSessionState } from '@/hooks/account/useSessionState';
import { RestoreFailedScreen } from '@/screens/account/RestoreFailedScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { RootNavigator } from './RootNavigator';

/** Shows Sign-in, or the app of the signed-in user. */
export function SessionSwitch(): ReactElement | null {
  const session = useSessionState();
  useSessionExpiry();

  switch (session.status) {
    case 'restoring':
      return null;
    case 'restore_failed':
      return <RestoreFailedScreen />;
    case 'signed_out':
      return <SignInScreen expiredEmail={session.expiredEmail} />;
    case 'signed_in':
      return (
        <AccountProvider key={session.account.storageKey} account={session.account}>
          <LaunchGate>
            <RootNavigator />
          </LaunchGate>
        </AccountProvider>
      );
  }
}
