import type { Device, Problem, Task } from '@/types/api';
import type { OntSwapDraft } from '@/types/drafts';
import type { UnsentChange } from '@/types/queue';

export const SWAP_STEPS = ['current', 'replacement', 'confirm', 'outcome'] as const;
export type SwapStep = (typeof SWAP_STEPS)[number];
export type SwapInputStep = Exclude<SwapStep, 'outcome'>;

const REPLACEMENT_PROBLEM_CODES: Problem['code'][] = [
  'device_not_found',
  'device_not_in_stock',
  'device_not_ont',
];

export function listCurrentOnts(task: Task): Device[] {
  return task.subscriberDevices.filter((device) => device.kind === 'ONT');
}

/** The old ONT alone is not input: the first step selects it from the subscriber's devices. */
export function isEmptySwapDraft({ newDevice, note }: OntSwapDraft): boolean {
  return newDevice === null && note === '';
}

/** False if the server would refuse the draft's old ONT, because the subscriber's ONTs are different. */
export function isOldOntCurrent({ oldDevice }: OntSwapDraft, task: Task): boolean {
  const currentOnts = listCurrentOnts(task);
  return oldDevice ? currentOnts.some(({ id }) => id === oldDevice.id) : currentOnts.length === 0;
}

export function isReplacementRefused({ lastError }: UnsentChange): boolean {
  return lastError !== null && REPLACEMENT_PROBLEM_CODES.includes(lastError.code);
}
