import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmailField } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { SignInFailureBanner } from '@/components/account/SignInFailureBanner';
import { SignOnButton } from '@/components/sso/SignOnButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useHideSplashScreen } from '@/hooks/account/useHideSplashScreen';
import { useSignInForm } from '@/hooks/account/useSignInForm';

/** Keeps the password field, an error and the button above the keyboard. */
const KEYBOARD_CLEARANCE = 150;
/** On a shorter screen, space above the logo would push the sign-on button out of view. */
const MIN_TALL_HEIGHT = 700;

export function SignInScreen({ expiredEmail }: { expiredEmail: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { control, failure, isSubmitting, isSigningOn, setFocus, submitPassword, startSignOn } =
    useSignInForm(expiredEmail);
  useHideSplashScreen();

  return (
    <Screen>
      <ScreenScrollView bottomOffset={KEYBOARD_CLEARANCE}>
        <View
          style={[
            styles.brand,
            { paddingTop: height < MIN_TALL_HEIGHT ? SPACING.small : height * (expiredEmail ? 0.04 : 0.08) },
          ]}
        >
          <Logo />
          <Text variant="wordmark" role="heading" style={styles.wordmark}>
            {t('account.appName')}
          </Text>
          {!expiredEmail && (
            <Text variant="input" color="textSecondary" style={styles.tagline}>
              {t('account.signIn.tagline')}
            </Text>
          )}
        </View>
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

const styles = StyleSheet.create({
  brand: { gap: SPACING.tiny, paddingHorizontal: SPACING.tiny, paddingBottom: 20 },
  wordmark: { marginTop: SPACING.medium },
  tagline: { maxWidth: 290 },
});
