import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

export function StorageFailureBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="danger" icon={TriangleAlert} message={t('taskDetail.storage.failed')} />;
}
