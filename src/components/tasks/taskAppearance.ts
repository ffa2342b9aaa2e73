import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Cable from 'lucide-react-native/icons/cable';
import Router from 'lucide-react-native/icons/router';
import Ruler from 'lucide-react-native/icons/ruler';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tone } from '@/constants/theme';
import type { TaskSummary } from '@/types/api';

type DisplayStatus = TaskSummary['status'] | 'cancelled';

export const TYPE_ICONS: Record<TaskSummary['type'], LucideIcon> = {
  install: Cable,
  repair: Wrench,
  assign_hardware: Router,
  ont_swap: ArrowLeftRight,
  survey: Ruler,
};

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function getDisplayStatus(task: TaskSummary): DisplayStatus {
  return task.cancelledAt ? 'cancelled' : task.status;
}
