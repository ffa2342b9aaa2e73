import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAccount, useProfile } from '@/hooks/useAccount';
import type { AttachmentView } from '@/types/attachments';
import { describeUploadFailure, formatSize, formatUploadTitle } from '@/utils/attachments/describeAttachment';
import { joinDetails } from '@/utils/joinDetails';
import { KIND_ICONS } from './kindIcons';

interface FailedUploadCardProps {
  upload: AttachmentView;
  onOpen: () => void;
}

export function FailedUploadCard({ upload, onOpen }: FailedUploadCardProps): ReactElement {
  const { t } = useTranslation();
  const { uploadWorker } = useAccount();
  const { limits } = useProfile().tenant;
  const [isConfirming, setIsConfirming] = useState(false);

  function discardUpload(): void {
    setIsConfirming(false);
    void runQueueAction(() => uploadWorker.discardUpload(upload));
  }

  return (
    <Card testID="failed-upload" style={styles.card}>
      <ListRow
        leading={<IconBadge icon={KIND_ICONS[upload.kind]} tone="danger" />}
        title={formatUploadTitle(upload)}
        subtitle={joinDetails(upload.fileName, formatSize(upload.sizeBytes))}
        onPress={onOpen}
        style={styles.heading}
      />
      <Text color="textSecondary">{describeUploadFailure(upload, limits)}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          label={t('queue.action.retry')}
          onPress={() => void runQueueAction(() => uploadWorker.retryUpload(upload.id))}
        />
        <Button
          variant="danger"
          size="compact"
          label={t('queue.action.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={Trash2}
        title={t('attachments.discard.title')}
        message={t('attachments.discard.message')}
        confirmLabel={t('queue.action.discard')}
        cancelLabel={t('queue.action.keep')}
        onConfirm={discardUpload}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 }, heading: { paddingVertical: 0 } });
