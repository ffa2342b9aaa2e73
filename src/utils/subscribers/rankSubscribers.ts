import type { SubscriberSummary } from '@/types/subscribers';
import { findTermIndex, findWordStartIndex, foldText, splitTerms } from './searchText';

type SearchableSubscriber = Pick<SubscriberSummary, 'name' | 'accountNo' | 'phone' | 'address'>;

/** Builds the value of the server's column `subscribers.search_text`. */
export function buildSearchText({ name, accountNo, phone, address }: SearchableSubscriber): string {
  return foldText([name, accountNo.replaceAll(' ', ''), phone.replaceAll(' ', ''), address].join(' '));
}

/** Lists the matches in the server's order: exact account number, start of the name, starts of words, others. */
export function rankSubscribers<Item extends SearchableSubscriber>(
  subscribers: Item[],
  query: string,
): Item[] {
  const terms = splitTerms(query);

  function findRank({ accountNo }: Item, searchText: string): number {
    if (accountNo.toLowerCase() === query.toLowerCase()) return 0;
    if (terms.length === 0 || terms.some((term) => findTermIndex(searchText, term) < 0)) return -1;
    if (searchText.startsWith(terms.join(' '))) return 1;
    return terms.every((term) => findWordStartIndex(searchText, term) >= 0) ? 2 : 3;
  }

  return subscribers
    .map((subscriber) => {
      const searchText = buildSearchText(subscriber);
      return { subscriber, searchText, rank: findRank(subscriber, searchText) };
    })
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank || (left.searchText < right.searchText ? -1 : 1))
    .map(({ subscriber }) => subscriber);
}
