import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { SignInFailureBanner } from '@/components/account/SignInFailureBanner';
import { SignInHeader } from '@/components/account/SignInHeader';
import { SignOnButton } from '@/components/sso/SignOnButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useHideSplashScreen } from '@/hooks/account/useHideSplashScreen';
import { useSignInForm } from '@/hooks/account/useSignInForm';

/** Keeps the password field, an error and the button above the keyboard. */
const KEYBOARD_CLEARANCE = 150;

export function SignInScreen({ expiredEmail }: { expiredEmail: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control, failure, isSubmitting, isSigningOn, setFocus, submitPassword, startSignOn } =
    useSignInForm(expiredEmail);
  useHideSplashScreen();

  return (
    <Screen>
      <ScreenScrollView bottomOffset={KEYBOARD_CLEARANCE}>
        <SignInHeader compact={Boolean(expiredEmail)} />
        {expiredEmail ? (
          <Banner
            tone="info"
            icon={Clock}
            title={t('account.signIn.expiredTitle')}
            message={t('account.signIn.expiredMessage')}
          />
        ) : null}
        <EmailField control={control} onSubmit={() => setFocus('password')} />
        <PasswordField
          control={control}
          invalid={failure?.reason === 'invalid_credentials'}
          onSubmit={submitPassword}
        />
        {failure && <SignInFailureBanner failure={failure} />}
        <Button label={t('account.signIn.submit')} loading={isSubmitting} onPress={submitPassword} />
        <SignOnButton loading={isSigningOn} onPress={startSignOn} />
      </ScreenScrollView>
    </Screen>
  );
}
