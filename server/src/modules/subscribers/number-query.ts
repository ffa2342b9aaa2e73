const NUMBER_QUERY = /^[\d\s().+/-]+$/;
const MIN_PHONE_LENGTH = 7;

/**
 * Returns the digits of a query that holds only a punctuated number, or undefined for any other query. A phone
 * number loses the trunk prefix that E.164 omits.
 */
export function parseNumberQuery(query: string): string | undefined {
  const digits = query.replace(/\D/g, '');
  if (digits === '' || !NUMBER_QUERY.test(query)) return undefined;
  return digits.length >= MIN_PHONE_LENGTH ? digits.replace(/^0{1,2}/, '') : digits;
}
