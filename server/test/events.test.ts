import { beforeEach, describe, expect, it } from 'vitest';
import { createEvent, createGroup, getTimeHoursAgo } from './support/events.js';
import { createTenant, createUser } from './support/factories.js';
import { createClient } from './support/test-server.js';

let tenant;
let harbor;
let client;
beforeEach(async () => {
  tenant = await createTenant();
  harbor = await createGroup(tenant, 'Harbor');
  client = await createClient(await createUser(tenant));
});

const listIds = ({ body }) => body.items.map(({ id }) => id);

describe('GET /events', () => {
  it('lists the last 7 days, newest first', async () => {
    const older = await createEvent(harbor, { occurredAt: getTimeHoursAgo(7 * 24 - 1) });
    const newer = await createEvent(harbor, { clearedAt: getTimeHoursAgo(0) });
    await createEvent(harbor, { occurredAt: getTimeHoursAgo(7 * 24 + 2) });

    const { body } = await client.get('/events?since=7d');

    expect(body.items).toMatchObject([
      { id: newer.id, groupName: 'Harbor', cleared: true },
      { id: older.id, cleared: false },
    ]);
  });

  it('lists only the selected groups', async () => {
    const downtown = await createGroup(tenant);
    const events = [
      await createEvent(downtown),
      await createEvent(harbor, { occurredAt: getTimeHoursAgo(2) }),
    ];
    await createEvent(await createGroup(tenant));

    const response = await client.get(`/events?groupId=${harbor.id}&groupId=${downtown.id}`);

    expect(listIds(response)).toEqual(events.map(({ id }) => id));
  });

  it('neither repeats nor skips an event of the same time when another arrives between pages', async () => {
    const occurredAt = getTimeHoursAgo(3);
    const events = await Promise.all([1, 2, 3].map(() => createEvent(harbor, { occurredAt })));
    const firstPage = await client.get('/events?limit=2');
    await createEvent(harbor);

    const secondPage = await client.get(`/events?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect([...listIds(firstPage), ...listIds(secondPage)].sort()).toEqual(events.map(({ id }) => id).sort());
  });
});

it('lists uncleared outages of any age, and no other event', async () => {
  const outage = await createEvent(harbor, { occurredAt: getTimeHoursAgo(30 * 24) });
  await createEvent(harbor, { clearedAt: getTimeHoursAgo(0) });
  await createEvent(harbor, { kind: 'alarm' });

  const response = await client.get('/outages');

  expect(listIds(response)).toEqual([outage.id]);
});

it('lists groups by name, with their recent and their active events counted', async () => {
  await createGroup(tenant, 'downtown');
  await createEvent(harbor);
  await createEvent(harbor, { clearedAt: getTimeHoursAgo(0) });
  await createEvent(harbor, { occurredAt: getTimeHoursAgo(8 * 24) });

  const { body } = await client.get('/groups');

  expect(body.items).toMatchObject([
    { name: 'downtown', eventCount: 0, activeEventCount: 0 },
    { name: 'Harbor', eventCount: 2, activeEventCount: 1 },
  ]);
});
