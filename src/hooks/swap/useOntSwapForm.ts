import { useRef, useState } from 'react';
import { useAvailabilityRules } from '@/hooks/devices/useAvailabilityRules';
import { useAccount } from '@/hooks/useAccount';
import type { FormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import type { OntSwapPayload } from '@/services/queue/definitions/ontSwap';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import type { Task } from '@/types/api';
import type { DeviceSelection, OntSwapDraft } from '@/types/drafts';
import type { UnsentChange } from '@/types/queue';
import { getUnavailableReason, type AvailabilityRules } from '@/utils/devices/deviceAvailability';
import { isOldOntCurrent, isReplacementRefused, type SwapInputStep } from '@/utils/swap/swapSteps';

export interface OntSwapFormOptions {
  task: Task;
  swapId: string;
  /** The failed swap that the submit replaces. */
  editedProcess: UnsentChange<OntSwapPayload> | undefined;
  formDraft: FormDraft<OntSwapDraft>;
}

export interface OntSwapForm {
  draft: OntSwapDraft;
  step: SwapInputStep;
  rules: AvailabilityRules;
  /** The draft's new ONT, unless it has become unavailable. */
  replacement: DeviceSelection | null;
  /** True if the subscriber's ONTs changed after the user checked them. */
  hasOldOntChanged: boolean;
  changeDraft(change: Partial<OntSwapDraft>): void;
  goToStep(step: SwapInputStep): void;
  submitSwap(newDevice: DeviceSelection): Promise<EnqueueResult | void>;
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

export function useOntSwapForm({ task, swapId, editedProcess, formDraft }: OntSwapFormOptions): OntSwapForm {
  const { queue } = useAccount();
  const { generateId } = useServices();
  const rules = useAvailabilityRules(task.id, { isOntRequired: true });
  const [draft, setDraft] = useState(() => formDraft.initialDraft ?? buildInitialDraft(editedProcess));
  const [requestedStep, goToStep] = useState<SwapInputStep>(
    editedProcess || draft.newDevice ? 'confirm' : 'current',
  );
  const isSubmitting = useRef(false);

  const replacement =
    draft.newDevice && !getUnavailableReason(draft.newDevice, rules) ? draft.newDevice : null;
  const isOldOntValid = isOldOntCurrent(draft, task);

  function getStep(): SwapInputStep {
    if (!isOldOntValid) return 'current';
    return requestedStep === 'confirm' && !replacement ? 'replacement' : requestedStep;
  }

  function changeDraft(change: Partial<OntSwapDraft>): void {
    // The submit deletes the stored draft, and a keystroke that follows it must not restore that draft.
    if (isSubmitting.current) return;
    const nextDraft = { ...draft, ...change };
    setDraft(nextDraft);
    formDraft.storeDraft(nextDraft);
  }

  async function submitSwap(newDevice: DeviceSelection): Promise<EnqueueResult | void> {
    const body = draft.note.trim();
    const note = body ? { id: generateId(), body } : undefined;
    const payload: OntSwapPayload = { id: swapId, oldDevice: draft.oldDevice, newDevice, note };
    isSubmitting.current = true;
    try {
      if (editedProcess) return await queue.resendProcess(editedProcess, payload);
      return await queue.enqueueProcess({
        kind: 'ont_swap',
        recordId: task.id,
        payload,
        formName: 'ontSwap',
      });
    } finally {
      isSubmitting.current = false;
    }
  }

  return {
    draft,
    step: getStep(),
    rules,
    replacement,
    hasOldOntChanged: !isOldOntValid && (draft.oldDevice !== null || requestedStep !== 'current'),
    changeDraft,
    goToStep,
    submitSwap,
  };
}
