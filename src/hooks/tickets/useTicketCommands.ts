import { useAccount } from '@/hooks/useAccount';
import type { NoteInput } from '@/services/queue/definitions/noteInput';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import type { Ticket } from '@/types/tickets';

interface TicketCommands {
  changeField<Field extends 'status' | 'priority'>(
    field: Field,
    value: Ticket[Field],
  ): Promise<EnqueueResult>;
  addNote(note: NoteInput): Promise<EnqueueResult>;
}

export function useTicketCommands(ticket: Ticket): TicketCommands {
  const { queue } = useAccount();
  const recordId = ticket.id;
  return {
    changeField: (field, value) =>
      queue.enqueueProcess({
        kind: 'ticket_update',
        recordId,
        payload: { fields: { [field]: value }, baseFields: { [field]: ticket[field] } },
      }),
    addNote: (payload) => queue.enqueueProcess({ kind: 'ticket_note', recordId, payload, formName: 'note' }),
  };
}
