import { reloadAppAsync } from 'expo';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryLayout } from '@/components/account/RecoveryLayout';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecoveryLayout>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('account.crash.title')}
        message={t('account.crash.message')}
        action={{ label: t('account.crash.reload'), icon: RotateCw, onPress: () => void reloadAppAsync() }}
      />
    </RecoveryLayout>
  );
}
