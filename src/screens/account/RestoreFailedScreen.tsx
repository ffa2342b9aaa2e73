import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryLayout } from '@/components/account/RecoveryLayout';
import { ErrorState } from '@/components/ui/ErrorState';
import { useServices } from '@/hooks/useServices';

export function RestoreFailedScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  return (
    <RecoveryLayout>
      <ErrorState
        title={t('account.restore.title')}
        message={t('account.restore.message')}
        onRetry={() => void sessionManager.restoreSession()}
      />
    </RecoveryLayout>
  );
}
