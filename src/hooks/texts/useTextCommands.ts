import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { TextPayload } from '@/services/queue/definitions/textDefinitions';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import type { TextRecipient } from '@/types/texts';

interface TextCommands {
  enqueueText(body: string, channel: TextPayload['channel']): Promise<EnqueueResult>;
  /** Records on a task a text that the phone's composer did not confirm. */
  enqueueTextNote(body: string, taskId: string): Promise<EnqueueResult>;
}

export function useTextCommands({ id, name }: TextRecipient): TextCommands {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const { generateId } = useServices();
  return {
    enqueueText: (body, channel) =>
      queue.enqueueProcess({
        kind: 'text',
        recordId: id,
        payload: { id: generateId(), body, channel, confirmedAt: new Date().toISOString() },
        formName: 'text',
      }),
    enqueueTextNote: (body, taskId) =>
      queue.enqueueProcess({
        kind: 'task_note',
        recordId: taskId,
        payload: { id: generateId(), body: t('texts.composer.noteBody', { name, body }) },
      }),
  };
}
