import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useAccount } from '@/hooks/useAccount';
import { canSendToOffice } from '@/services/queue/unsentWork';
import { RemovedChangeList } from './RemovedChangeList';
import { runQueueAction } from './runQueueAction';

export function DiscardButton({ summary }: { summary: ChangeSummary }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardProcess(): void {
    setIsConfirming(false);
    void runQueueAction(() => queue.discardProcess(summary.change));
  }

  return (
    <>
      <Button
        variant="danger"
        size="compact"
        label={t('queue.action.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={Undo2}
        title={t('queue.discard.title')}
        message={t(canSendToOffice(summary.change) ? 'queue.discard.finalMessage' : 'queue.discard.message')}
        confirmLabel={t('queue.action.discard')}
        cancelLabel={t('queue.action.keep')}
        onConfirm={discardProcess}
        onCancel={() => setIsConfirming(false)}
      >
        <RemovedChangeList summary={summary} />
      </ConfirmDialog>
    </>
  );
}
