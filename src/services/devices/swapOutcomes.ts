import type { OntSwapPayload } from '@/services/queue/definitions/ontSwap';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import type { UnsentChange } from '@/types/queue';

export interface SwapOutcome extends Omit<OntSwapPayload, 'note'> {
  status: 'waiting' | 'done' | 'failed' | 'unconfirmed';
}

export function listUnsentSwaps({ unsentChanges }: RecordView<Task>): UnsentChange<OntSwapPayload>[] {
  return unsentChanges.filter((change) => isChangeOfKind(change, 'ont_swap'));
}

/** Lists the task's confirmed swaps, then its unsent ones. */
export function listSwapOutcomes(view: RecordView<Task>): SwapOutcome[] {
  const unsentSwaps = listUnsentSwaps(view).map(({ payload, state }): SwapOutcome => ({
    ...payload,
    status: state === 'pending' || state === 'running' ? 'waiting' : state,
  }));
  const confirmedSwaps = view.record.swaps
    .filter(({ id }) => !unsentSwaps.some((swap) => swap.id === id))
    .map((swap): SwapOutcome => ({ ...swap, status: 'done' }));
  return [...confirmedSwaps, ...unsentSwaps];
}
