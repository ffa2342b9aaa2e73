import { beforeEach, expect, it } from 'vitest';
import { buildEventRecord, getTimeHoursAgo } from './support/events.js';
import { createTenant, createUser } from './support/factories.js';
import { createProviderClient } from './support/provider-client.js';
import { createClient } from './support/test-server.js';

const record = buildEventRecord({ affectedCount: 412, occurredAt: getTimeHoursAgo(3) });
const { externalId } = record;

let provider;
let client;
beforeEach(async () => {
  const tenant = await createTenant();
  provider = await createProviderClient(tenant);
  client = await createClient(await createUser(tenant));
});

const listEvents = async () => (await client.get('/events')).body.items;

it('updates the event of a repeated externalId, and keeps the fields that the record omits', async () => {
  await provider.upsert('events', record);

  await provider.upsert('events', { externalId, affectedCount: 96 });

  expect(await listEvents()).toMatchObject([
    { groupName: 'Harbor', severity: 'critical', affectedCount: 96 },
  ]);
});

it('normalizes the kind', async () => {
  await provider.upsert('events', { ...record, kind: 'Device Offline' });

  expect(await listEvents()).toMatchObject([{ kind: 'device_offline' }]);
});

it.each([
  ['a retry of the first record', record, true],
  ['a retry of the first record with cleared false', { ...record, cleared: false }, true],
  ['cleared false alone', { externalId, cleared: false }, false],
  ['an occurrence after the clearing', { ...record, occurredAt: getTimeHoursAgo(1) }, false],
])('reopens a cleared event only on new information: %s', async (_description, nextRecord, cleared) => {
  await provider.upsert('events', { ...record, clearedAt: getTimeHoursAgo(2) });

  const response = await provider.upsert('events', nextRecord);

  expect(response.status).toBe(200);
  expect(await listEvents()).toMatchObject([{ cleared }]);
});

it.each([
  ['severity', { severity: undefined }],
  ['occurredAt', { occurredAt: getTimeHoursAgo(-1) }],
  ['affectedCount', { affectedCount: -1 }],
  ['clearedAt', { cleared: false, clearedAt: getTimeHoursAgo(1) }],
])('rejects the whole batch for an invalid %s', async (field, values) => {
  const response = await provider.upsert('events', record, buildEventRecord(values));

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: `records.1.${field}` }] });
  expect(await listEvents()).toEqual([]);
});
