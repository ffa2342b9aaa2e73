import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { Tone } from '@/constants/theme';
import type { SwapOutcome } from '@/services/devices/swapOutcomes';

export const SWAP_STATUS_STYLES: Record<SwapOutcome['status'], { tone: Tone; icon: LucideIcon }> = {
  waiting: { tone: 'warning', icon: Clock },
  done: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: CircleAlert },
  unconfirmed: { tone: 'warning', icon: CloudOff },
};
