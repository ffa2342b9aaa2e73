import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { SignInFailure } from '@/hooks/account/useSignInForm';

export function SignInFailureBanner({ failure }: { failure: SignInFailure }): ReactElement {
  const { t } = useTranslation();
  switch (failure.reason) {
    case 'offline':
      return <Banner alert tone="warning" icon={CloudOff} message={t('account.signIn.offline')} />;
    case 'rate_limited':
      return (
        <Banner
          tone="danger"
          icon={Hourglass}
          message={t('account.signIn.rateLimited', { count: failure.retryAfterMinutes })}
        />
      );
    case 'invalid_credentials':
      return <Banner tone="danger" icon={CircleAlert} message={t('account.signIn.invalidCredentials')} />;
    case 'sign_on':
      return failure.refusal === 'cancelled' ? (
        <Banner alert tone="info" icon={Info} message={t('sso.failure.cancelled')} />
      ) : (
        <Banner tone="danger" icon={CircleAlert} message={t(`sso.failure.${failure.refusal}`)} />
      );
    case 'unknown':
      return <Banner tone="danger" icon={CircleAlert} message={t('account.signIn.failed')} />;
  }
}
