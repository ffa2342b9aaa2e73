import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullScreenModal } from '@/components/devices/FullScreenModal';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Pill } from '@/components/ui/Pill';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAttachmentContent } from '@/hooks/attachments/useAttachmentFiles';
import { useIsOffline } from '@/hooks/useAccount';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { AttachmentView } from '@/types/attachments';
import { formatSize, formatTransferredSize } from '@/utils/attachments/describeAttachment';
import { joinDetails } from '@/utils/joinDetails';
import { DocumentPreview } from './DocumentPreview';
import { useUploadStatus } from './useUploadStatus';
import { VideoPreview } from './VideoPreview';
import { ZoomablePhoto } from './ZoomablePhoto';

interface AttachmentPreviewProps {
  attachment: AttachmentView;
  onClose: () => void;
}

function PreviewContent({ attachment }: Pick<AttachmentPreviewProps, 'attachment'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { query, receivedBytes } = useAttachmentContent(attachment);
  const { kind, mime, fileName, sizeBytes } = attachment;
  const { data: file } = query;

  if (file && kind === 'video') return <VideoPreview key={file.uri} uri={file.uri} label={fileName} />;
  if (file && mime.startsWith('image/')) return <ZoomablePhoto uri={file.uri} label={fileName} />;
  if (file) return <DocumentPreview attachment={attachment} path={file.path} />;
  return (
    <ScreenScrollView>
      {query.isPending && (
        <EmptyState
          icon={Download}
          tone="info"
          title={t('attachments.preview.downloading')}
          message={formatTransferredSize(receivedBytes, sizeBytes)}
        />
      )}
      {query.isError && isOffline && (
        <EmptyState
          icon={CloudOff}
          title={t('attachments.preview.offlineTitle')}
          message={t('attachments.preview.offlineMessage')}
        />
      )}
      {query.isError && !isOffline && <ErrorState onRetry={() => void query.refetch()} />}
    </ScreenScrollView>
  );
}

export function AttachmentPreview({ attachment, onClose }: AttachmentPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTenantClock();
  const status = useUploadStatus(attachment);
  const { kind, fileName, createdAt, sizeBytes } = attachment;

  return (
    <FullScreenModal label={fileName} onClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <StackScreen
          title={t(`attachments.kind.${kind}`)}
          subtitle={joinDetails(formatDateTime(createdAt), formatSize(sizeBytes))}
          trailing={<Pill {...status} />}
          backVariant="close"
          onBack={onClose}
        >
          <PreviewContent attachment={attachment} />
        </StackScreen>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
