import type { AttachmentParent } from '@/types/attachments';
import { useAttachments } from './useAttachments';

export function useAttachmentCount(parent: AttachmentParent): number {
  return useAttachments(parent).attachments.length;
}
