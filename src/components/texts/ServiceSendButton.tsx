import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Button } from '@/components/ui/Button';
import { useTextCommands } from '@/hooks/texts/useTextCommands';
import type { TextForm } from '@/hooks/texts/useTextForm';
import type { TextRecipient } from '@/types/texts';
import { formatPhone } from '@/utils/subscribers/formatPhone';
import { ServiceTextDialog } from './ServiceTextDialog';

export interface SendButtonProps {
  recipient: TextRecipient;
  form: TextForm;
  onEnqueued: () => void;
}

export function ServiceSendButton({ recipient, form, onEnqueued }: SendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { enqueueText } = useTextCommands(recipient);
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestConfirmation(): Promise<void> {
    if (!(await form.trigger())) return;
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function sendText(): void {
    setIsConfirming(false);
    void form.submitWithoutValidation(async ({ body }) => {
      const isEnqueued = await runQueueAction(() => enqueueText(body.trim(), 'service'));
      if (isEnqueued) onEnqueued();
      return isEnqueued;
    });
  }

  return (
    <>
      <Button icon={Send} label={t('texts.action.send')} onPress={() => void requestConfirmation()} />
      <ServiceTextDialog
        visible={isConfirming}
        message={t('texts.confirm.recipient', { name: recipient.name, phone: formatPhone(recipient.phone) })}
        onConfirm={sendText}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
