import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Router from 'lucide-react-native/icons/router';
import { ATTACHMENT_PROCESS_KINDS } from '@/components/attachments/attachmentProcessKinds';
import { TEXT_PROCESS_KINDS } from '@/components/texts/textProcessKinds';
import { TICKET_PROCESS_KINDS } from '@/components/tickets/ticketProcessKinds';
import { findDefinition, type ProcessKind } from '@/services/queue/processDefinitions';
import type { RootNavigation } from '@/types/navigation';
import type { UnsentChange } from '@/types/queue';
import { openTask } from '@/utils/tasks/openTask';

interface KindPresentation {
  icon: LucideIcon;
  /** Opens the form on the input of a failed process. Null if no form can edit the kind. */
  openEditor: ((navigation: RootNavigation, process: UnsentChange) => void) | null;
}

function openTaskForm(navigation: RootNavigation, { recordId, sequenceNumber }: UnsentChange): void {
  openTask(navigation, { taskId: recordId, editedSequenceNumber: sequenceNumber });
}

function openSwapForm(navigation: RootNavigation, { recordId, sequenceNumber }: UnsentChange): void {
  navigation.navigate('OntSwap', { taskId: recordId, editedSequenceNumber: sequenceNumber });
}

const PROCESS_KINDS: Record<ProcessKind, KindPresentation> = {
  assign_hardware: { icon: Router, openEditor: openTaskForm },
  ont_swap: { icon: ArrowLeftRight, openEditor: openSwapForm },
  task_complete: { icon: Check, openEditor: openTaskForm },
  task_escalation: { icon: Flag, openEditor: openTaskForm },
  task_note: { icon: NotebookPen, openEditor: openTaskForm },
  task_start: { icon: Play, openEditor: null },
  task_update: { icon: Pencil, openEditor: openTaskForm },
  ...ATTACHMENT_PROCESS_KINDS,
  ...TEXT_PROCESS_KINDS,
  ...TICKET_PROCESS_KINDS,
};

const UNSUPPORTED_KIND: KindPresentation = { icon: CircleArrowUp, openEditor: null };

export function getKindPresentation(change: UnsentChange): KindPresentation {
  return findDefinition(change) ? PROCESS_KINDS[change.kind as ProcessKind] : UNSUPPORTED_KIND;
}
