import Eraser from 'lucide-react-native/icons/eraser';
import FilePen from 'lucide-react-native/icons/file-pen';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/showToast';
import { Text } from '@/components/ui/Text';
import { useLeftoverInput } from '@/hooks/taskDetail/useLeftoverInput';
import type { Task } from '@/types/api';

interface LeftoverInputProps {
  task: Task;
  /** A blocked task takes no new write, and its forms may open again. */
  isBlocked: boolean;
  onAddNote: () => void;
}

/** Shows what the user entered for a task that no longer takes it, and offers a way to pass it on. */
export function LeftoverInput({ task, isBlocked, onAddNote }: LeftoverInputProps): ReactElement | null {
  const { t } = useTranslation();
  const { inputLines, isNoteOnly, sendToOffice, clearInput } = useLeftoverInput(task);
  const [isConfirming, setIsConfirming] = useState(false);
  if (inputLines.length === 0) return null;
  if (isBlocked) return <Banner tone="neutral" icon={FilePen} message={t('taskDetail.leftover.kept')} />;
  if (isNoteOnly)
    return (
      <Banner tone="warning" icon={FilePen} message={t('taskDetail.leftover.note')} onPress={onAddNote} />
    );

  async function sendInput(): Promise<void> {
    if (await runQueueAction(sendToOffice))
      showToast({ icon: Send, message: t('taskDetail.escalation.saved') });
  }

  function confirmClear(): void {
    setIsConfirming(false);
    void runQueueAction(clearInput);
  }

  return (
    <>
      <Banner
        tone="warning"
        icon={FilePen}
        title={t('taskDetail.leftover.title')}
        message={t('taskDetail.leftover.message')}
      >
        <Card>
          <Text selectable>{inputLines.join('\n')}</Text>
        </Card>
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            label={t('taskDetail.leftover.clear')}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            size="compact"
            icon={Send}
            label={t('taskDetail.leftover.send')}
            onPress={() => void sendInput()}
          />
        </ButtonRow>
      </Banner>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={Eraser}
        title={t('taskDetail.leftover.clearTitle')}
        message={t('taskDetail.leftover.clearMessage')}
        confirmLabel={t('taskDetail.leftover.clearConfirm')}
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
