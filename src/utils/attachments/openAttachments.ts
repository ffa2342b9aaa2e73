import type { AttachmentParent } from '@/types/attachments';
import type { RootNavigation } from '@/types/navigation';

export function openAttachments(navigation: RootNavigation, { type, id }: AttachmentParent): void {
  if (type === 'task') navigation.navigate('TaskAttachments', { taskId: id });
  else navigation.navigate('TicketDetail', { ticketId: id, tab: 'attachments' });
}
