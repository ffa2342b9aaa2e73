import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { UnsentChange } from '@/types/queue';
import type { RootNavigation } from '@/types/navigation';

function openTicketForm(navigation: RootNavigation, { sequenceNumber }: UnsentChange): void {
  navigation.navigate('NewTicket', { editedSequenceNumber: sequenceNumber });
}

export const TICKET_PROCESS_KINDS = {
  ticket_create: { icon: TicketPlus, openEditor: openTicketForm },
  ticket_note: { icon: NotebookPen, openEditor: null },
  ticket_update: { icon: Pencil, openEditor: null },
};
