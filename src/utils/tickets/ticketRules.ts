import type { NewTicketDraft, Ticket, TicketFilter, TicketSummary } from '@/types/tickets';
import { buildSearchText } from '@/utils/subscribers/rankSubscribers';
import { foldText, parseNumberQuery } from '@/utils/subscribers/searchText';

/** True for the tickets that an account lists. */
export function isUnresolved({ status }: TicketSummary): boolean {
  return status === 'open' || status === 'pending';
}

/** Matches as the server does: part of the subject or of the subscriber's details, without case or accents. */
export function matchesFilter({ subject, subscriber, status }: Ticket, filter: TicketFilter): boolean {
  if (filter.status && filter.status !== status) return false;
  if (filter.searchText === '') return true;
  const foldedQuery = foldText(filter.searchText);
  const terms = [foldedQuery, parseNumberQuery(foldedQuery) ?? foldedQuery];
  const texts = [foldText(subject), buildSearchText(subscriber)];
  return terms.some((term) => texts.some((text) => text.includes(term)));
}

export function compareNewestFirst(left: TicketSummary, right: TicketSummary): number {
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return left.id < right.id ? 1 : -1;
}

/** Returns an account's open tickets after `changedTickets`, which may belong to any account, took effect. */
export function mergeOpenTickets(
  account: { id: string; openTickets: TicketSummary[] },
  changedTickets: TicketSummary[],
): TicketSummary[] {
  const ticketsById = new Map(
    [...account.openTickets, ...changedTickets].map((ticket) => [ticket.id, ticket]),
  );
  return [...ticketsById.values()]
    .filter((ticket) => ticket.subscriberId === account.id && isUnresolved(ticket))
    .sort(compareNewestFirst);
}

export function replaceTickets(tickets: TicketSummary[], changedTickets: TicketSummary[]): TicketSummary[] {
  return tickets.map((ticket) => changedTickets.find(({ id }) => id === ticket.id) ?? ticket);
}

export function hasTypedInput({ subject, note }: NewTicketDraft): boolean {
  return subject !== '' || note !== '';
}

/** Omits the rest of an account, which a draft or a queued process would keep after sign-out. */
export function pickSubscriberSummary(subscriber: Ticket['subscriber']): Ticket['subscriber'] {
  const { id, accountNo, name, phone, address, plan, status, groupId } = subscriber;
  return { id, accountNo, name, phone, address, plan, status, groupId };
}
