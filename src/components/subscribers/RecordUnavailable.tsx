import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { hasProblemCode, isUnreachableError } from '@/services/api/errors';

interface RecordUnavailableProps {
  /** Selects the strings. */
  subject: 'subscribers' | 'orders' | 'taskDetail' | 'tickets';
  error: Error;
  onRetry: () => void;
}

/** Says why a record that is not stored could not be fetched. */
export function RecordUnavailable({ subject, error, onRetry }: RecordUnavailableProps): ReactElement {
  const { t } = useTranslation();
  if (hasProblemCode(error, 'not_found')) {
    return (
      <EmptyState
        icon={SearchX}
        title={t(`${subject}.unavailable.notFoundTitle`)}
        message={t(`${subject}.unavailable.notFoundMessage`)}
      />
    );
  }
  if (!isUnreachableError(error)) return <ErrorState onRetry={onRetry} />;

  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t(`${subject}.unavailable.offlineTitle`)}
      message={t(`${subject}.unavailable.offlineMessage`)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
