import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftLoader } from '@/components/forms/DraftLoader';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { LeaveHandler } from '@/components/taskDetail/LeaveHandler';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOntSwapForm, type OntSwapFormOptions } from '@/hooks/swap/useOntSwapForm';
import { useStepBack } from '@/hooks/swap/useStepBack';
import { useHasJustChanged } from '@/hooks/taskDetail/useHasJustChanged';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { listSwapOutcomes, listUnsentSwaps } from '@/services/devices/swapOutcomes';
import { joinNoteBodies } from '@/services/queue/definitions/noteInput';
import { canResend } from '@/services/queue/queueRules';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import { isEmptySwapDraft, isReplacementRefused } from '@/utils/swap/swapSteps';
import { isFinalTask } from '@/utils/taskDetail/taskAccess';
import { ConfirmSwapStep } from './ConfirmSwapStep';
import { CurrentOntStep } from './CurrentOntStep';
import { ReplacementStep } from './ReplacementStep';
import { SwapLoadingScreen, SwapMessageScreen } from './SwapMessageScreen';
import { SwapOutcomeStep } from './SwapOutcomeStep';

interface SwapStepsProps extends Omit<OntSwapFormOptions, 'runAction'> {
  onClose: () => void;
}

function SwapSteps({ onClose, ...options }: SwapStepsProps): ReactElement {
  const { task, editedProcess, formDraft } = options;
  const { queue } = useAccount();
  const { generateId } = useServices();
  const form = useOntSwapForm({ ...options, runAction: runQueueAction });
  const hasStepJustChanged = useHasJustChanged(form.step);
  const goToPreviousStep = (): void => form.goToStep(form.step === 'confirm' ? 'replacement' : 'current');
  useStepBack(form.step === 'current' ? undefined : goToPreviousStep);

  /** An unknown serial may end the attempt, so it goes to the task's notes unless a failed swap blocks them. */
  function addToNote(body: string): void {
    if (editedProcess) return form.changeDraft({ note: joinNoteBodies(form.draft.note, body) });
    const payload = { id: generateId(), body };
    void runQueueAction(() => queue.enqueueProcess({ kind: 'task_note', recordId: task.id, payload }));
  }

  if (form.step === 'current') {
    return (
      <>
        <CurrentOntStep task={task} form={form} onClose={onClose} />
        <LeaveHandler hasUnstoredInput={formDraft.hasStorageFailed && !isEmptySwapDraft(form.draft)} />
      </>
    );
  }
  if (form.step === 'confirm' && form.replacement) {
    return (
      <ConfirmSwapStep
        task={task}
        form={form}
        newDevice={form.replacement}
        isSubmitLocked={hasStepJustChanged}
        hasStorageFailed={formDraft.hasStorageFailed}
        onBack={goToPreviousStep}
      />
    );
  }
  const failedDevice =
    editedProcess && isReplacementRefused(editedProcess) ? editedProcess.payload.newDevice : null;
  return (
    <ReplacementStep
      task={task}
      form={form}
      refusedDevice={form.replacement ? null : (form.draft.newDevice ?? failedDevice)}
      onAddToNote={addToNote}
      onBack={goToPreviousStep}
    />
  );
}

interface OntSwapFlowProps {
  view: RecordView<Task>;
  editedSequenceNumber: number | undefined;
  onClose: () => void;
}

export function OntSwapFlow({ view, editedSequenceNumber, onClose }: OntSwapFlowProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { record: task, blockingChange } = view;
  const [editedProcess] = useState(() =>
    listUnsentSwaps(view).find(
      (change) => change.sequenceNumber === editedSequenceNumber && canResend(change),
    ),
  );
  const [swapId] = useState(() => editedProcess?.payload.id ?? generateId());

  // A resend changes the key.
  const isEditing =
    editedProcess !== undefined && blockingChange?.idempotencyKey === editedProcess.idempotencyKey;
  const outcome = listSwapOutcomes(view).find(({ id, status }) => id === swapId || status !== 'done');
  if (outcome && !isEditing) return <SwapOutcomeStep task={task} swap={outcome} onClose={onClose} />;

  const isClosed = isFinalTask(task);
  if (isClosed || (blockingChange && !isEditing)) {
    const cause = isClosed ? 'closed' : 'blocked';
    return (
      <SwapMessageScreen onClose={onClose}>
        <EmptyState
          icon={isClosed ? Lock : TriangleAlert}
          tone={isClosed ? 'neutral' : 'warning'}
          title={t(`swap.${cause}.title`)}
          message={t(`swap.${cause}.message`)}
          action={{ label: t('swap.backToTask'), onPress: onClose }}
        />
      </SwapMessageScreen>
    );
  }
  return (
    <DraftLoader
      recordId={task.id}
      formName="ontSwap"
      editedSequenceNumber={editedProcess?.sequenceNumber}
      fallback={<SwapLoadingScreen onClose={onClose} />}
    >
      {(formDraft) => (
        <SwapSteps
          task={task}
          swapId={swapId}
          editedProcess={editedProcess}
          formDraft={formDraft}
          onClose={onClose}
        />
      )}
    </DraftLoader>
  );
}
