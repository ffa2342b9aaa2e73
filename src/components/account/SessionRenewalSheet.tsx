import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOnButton } from '@/components/sso/SignOnButton';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { useSignInForm } from '@/hooks/account/useSignInForm';
import { useProfile } from '@/hooks/useAccount';
import { PasswordField } from './PasswordField';
import { SignInFailureBanner } from './SignInFailureBanner';

/** Shown for as long as it is mounted, so that the password does not stay in memory. */
export function SessionRenewalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useProfile().user;
  const { control, failure, isSubmitting, isSigningOn, submitPassword, startSignOn } = useSignInForm(
    email,
    () => {
      onClose();
      showToast({ icon: ShieldCheck, message: t('account.renewal.done') });
    },
  );

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('account.renewal.title')}
      message={t('account.renewal.message', { email })}
      footer={<Button label={t('account.renewal.submit')} loading={isSubmitting} onPress={submitPassword} />}
    >
      <PasswordField
        control={control}
        invalid={failure?.reason === 'invalid_credentials'}
        onSubmit={submitPassword}
      />
      {failure && <SignInFailureBanner failure={failure} />}
      {/* In the footer it would leave a small phone no room for the field above the keyboard. */}
      <SignOnButton loading={isSigningOn} onPress={startSignOn} />
    </Sheet>
  );
}
