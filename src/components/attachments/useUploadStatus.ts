import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { useUploadProgress } from '@/hooks/attachments/useUploads';
import type { AttachmentView } from '@/types/attachments';
import { formatPercent } from '@/utils/attachments/describeAttachment';

interface UploadStatus {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

const STATE_STYLES = {
  pending: { tone: 'warning', icon: Clock },
  failed: { tone: 'danger', icon: CircleAlert },
  uploaded: { tone: 'success', icon: Check },
} as const;

/** Returns the props of the attachment's `Pill`. */
export function useUploadStatus(attachment: AttachmentView): UploadStatus {
  const { t } = useTranslation();
  const { state, sizeBytes } = attachment;
  const { isSending, sentBytes } = useUploadProgress(attachment);
  if (state !== 'pending' || !isSending)
    return { ...STATE_STYLES[state], label: t(`attachments.state.${state}`) };
  return { tone: 'info', icon: ArrowUp, label: formatPercent(sentBytes, sizeBytes) };
}
