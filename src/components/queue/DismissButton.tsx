import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/showToast';
import type { ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { RemovedChangeList } from './RemovedChangeList';

export function DismissButton({ summary }: { summary: ChangeSummary }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissal = useMutation({
    mutationFn: () => account.processor.dismissChange(summary.change),
    // The record's later processes no longer wait.
    onSuccess: () => void account.sendChanges(),
    onError: () => showToast({ icon: CloudOff, message: t('queue.dismiss.failed') }),
    onSettled: () => setIsConfirming(false),
  });

  function requestDismissal(): void {
    if (isOffline) showToast({ icon: CloudOff, message: t('queue.dismiss.needsConnection') });
    else setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={t('queue.action.dismiss')}
        onPress={requestDismissal}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        loading={dismissal.isPending}
        icon={Undo2}
        title={t('queue.dismiss.title')}
        message={t('queue.dismiss.message')}
        confirmLabel={t('queue.action.dismiss')}
        cancelLabel={t(dismissal.isPending ? 'common.close' : 'queue.action.keep')}
        onConfirm={() => dismissal.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        <RemovedChangeList summary={summary} />
      </ConfirmDialog>
    </>
  );
}
