/** Returns a zone in which it is about noon. The sign of an `Etc/GMT` name is the inverse of its offset. */
function getNoonTimeZone(): string {
  // UTC itself would hide code that ignores the tenant's zone.
  const hoursBehindUtc = new Date().getUTCHours() - 12 || 1;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Whenever a test runs, its tenant's morning is past and midnight is hours away. */
export const TEST_TIME_ZONE = getNoonTimeZone();
