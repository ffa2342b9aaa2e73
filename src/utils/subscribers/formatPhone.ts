const NORTH_AMERICAN_NUMBER = /^\+1(\d{3})(\d{3})(\d{4})$/;
/** The country codes of ITU-T E.164 with one or two digits. Every other code has three. */
const INTERNATIONAL_NUMBER =
  /^(\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3}))(\d{4,})$/;
/** Three digits, or four where the remainder is four or eight. */
const DIGIT_GROUP = /\d{4}(?=(?:\d{4})?$)|\d{1,3}/g;

/**
 * Groups the digits of an E.164 number, and leaves other text unchanged. Outside North America the groups are
 * uniform, not each country's own: libphonenumber is too large to bundle.
 */
export function formatPhone(phone: string): string {
  if (NORTH_AMERICAN_NUMBER.test(phone)) return phone.replace(NORTH_AMERICAN_NUMBER, '($1) $2-$3');
  return phone.replace(INTERNATIONAL_NUMBER, (_match, countryCode: string, nationalNumber: string) => {
    return [countryCode, ...(nationalNumber.match(DIGIT_GROUP) ?? [])].join(' ');
  });
}
