import { TEST_TIME_ZONE } from './accounts';
import { createSubscriber } from './records';
import type { Row, Values } from './rows';
import { createTask } from './tasks';

const DAY_MS = 86_400_000;

/** Returns the date that is `dayOffset` days after today in the test tenant's time zone. */
export function getTenantDate(dayOffset: number): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: TEST_TIME_ZONE });
  return new Date(Date.parse(today) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the instant of `time` (HH:MM, after 03:00) on that date. */
export function getTenantInstant(dayOffset: number, time = '12:00'): string {
  const date = getTenantDate(dayOffset);
  const [, utcOffset] = new Date(`${date}T18:00Z`)
    .toLocaleString('en-US', { timeZone: TEST_TIME_ZONE, timeZoneName: 'longOffset' })
    .split('GMT');
  return new Date(`${date}T${time}${utcOffset}`).toISOString();
}

/** Creates an open task for a new subscriber called `name`. */
export async function createNamedTask(
  assignee: Row,
  name: string,
  { address, ...values }: Values = {},
): Promise<Row> {
  const subscriber = await createSubscriber(
    { id: assignee.tenantId },
    address ? { name, address } : { name },
  );
  return createTask(assignee, { status: 'open', subscriberId: subscriber.id, ...values });
}
