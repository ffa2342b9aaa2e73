/** Joins the parts that are present into one line of metadata: "Dana Okafor · 9:31 AM". */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
