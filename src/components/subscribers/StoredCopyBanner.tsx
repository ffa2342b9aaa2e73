import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/hooks/useAccount';

interface StoredCopyBannerProps {
  hasFetchFailed: boolean;
  onRetry: () => void;
}

/** Says that the screen may be out of date, or renders nothing. */
export function StoredCopyBanner({ hasFetchFailed, onRetry }: StoredCopyBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline)
    return <Banner tone="warning" icon={CloudOff} message={t('subscribers.storedCopy.offline')} />;
  if (!hasFetchFailed) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={t('subscribers.storedCopy.fetchFailed')}
      onPress={onRetry}
    />
  );
}
