import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '@/components/attachments/kindIcons';
import { CardSegment } from '@/components/ui/CardSegment';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useUploadProgress } from '@/hooks/attachments/useUploads';
import { useIsOffline } from '@/hooks/useAccount';
import {
  formatPercent,
  formatTransferredSize,
  formatUploadTitle,
} from '@/utils/attachments/describeAttachment';
import { joinDetails } from '@/utils/joinDetails';
import type { UploadItem } from './queueItems';

export function UploadRow({ item, onPress }: { item: UploadItem; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { upload, isFirst, isLast } = item;
  const { isSending, sentBytes } = useUploadProgress(upload);
  const hasStarted = isSending || sentBytes > 0;
  const tone = hasStarted ? 'info' : 'warning';

  return (
    <CardSegment testID="waiting-upload" isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<IconBadge icon={KIND_ICONS[upload.kind]} tone={tone} />}
        title={formatUploadTitle(upload)}
        subtitle={joinDetails(
          formatTransferredSize(sentBytes, upload.sizeBytes),
          isOffline && t('attachments.queue.resumesOnline'),
        )}
        trailing={
          <Pill
            tone={tone}
            label={hasStarted ? formatPercent(sentBytes, upload.sizeBytes) : t('attachments.state.pending')}
          />
        }
        onPress={onPress}
      />
    </CardSegment>
  );
}
