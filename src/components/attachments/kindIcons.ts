import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { AttachmentKind } from '@/types/attachments';

export const KIND_ICONS: Record<AttachmentKind, LucideIcon> = {
  photo: ImageIcon,
  video: Video,
  document: FileText,
};
