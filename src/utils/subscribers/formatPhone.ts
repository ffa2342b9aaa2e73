const NORTH_AMERICAN_NUMBER = /^\+1(\d{3})(\d{3})(\d{4})$/;

/** Groups a North American E.164 number. Other text is unchanged: libphonenumber's metadata is too large to bundle. */
export function formatPhone(phone: string): string {
  return phone.replace(NORTH_AMERICAN_NUMBER, '($1) $2-$3');
}
