import { useProfile } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listChangedRecordViews } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import type { StoredAccount } from '@/types/subscribers';
import type { Ticket, TicketSummary } from '@/types/tickets';
import { mergeOpenTickets, replaceTickets } from '@/utils/tickets/ticketRules';

function useChangedTickets(): Ticket[] {
  const { user } = useProfile();
  const { data: views = [] } = useLocalQuery('records', ['changedTicketViews'], (sql) =>
    listChangedRecordViews(sql, user, 'ticket'),
  );
  return views.map(({ record }) => record);
}

/** Lists the account's open and pending tickets, with unsent tickets and changes applied. */
export function useOpenTickets(account: StoredAccount): TicketSummary[] {
  return mergeOpenTickets(account, useChangedTickets());
}

/** Lists the tickets that were raised from the task, with unsent changes applied. */
export function useTaskTickets(task: Task): TicketSummary[] {
  return replaceTickets(task.tickets, useChangedTickets());
}
