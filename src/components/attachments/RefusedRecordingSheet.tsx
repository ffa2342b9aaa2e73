import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { RefusedRecording } from '@/services/uploads/AttachmentImporter';
import { formatLimits } from '@/utils/attachments/describeAttachment';

/** Stays open until the user has saved a copy of the recording or confirmed that it may be deleted. */
export function RefusedRecordingSheet({ recording }: { recording: RefusedRecording }): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const { attachmentImporter } = useAccount();
  const { size, duration } = formatLimits('video', useProfile().tenant.limits);
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = useMutation({ mutationFn: () => mediaPicker.shareFile(recording.file) });

  function closeSheet(): void {
    // If this fails, the next launch only offers the recording again.
    attachmentImporter.clearRefusedRecording(recording).catch(() => undefined);
  }

  function discardRecording(): void {
    closeSheet();
    mediaPicker.releaseFile(recording.file);
  }

  // The same Sheet asks: iOS presents no modal while it dismisses another.
  if (isConfirming) {
    const keepRecording = (): void => setIsConfirming(false);
    return (
      <Sheet
        visible
        onClose={keepRecording}
        badge={<IconBadge icon={Trash2} tone="danger" />}
        title={t('attachments.recording.discardTitle')}
        message={t('attachments.recording.discardMessage')}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t('queue.action.keep')} onPress={keepRecording} />
            <Button variant="danger" label={t('queue.action.discard')} onPress={discardRecording} />
          </ButtonRow>
        }
      />
    );
  }

  // A shared file is left for the system to remove, because the receiving app may still be reading it.
  const requestClose = sharing.isSuccess ? closeSheet : () => setIsConfirming(true);
  return (
    <Sheet
      visible
      onClose={requestClose}
      badge={<IconBadge icon={Video} tone="warning" />}
      title={t('attachments.recording.title', { limit: recording.reason === 'tooLong' ? duration : size })}
      message={t(sharing.isSuccess ? 'attachments.recording.sharedMessage' : 'attachments.recording.message')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(sharing.isSuccess ? 'attachments.action.done' : 'queue.action.discard')}
            onPress={requestClose}
          />
          <Button label={t('attachments.action.saveCopy')} onPress={sharing.mutate} />
        </ButtonRow>
      }
    >
      {sharing.isError && (
        <Banner tone="danger" icon={CircleAlert} message={t('attachments.recording.shareFailed')} />
      )}
    </Sheet>
  );
}
