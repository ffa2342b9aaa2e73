import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useServices } from '@/hooks/useServices';
import type { StoragePath } from '@/services/platform/FileStorage';
import type { AttachmentFile } from '@/types/attachments';
import { KIND_ICONS } from './kindIcons';

interface DocumentPreviewProps {
  attachment: AttachmentFile;
  path: StoragePath;
}

export function DocumentPreview({ attachment, path }: DocumentPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { mutate: openViewer, isError } = useMutation({
    mutationFn: () => fileStorage.openInViewer(path, attachment.mime),
  });

  useEffect(() => {
    // iOS cannot present its viewer while this preview is still sliding in, so there the user opens it.
    if (Platform.OS === 'android') openViewer();
  }, [openViewer]);

  return (
    <ScreenScrollView>
      <EmptyState
        icon={KIND_ICONS.document}
        tone={isError ? 'danger' : 'info'}
        title={attachment.fileName}
        message={isError ? t('attachments.preview.noViewer') : undefined}
        action={{ label: t('attachments.preview.open'), icon: ExternalLink, onPress: openViewer }}
      />
    </ScreenScrollView>
  );
}
