import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { hasProblemCode, isUnreachableError } from '@/services/api/errors';

interface TaskUnavailableProps {
  error: Error;
  onRetry: () => void;
}

export function TaskUnavailable({ error, onRetry }: TaskUnavailableProps): ReactElement {
  const { t } = useTranslation();
  if (hasProblemCode(error, 'not_found'))
    return (
      <EmptyState
        icon={SearchX}
        title={t('taskDetail.unavailable.notFoundTitle')}
        message={t('taskDetail.unavailable.notFoundMessage')}
      />
    );
  if (!isUnreachableError(error)) return <ErrorState onRetry={onRetry} />;

  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('taskDetail.unavailable.offlineTitle')}
      message={t('taskDetail.unavailable.offlineMessage')}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
