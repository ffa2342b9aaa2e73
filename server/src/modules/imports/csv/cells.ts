import { CellError } from './csv-errors.js';
import type { DateParser } from './date-cells.js';

/** Converts the text of a non-empty cell to the value that the record schema expects. */
export type CellParser = (text: string, parseDate: DateParser) => string | number;

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e[+-]\d+$/i;
const FORMATTED_NUMBER = /^(\d+\.0|\d{1,3}(,\d{3})+)$/;
const SQL_NULL = /^(NULL|\\N)$/;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;
/** Exports write `="00042"` so that a spreadsheet keeps the leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([, '’]\d{3})+|\d{1,3}(\.\d{3}){2,})([.,]0)?$/;
const NEGATIVE_NUMBER = /^[-−](.+)$|^(.+)[-−]$|^\((.+)\)$/;

/** Reduces a header or an enum value to its letters and digits, in lower case. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the text of a cell, or throws if it shows damage from an export. */
export function cleanCell(cell: string): string {
  const text = cell.trim().replace(SQL_NULL, '').replace(TEXT_FORMULA, '$1').normalize('NFC');
  if (text.includes('\uFFFD')) {
    throw new CellError(
      'A character cannot be decoded; save the file as UTF-8, or pass its encoding, such as --encoding windows-1252',
    );
  }
  if (SPREADSHEET_ERROR.test(text)) throw new CellError('Expected a value, not a spreadsheet error');
  if (/^"[^"]*[\r\n]/.test(text)) {
    throw new CellError('A quotation mark is not closed, so the cell includes the rows after it');
  }
  return text;
}

export function parseLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function parseAddress(text: string): string {
  return parseLine(
    text
      .split(/[\r\n]+/)
      .map((line) => line.trim())
      .join(', '),
  );
}

export function parseMultilineText(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Refuses an identifier that was exported as a number, since it would not match the stored one. */
export function parseIdentifier(text: string): string {
  const remedy = 'format the column as text and export it again from the source';
  if (SCIENTIFIC_NOTATION.test(text)) {
    throw new CellError(`A spreadsheet rounded this value to scientific notation; ${remedy}`);
  }
  if (FORMATTED_NUMBER.test(text)) throw new CellError(`This value was formatted as a number; ${remedy}`);
  return text.normalize('NFKC');
}

export function parseCents(text: string): number {
  const number = text.normalize('NFKC');
  const magnitude = NEGATIVE_NUMBER.exec(number)?.slice(1).join('');
  const digits = WHOLE_NUMBER.exec(magnitude ?? number.replace(/^\+/, ''))?.[1]?.replace(/\D/g, '');
  if (!digits) throw new CellError('Expected a whole number of cents, such as 7900 for 79.00');
  return magnitude ? 0 - Number(digits) : Number(digits);
}

/** A date with no time is noon, which no clock change skips and which is that date in nearby zones too. */
export function parseInstant(text: string, parseDate: DateParser): string {
  return parseDate(text, '12:00');
}

/** A date with no time is the end of that day, so that the task is not overdue on its own day. */
export function parseDeadline(text: string, parseDate: DateParser): string {
  return parseDate(text, '23:59');
}

/** Builds a parser that accepts `values` and their `synonyms` in any case, spacing and punctuation. */
export function buildEnumParser<Value extends string>(
  values: readonly Value[],
  synonyms: Record<string, NoInfer<Value>> = {},
): CellParser {
  const spellings = [...values.map((value) => [value, value] as const), ...Object.entries(synonyms)];
  const valuesByName = new Map(spellings.map(([spelling, value]) => [normalizeName(spelling), value]));
  return (text) => {
    const value = valuesByName.get(normalizeName(text));
    if (!value) throw new CellError(`Expected one of: ${values.join(', ')}`);
    return value;
  };
}
