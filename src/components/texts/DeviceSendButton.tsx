import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/showToast';
import { useTextCommands } from '@/hooks/texts/useTextCommands';
import { useServices } from '@/hooks/useServices';
import type { NoteDraft } from '@/types/drafts';
import type { SendButtonProps } from './ServiceSendButton';
import { UnconfirmedTextSheet } from './UnconfirmedTextSheet';

const UNSENT_RESULTS = ['unavailable', 'failed'] as const;

interface DeviceSendButtonProps extends SendButtonProps {
  taskId: string | undefined;
}

/** Sends through the phone's SMS composer, and logs the text only if the composer reports it as sent. */
export function DeviceSendButton({
  recipient,
  taskId,
  form,
  onEnqueued,
}: DeviceSendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { smsComposer } = useServices();
  const { enqueueText, enqueueTextNote } = useTextCommands(recipient);
  const [openSheet, setOpenSheet] = useState<'unknown' | 'unavailable' | 'failed' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function sendText(draft: NoteDraft): Promise<boolean> {
    const body = draft.body.trim();
    const result = await smsComposer.composeText(recipient.phone, body);
    if (result === 'cancelled') showToast({ icon: MessageSquareOff, message: t('texts.composer.cancelled') });
    else if (result !== 'sent') setOpenSheet(result);

    const isEnqueued = result === 'sent' && (await runQueueAction(() => enqueueText(body, 'device')));
    if (isEnqueued) onEnqueued();
    return isEnqueued;
  }

  function clearText(): void {
    closeSheet();
    form.changeValues({ body: '' });
  }

  function addNote(noteTaskId: string): void {
    closeSheet();
    void form.submitWithoutValidation(async ({ body }) => {
      const isEnqueued = await runQueueAction(() => enqueueTextNote(body.trim(), noteTaskId));
      if (isEnqueued) {
        showToast({ icon: Check, message: t('texts.composer.noteSaved') });
        onEnqueued();
      }
      return isEnqueued;
    });
  }

  async function copyText(): Promise<void> {
    closeSheet();
    if (await setStringAsync(form.getValues().body))
      showToast({ icon: Copy, message: t('queue.toast.copied') });
  }

  async function submitText(): Promise<void> {
    if (!(await form.trigger())) return;
    Keyboard.dismiss();
    await form.submitWithoutValidation(sendText);
  }

  return (
    <>
      <Button icon={Send} label={t('texts.action.send')} onPress={() => void submitText()} />
      <UnconfirmedTextSheet
        visible={openSheet === 'unknown'}
        onAddNote={taskId === undefined ? undefined : () => addNote(taskId)}
        onClear={clearText}
        onKeep={closeSheet}
      />
      {UNSENT_RESULTS.map((result) => (
        <ConfirmDialog
          key={result}
          visible={openSheet === result}
          icon={MessageSquareOff}
          title={t(`texts.composer.${result}Title`)}
          message={t(`texts.composer.${result}Message`)}
          confirmLabel={t('texts.composer.copy')}
          onConfirm={() => void copyText()}
          onCancel={closeSheet}
        />
      ))}
    </>
  );
}
