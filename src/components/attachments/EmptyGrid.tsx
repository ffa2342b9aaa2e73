import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import type { AttachmentList } from '@/hooks/attachments/useAttachments';
import { useIsOffline } from '@/hooks/useAccount';

const SKELETON_ROW_COUNT = 2;

interface EmptyGridProps {
  status: AttachmentList['status'];
  columnCount: number;
  cellWidth: number;
  onRetry: () => void;
}

export function EmptyGrid({ status, columnCount, cellWidth, onRetry }: EmptyGridProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (status === 'success')
    return (
      <EmptyState
        icon={Images}
        title={t('attachments.empty.title')}
        message={t('attachments.empty.message')}
      />
    );
  if (isOffline)
    return (
      <EmptyState
        icon={CloudOff}
        title={t('attachments.offline.title')}
        message={t('attachments.offline.message')}
      />
    );
  if (status === 'error') return <ErrorState onRetry={onRetry} />;

  const tileSize = Math.floor(cellWidth - SPACING.small);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
        <Skeleton key={index} width={tileSize} height={tileSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.small },
});
