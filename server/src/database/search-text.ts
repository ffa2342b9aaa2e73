import { sql } from 'drizzle-orm';
import type { Executor } from './connection.js';

const MIN_PHONE_LENGTH = 7;

/** Removes case, accents and punctuation, as in the stored search texts. */
export async function foldSearchText(database: Executor, text: string): Promise<string> {
  const { rows } = await database.execute<{ text: string }>(sql`select fold_search_text(${text}) as text`);
  return rows[0]?.text ?? '';
}

/**
 * Returns the digits of a query that holds only a number, or undefined for any other query. A phone number loses
 * the trunk prefix that E.164 omits.
 */
export function parseNumberQuery(foldedQuery: string): string | undefined {
  const digits = foldedQuery.replace(/\s/g, '');
  if (!/^\d+$/.test(digits)) return undefined;
  return digits.length >= MIN_PHONE_LENGTH ? digits.replace(/^0{1,2}/, '') : digits;
}
