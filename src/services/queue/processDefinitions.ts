import type { UnsentChange } from '@/types/queue';
import { attachmentDefinitions } from './definitions/attachmentDefinitions';
import { ontSwap } from './definitions/ontSwap';
import { assignHardware, taskComplete } from './definitions/taskComplete';
import { taskEscalation } from './definitions/taskEscalation';
import { taskNote } from './definitions/taskNote';
import { taskStart } from './definitions/taskStart';
import { taskUpdate } from './definitions/taskUpdate';
import { textDefinitions } from './definitions/textDefinitions';
import { ticketCreate } from './definitions/ticketCreate';
import { ticketNote } from './definitions/ticketNote';
import { ticketUpdate } from './definitions/ticketUpdate';
import type { ProcessDefinition } from './ProcessDefinition';

const PROCESS_DEFINITIONS = {
  assign_hardware: assignHardware,
  ont_swap: ontSwap,
  task_complete: taskComplete,
  task_escalation: taskEscalation,
  task_note: taskNote,
  task_start: taskStart,
  task_update: taskUpdate,
  ticket_create: ticketCreate,
  ticket_note: ticketNote,
  ticket_update: ticketUpdate,
  ...attachmentDefinitions,
  ...textDefinitions,
};

export type ProcessKind = keyof typeof PROCESS_DEFINITIONS;
export type ProcessPayload<Kind extends ProcessKind> = Parameters<
  (typeof PROCESS_DEFINITIONS)[Kind]['describeInput']
>[0];

export function getDefinition(kind: ProcessKind): ProcessDefinition {
  return PROCESS_DEFINITIONS[kind];
}

/** Returns undefined for a change that another app version stored. It is kept, and never sent. */
export function findDefinition({ kind, payloadVersion }: UnsentChange): ProcessDefinition | undefined {
  const definition = kind in PROCESS_DEFINITIONS ? getDefinition(kind as ProcessKind) : undefined;
  return definition?.payloadVersion === payloadVersion ? definition : undefined;
}

export function isChangeOfKind<Kind extends ProcessKind>(
  change: UnsentChange,
  ...kinds: Kind[]
): change is UnsentChange<ProcessPayload<Kind>> {
  return kinds.some((kind) => kind === change.kind) && findDefinition(change) !== undefined;
}
