import { useState } from 'react';
import { useAvailabilityRules } from '@/hooks/devices/useAvailabilityRules';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { FormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import type { OntSwapPayload } from '@/services/queue/definitions/ontSwap';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import type { Task } from '@/types/api';
import type { DeviceSelection, OntSwapDraft } from '@/types/drafts';
import type { UnsentChange } from '@/types/queue';
import { getUnavailableReason, type AvailabilityRules } from '@/utils/devices/deviceAvailability';
import { buildFormErrors, findLengthError } from '@/utils/forms/formErrors';
import {
  isEmptySwapDraft,
  isOldOntCurrent,
  isReplacementRefused,
  type SwapInputStep,
} from '@/utils/swap/swapSteps';

export interface OntSwapFormOptions {
  task: Task;
  swapId: string;
  /** The failed swap that the submit replaces. */
  editedProcess: UnsentChange<OntSwapPayload> | undefined;
  formDraft: FormDraft<OntSwapDraft>;
  /** Runs a write to the queue, tells the user if it failed, and resolves with whether it took effect. */
  runAction(action: () => Promise<EnqueueResult | void>): Promise<boolean>;
}

export interface OntSwapForm {
  draft: OntSwapDraft;
  step: SwapInputStep;
  rules: AvailabilityRules;
  /** The draft's new ONT, unless it has become unavailable. */
  replacement: DeviceSelection | null;
  /** True if the subscriber's ONTs changed after the user checked them. */
  hasOldOntChanged: boolean;
  noteError: string | undefined;
  changeDraft(change: Partial<OntSwapDraft>): void;
  goToStep(step: SwapInputStep): void;
  submitSwap(newDevice: DeviceSelection): void;
}

function buildInitialDraft(editedProcess: OntSwapFormOptions['editedProcess']): OntSwapDraft {
  if (!editedProcess) return { oldDevice: null, newDevice: null, note: '' };
  const { oldDevice, newDevice, note } = editedProcess.payload;
  return {
    oldDevice,
    newDevice: isReplacementRefused(editedProcess) ? null : newDevice,
    note: note?.body ?? '',
  };
}

export function useOntSwapForm({
  task,
  swapId,
  editedProcess,
  formDraft,
  runAction,
}: OntSwapFormOptions): OntSwapForm {
  const { noteLength } = useProfile().tenant.limits;
  const { queue } = useAccount();
  const { generateId } = useServices();
  const rules = useAvailabilityRules(task.id, { isOntRequired: true });
  const form = useDraftForm<OntSwapDraft>({
    initialValues: formDraft.initialDraft ?? buildInitialDraft(editedProcess),
    validateValues: ({ note }) => buildFormErrors<OntSwapDraft>({ note: findLengthError(note, noteLength) }),
    storeValues: (values) => formDraft.storeDraft(isEmptySwapDraft(values) && !editedProcess ? null : values),
  });
  const draft = form.values;
  const [requestedStep, goToStep] = useState<SwapInputStep>(
    editedProcess || draft.newDevice ? 'confirm' : 'current',
  );

  const replacement =
    draft.newDevice && !getUnavailableReason(draft.newDevice, rules) ? draft.newDevice : null;
  const isOldOntValid = isOldOntCurrent(draft, task);

  function getStep(): SwapInputStep {
    if (!isOldOntValid) return 'current';
    return requestedStep === 'confirm' && !replacement ? 'replacement' : requestedStep;
  }

  function enqueueSwap(
    { oldDevice, note }: OntSwapDraft,
    newDevice: DeviceSelection,
  ): Promise<EnqueueResult | void> {
    const body = note.trim();
    const payload: OntSwapPayload = {
      id: swapId,
      oldDevice,
      newDevice,
      note: body ? { id: generateId(), body } : undefined,
    };
    if (editedProcess) return queue.resendProcess(editedProcess, payload);
    return queue.enqueueProcess({ kind: 'ont_swap', recordId: task.id, payload, formName: 'ontSwap' });
  }

  return {
    draft,
    step: getStep(),
    rules,
    replacement,
    hasOldOntChanged: !isOldOntValid && (draft.oldDevice !== null || requestedStep !== 'current'),
    noteError: form.errors.note?.message,
    changeDraft: form.changeValues,
    goToStep,
    submitSwap: (newDevice) =>
      void form.submitValues((values) => runAction(() => enqueueSwap(values, newDevice))),
  };
}
