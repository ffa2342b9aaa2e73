import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeInput } from '@/components/queue/ChangeInput';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import type { TextPayload } from '@/services/queue/definitions/textDefinitions';
import type { UnsentChange } from '@/types/queue';
import { ServiceTextDialog } from './ServiceTextDialog';

interface RetryTextButtonProps {
  process: UnsentChange<TextPayload>;
  recipientName: string;
}

/** A failed service text may no longer be true, so its retry needs a new confirmation. */
export function RetryTextButton({ process, recipientName }: RetryTextButtonProps): ReactElement {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function resendText(): void {
    setIsConfirming(false);
    const payload = { ...process.payload, confirmedAt: new Date().toISOString() };
    void runQueueAction(() => queue.resendProcess(process, payload));
  }

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={t('queue.action.retry')}
        onPress={() => setIsConfirming(true)}
      />
      <ServiceTextDialog
        visible={isConfirming}
        message={t('texts.confirm.retry', { name: recipientName })}
        onConfirm={resendText}
        onCancel={() => setIsConfirming(false)}
      >
        <ChangeInput inputLines={[process.payload.body]} />
      </ServiceTextDialog>
    </>
  );
}
