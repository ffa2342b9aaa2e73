import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import type { TicketCreatePayload } from '@/services/queue/definitions/ticketCreate';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import { isBlocking } from '@/services/queue/queueRules';
import type { UnsentChange } from '@/types/queue';

/** Lists the creations that failed or are unconfirmed. Their tickets are in no list. */
export function useRolledBackTickets(): UnsentChange<TicketCreatePayload>[] {
  const changes = useUnsentChanges() ?? [];
  return changes.filter((change) => isChangeOfKind(change, 'ticket_create')).filter(isBlocking);
}
