import type { TextRange } from '@/utils/textRanges';

// These rules mirror the server's search. Both run the cases in server/test/subscriber-search-cases.json.

export const MAX_RESULT_COUNT = 20;

const MIN_INFIX_LENGTH = 3;
const MIN_PHONE_LENGTH = 7;

const IGNORED_CHARACTERS = /[\u0300-\u036f'‘’.,()+#/–—-]/g;
const WORD_CHARACTER = /^[\da-z\u00c0-\uffff]/;

/** The letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Removes case, accents and the punctuation of names, phone numbers and addresses. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[\u00df-\u0153]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/**
 * Returns the digits of a query that holds only a punctuated number, or undefined for any other query. A phone
 * number loses the trunk prefix that E.164 omits.
 */
export function parseNumberQuery(query: string): string | undefined {
  const digits = foldText(query).replace(/\s/g, '');
  if (!/^\d+$/.test(digits)) return undefined;
  return digits.length >= MIN_PHONE_LENGTH ? digits.replace(/^0{1,2}/, '') : digits;
}

/** Splits a query into folded terms. */
export function splitTerms(query: string): string[] {
  const number = parseNumberQuery(query);
  return number ? [number] : foldText(query).split(/\s+/).filter(Boolean);
}

export function findWordStartIndex(foldedText: string, term: string): number {
  return ` ${foldedText}`.indexOf(` ${term}`);
}

/** Returns the index of `term`, preferably at the start of a word, or -1. A short word matches only there. */
export function findTermIndex(foldedText: string, term: string): number {
  const wordStartIndex = findWordStartIndex(foldedText, term);
  const isShortWord = term.length < MIN_INFIX_LENGTH && WORD_CHARACTER.test(term);
  return wordStartIndex >= 0 || isShortWord ? wordStartIndex : foldedText.indexOf(term);
}

/** Returns the range of `text` that each term matches. A number, such as a phone number, ignores its spaces. */
export function findMatchRanges(text: string, terms: string[], { isNumber = false } = {}): TextRange[] {
  const foldedCharacters = text.split('').flatMap((character, index) => {
    const folded = isNumber && character === ' ' ? '' : foldText(character);
    return folded.split('').map((foldedCharacter) => ({ foldedCharacter, index }));
  });
  const foldedText = foldedCharacters.map(({ foldedCharacter }) => foldedCharacter).join('');

  return terms.flatMap((term): TextRange[] => {
    const startIndex = findTermIndex(foldedText, term);
    const first = foldedCharacters[startIndex];
    const last = foldedCharacters[startIndex + term.length - 1];
    return first && last ? [[first.index, last.index + 1]] : [];
  });
}
