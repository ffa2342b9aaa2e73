import type { Device, Task } from '@/types/api';
import type { OntSwapDraft } from '@/types/drafts';

export const SWAP_STEPS = ['current', 'replacement', 'confirm', 'outcome'] as const;
export type SwapStep = (typeof SWAP_STEPS)[number];

export function listCurrentOnts(task: Task): Device[] {
  return task.subscriberDevices.filter((device) => device.kind === 'ONT');
}

/** False if the server would refuse the draft's old ONT, because the subscriber's ONTs are different. */
export function isOldOntCurrent({ oldDevice }: OntSwapDraft, task: Task): boolean {
  const currentOnts = listCurrentOnts(task);
  return oldDevice ? currentOnts.some(({ id }) => id === oldDevice.id) : currentOnts.length === 0;
}
