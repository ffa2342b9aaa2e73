import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { hasProblemCode, isUnreachableError } from '@/services/api/errors';

export function TenantLoadError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (hasProblemCode(error, 'forbidden')) {
    return (
      <EmptyState icon={Lock} title={t('tenant.forbidden.title')} message={t('tenant.forbidden.message')} />
    );
  }
  if (!isUnreachableError(error)) return <ErrorState onRetry={onRetry} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('tenant.offline.title')}
      message={t('tenant.offline.message')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
