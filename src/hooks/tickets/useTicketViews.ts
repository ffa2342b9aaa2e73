import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listRecordViews, type RecordView } from '@/services/queue/recordViews';
import type { Ticket } from '@/types/tickets';

/** Lists the stored tickets and the unsent new ones, with their waiting changes applied. */
export function useTicketViews(): UseQueryResult<RecordView<Ticket>[]> {
  const { user } = useProfile();
  return useLocalQuery('records', ['ticketViews'], (sql) => listRecordViews(sql, user, 'ticket'));
}
