import type { SubscriberSummary } from '@/types/subscribers';
import { joinDetails } from '@/utils/joinDetails';
import type { TextRange } from '@/utils/textRanges';
import { formatPhone } from './formatPhone';
import { findMatchRanges, splitTerms } from './searchText';

interface MatchedText {
  text: string;
  ranges: TextRange[];
}

function matchText(text: string, terms: string[], options?: { isNumber: boolean }): MatchedText {
  return { text, ranges: findMatchRanges(text, terms, options) };
}

/** A formatted North American number has no country code, so a term with one is also tried without it. */
function matchPhone(phone: string, terms: string[]): MatchedText {
  const text = formatPhone(phone);
  const matchedTerms = terms.filter((term) => matchText(phone, [term], { isNumber: true }).ranges.length > 0);
  const nationalTerms = matchedTerms.map((term) => term.replace(/^1/, '')).filter(Boolean);
  const match = matchText(text, matchedTerms, { isNumber: true });
  return match.ranges.length > 0 ? match : matchText(text, nationalTerms, { isNumber: true });
}

/** Builds the two lines of a result. The phone number replaces the address when only it explains the match. */
export function describeMatch(
  subscriber: SubscriberSummary,
  query: string,
): Record<'name' | 'details', MatchedText> {
  const terms = splitTerms(query);
  const accountNo = matchText(subscriber.accountNo, terms, { isNumber: true });
  const address = matchText(subscriber.address, terms);
  const phone = matchPhone(subscriber.phone, terms);
  const isPhoneShown = phone.ranges.length > 0 && accountNo.ranges.length + address.ranges.length === 0;
  const contact = isPhoneShown ? phone : address;

  const text = joinDetails(accountNo.text, contact.text);
  const offset = text.length - contact.text.length;
  const contactRanges = contact.ranges.map(([start, end]): TextRange => [start + offset, end + offset]);
  return {
    name: matchText(subscriber.name, terms),
    details: { text, ranges: [...accountNo.ranges, ...contactRanges] },
  };
}
