import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryTextButton } from '@/components/texts/RetryTextButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { showToast } from '@/components/ui/showToast';
import { formatChangeName, type ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useHasUnsentEdit } from '@/hooks/queue/useHasUnsentEdit';
import { useAccount } from '@/hooks/useAccount';
import { canResend } from '@/services/queue/queueRules';
import { canSendToOffice } from '@/services/queue/unsentWork';
import { ChangeInput } from './ChangeInput';
import { ConflictValues } from './ConflictValues';
import { DiscardButton } from './DiscardButton';
import { canEdit, isServiceText } from './failureOptions';
import { getKindPresentation } from './processKinds';
import { runQueueAction } from './runQueueAction';

const SECONDARY_BUTTON = { variant: 'secondary', size: 'compact' } as const;

/** The conflicts and actions of a failed process, with its input whenever Edit cannot show it. */
export function FailureActions({ summary }: { summary: ChangeSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useAccount();
  const { change, inputLines, problem } = summary;
  // Retry would send the original input and delete the edit.
  const hasUnsentEdit = useHasUnsentEdit(change);

  async function sendToOffice(): Promise<void> {
    const isQueued = await runQueueAction(() => queue.sendToOffice(change));
    if (isQueued) showToast({ icon: Send, message: t('queue.toast.sentToOffice') });
  }

  async function copyInput(): Promise<void> {
    const isCopied = await setStringAsync([formatChangeName(summary), ...inputLines].join('\n'));
    if (isCopied) showToast({ icon: Copy, message: t('queue.toast.copied') });
  }

  return (
    <>
      {problem?.conflicts.map((conflict, index) => (
        <ConflictValues key={index} conflict={conflict} />
      ))}
      {!canEdit(summary) && <ChangeInput inputLines={inputLines} />}
      {canSendToOffice(change) && (
        <Button
          size="compact"
          icon={Send}
          label={t('queue.action.sendToOffice')}
          onPress={() => void sendToOffice()}
        />
      )}
      <ButtonRow>
        {canEdit(summary) && (
          <Button
            {...SECONDARY_BUTTON}
            label={t(hasUnsentEdit ? 'queue.action.continueEditing' : 'queue.action.edit')}
            onPress={() => getKindPresentation(change).openEditor?.(navigation, change)}
          />
        )}
        {canResend(change) &&
          !hasUnsentEdit &&
          (isServiceText(change) ? (
            <RetryTextButton process={change} recipientName={summary.recordName} />
          ) : (
            <Button
              {...SECONDARY_BUTTON}
              label={t('queue.action.retry')}
              onPress={() => void runQueueAction(() => queue.retryProcess(change))}
            />
          ))}
        {!canResend(change) && inputLines.length > 0 && (
          <Button
            {...SECONDARY_BUTTON}
            icon={Copy}
            label={t('queue.action.copy')}
            onPress={() => void copyInput()}
          />
        )}
        <DiscardButton summary={summary} />
      </ButtonRow>
    </>
  );
}
