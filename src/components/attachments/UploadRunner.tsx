import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import type { ToastCardProps } from '@/components/ui/ToastCard';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useObservable } from '@/hooks/useObservable';
import type { ImportResult } from '@/services/uploads/AttachmentImporter';
import type { AttachmentParent, AttachmentView } from '@/types/attachments';
import { describeRefusals, formatUploadTitle } from '@/utils/attachments/describeAttachment';
import { openAttachments } from '@/utils/attachments/openAttachments';
import { RefusedRecordingSheet } from './RefusedRecordingSheet';

/** Recovers an interrupted capture, removes discarded files, and announces a refusal or a failed upload on any screen. */
export function UploadRunner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attachmentImporter, uploadWorker } = useAccount();
  const { limits } = useProfile().tenant;
  const changeCount = useUnsentChanges()?.length;
  const recording = useObservable(attachmentImporter.refusedRecording);

  function buildOpenAction(parent: AttachmentParent): ToastCardProps['action'] {
    return { label: t('queue.action.open'), onPress: () => openAttachments(navigation, parent) };
  }

  function showPickFailure(): void {
    showToast({ icon: TriangleAlert, message: t('attachments.pickFailed') });
  }

  function showRefusals({ parent, refusals, unstoredFiles }: ImportResult): void {
    if (refusals.length === 0) return;
    const retryAction = {
      label: t('queue.action.retry'),
      onPress: () =>
        void attachmentImporter.importFiles(parent, unstoredFiles).then(showRefusals, showPickFailure),
    };
    const action = unstoredFiles.length > 0 ? retryAction : buildOpenAction(parent);
    showToast({ icon: TriangleAlert, message: describeRefusals(refusals, limits), action });
  }

  const announceRefusals = useEffectEvent(showRefusals);
  const announcePickFailure = useEffectEvent(showPickFailure);

  const announceRecovery = useEffectEvent((result: ImportResult | undefined) => {
    if (!result) return;
    const { parent, addedCount } = result;
    const action = buildOpenAction(parent);
    if (addedCount > 0)
      showToast({ icon: CircleCheck, message: t('attachments.recovered', { count: addedCount }), action });
    showRefusals(result);
  });

  const announceFailure = useEffectEvent((upload: AttachmentView) => {
    void notificationAsync(NotificationFeedbackType.Error);
    // These screens show the failure themselves.
    const routeName = navigation.getState()?.routes.at(-1)?.name;
    if (routeName === 'OfflineQueue' || routeName === 'TaskAttachments') return;
    showToast({
      icon: TriangleAlert,
      message: t('attachments.failure.toast', { title: formatUploadTitle(upload) }),
      action: { label: t('queue.action.open'), onPress: () => navigation.navigate('OfflineQueue') },
    });
  });

  useEffect(
    () => attachmentImporter.backgroundResults.subscribe((result) => announceRefusals(result)),
    [attachmentImporter],
  );

  useEffect(() => {
    attachmentImporter.recoverFiles().then(
      (result) => announceRecovery(result),
      () => announcePickFailure(),
    );
    return uploadWorker.failures.subscribe((upload) => announceFailure(upload));
  }, [attachmentImporter, uploadWorker]);

  useEffect(() => {
    // A Discard changes `changeCount`. A file that cannot be deleted now is tried again at the next change.
    attachmentImporter.removeUnreferencedFiles().catch(() => undefined);
  }, [attachmentImporter, changeCount]);

  return recording ? <RefusedRecordingSheet key={recording.file.id} recording={recording} /> : null;
}
