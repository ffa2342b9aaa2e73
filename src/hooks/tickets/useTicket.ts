import { useAccount } from '@/hooks/useAccount';
import { useFetchedRecordView, type RecordViewResult } from '@/hooks/useRecordView';
import { storeTicket } from '@/services/sync/ticketCache';
import type { Ticket } from '@/types/tickets';

export function useTicket(id: string): RecordViewResult<Ticket> {
  const { synchronizer } = useAccount();
  return useFetchedRecordView('ticket', id, () =>
    synchronizer.fetchAndStore(
      (client) => client.GET('/tickets/{id}', { params: { path: { id } } }),
      storeTicket,
    ),
  );
}
