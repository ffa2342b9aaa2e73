import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Sql } from '@/database/LocalDatabase';
import { listUnsentChanges } from '@/database/queueQueries';
import { findRecord } from '@/database/recordQueries';
import { findDraftTicketId } from '@/database/ticketDraftQueries';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { convertToDraft, type TicketCreatePayload } from '@/services/queue/definitions/ticketCreate';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import { canResend } from '@/services/queue/queueRules';
import type { RootStackParams } from '@/types/navigation';
import type { UnsentChange } from '@/types/queue';
import type { NewTicketDraft } from '@/types/tickets';
import { pickSubscriberSummary } from '@/utils/tickets/ticketRules';

export interface NewTicketSource {
  /** Also the key of the draft, so that one draft can create only one ticket. */
  ticketId: string;
  /** The form's values if it has no draft. */
  defaultValues: NewTicketDraft;
  /** The failed creation that the form replaces. */
  editedChange?: UnsentChange<TicketCreatePayload>;
}

/** Resolves once what the form starts from: a failed creation, the last draft, or a new ticket id. */
export function useNewTicketSource({
  subscriberId,
  editedSequenceNumber,
}: RootStackParams['NewTicket']): UseQueryResult<NewTicketSource> {
  const { database } = useAccount();
  const { generateId } = useServices();
  const mountId = useId();

  async function readSource(sql: Sql): Promise<NewTicketSource> {
    const change = (await listUnsentChanges(sql)).find(
      ({ sequenceNumber }) => sequenceNumber === editedSequenceNumber,
    );
    if (change && isChangeOfKind(change, 'ticket_create') && canResend(change))
      return {
        ticketId: change.recordId,
        defaultValues: convertToDraft(change.payload),
        editedChange: change,
      };

    const account = subscriberId ? await findRecord(sql, 'subscriber', subscriberId) : undefined;
    return {
      ticketId: (await findDraftTicketId(sql, subscriberId)) ?? generateId(),
      defaultValues: {
        subscriber: account ? pickSubscriberSummary(account) : null,
        subject: '',
        priority: 'normal',
        note: '',
      },
    };
  }

  return useQuery({
    queryKey: ['newTicketSource', mountId, subscriberId, editedSequenceNumber],
    queryFn: () => database.read(readSource),
    staleTime: Infinity,
    gcTime: 0,
  });
}
