import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { revokeApiKey } from '../src/modules/api-keys/api-keys.service.js';
import { createDevice, createSubscriber, createTask, createTenant, createUser } from './support/factories.js';
import { createProviderClient } from './support/provider-client.js';
import { readTenantRows } from './support/tenant-rows.js';
import { anonymousClient, createClient, database } from './support/test-server.js';

const tenant = await createTenant();
const technician = await createUser(tenant);
const provider = await createProviderClient(tenant);

const listOutcomes = (response) => response.body.results.map((result) => result.outcome);
const buildUserRecord = () => ({
  email: `${randomUUID()}@example.com`,
  name: 'Rosa Diaz',
  role: 'technician',
  password: 'correct horse',
});
const logIn = ({ email, password }) => anonymousClient.post('/auth/login').send({ email, password });
const getProfileStatus = async (token) =>
  (await anonymousClient.get('/me').auth(token, { type: 'bearer' })).status;

it('refuses a revoked API key', async () => {
  const revokedProvider = await createProviderClient(tenant);
  await revokeApiKey(database, tenant.id, revokedProvider.keyId);

  const response = await revokedProvider.upsert('groups', { name: 'Harbor' });

  expect(response.status).toBe(401);
});

it("refuses a user's session as an API key", async () => {
  const administrator = await createClient(await createUser(tenant, { role: 'admin' }));

  const response = await administrator.post('/provider/groups', { records: [{ name: 'Harbor' }] });

  expect(response.status).toBe(401);
});

it('checks the API key before it parses the body', async () => {
  const response = await anonymousClient.post('/provider/groups').type('json').send('['.repeat(9_000_000));

  expect(response.status).toBe(401);
});

it('reports the outcome of each record in order', async () => {
  const [unchanged, updated] = [await createSubscriber(tenant), await createSubscriber(tenant)];

  const response = await provider.upsert(
    'subscribers',
    { accountNo: unchanged.accountNo },
    { accountNo: randomUUID(), name: 'Mei Chen' },
    { accountNo: updated.accountNo, balanceCents: -500 },
  );

  expect(listOutcomes(response)).toEqual(['unchanged', 'created', 'updated']);
});

it('writes nothing and names the record if one is invalid', async () => {
  const initialRows = await readTenantRows(tenant);

  const response = await provider.upsert(
    'subscribers',
    { accountNo: randomUUID(), name: 'Mei Chen' },
    { accountNo: randomUUID() },
  );

  expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'records.1.name' }] } });
  expect(await readTenantRows(tenant)).toEqual(initialRows);
});

it.each([
  ['a-1', 'A-1'],
  ['i1', 'İ1'],
  ['ασ', 'ΑΣ'],
])('refuses the keys %s and %s, which differ only in case', async (firstKey, secondKey) => {
  const response = await provider.upsert(
    'subscribers',
    { accountNo: firstKey, name: 'A' },
    { accountNo: secondKey, name: 'B' },
  );

  expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'records.1' }] } });
});

it('refuses a batch of 1,001 records and names the limit', async () => {
  const response = await provider.upsert(
    'groups',
    ...Array.from({ length: 1001 }, (_, index) => ({ name: `Group ${index}` })),
  );

  expect(response).toMatchObject({ status: 422, body: { detail: expect.stringContaining('at most 1000') } });
});

it.each([
  ['devices', 'skipped'],
  ['devices?restock=true', 'updated'],
])(
  'answers POST /provider/%s for an installed device set to stock with "%s"',
  async (resource, expectedOutcome) => {
    const subscriber = await createSubscriber(tenant);
    const { serial } = await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });

    const response = await provider.upsert(resource, { serial, state: 'stock' });

    expect(listOutcomes(response)).toEqual([expectedOutcome]);
  },
);

it("removes a cancelled task from the technician's list", async () => {
  const task = await createTask(technician, { externalId: randomUUID() });

  await provider.upsert('tasks', { externalId: task.externalId, status: 'cancelled' }).expect(200);

  const { body } = await (await createClient(technician)).get('/tasks');
  expect(body.items.map(({ id }) => id)).not.toContain(task.id);
});

it('keeps the sessions of a user whose record is sent again with the same password', async () => {
  const record = buildUserRecord();
  await provider.upsert('users', record);
  const { body: session } = await logIn(record);

  const response = await provider.upsert('users', record);

  expect([listOutcomes(response), await getProfileStatus(session.token)]).toEqual([['unchanged'], 200]);
});

it('reports the repeated record of a deactivated user as unchanged', async () => {
  const record = { ...buildUserRecord(), isActive: false };
  await provider.upsert('users', record);

  const response = await provider.upsert('users', record);

  expect(listOutcomes(response)).toEqual(['unchanged']);
});

it('refuses two users whose emails differ only in case', async () => {
  const record = buildUserRecord();

  const response = await provider.upsert('users', record, { ...record, email: record.email.toUpperCase() });

  expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'records.1' }] } });
});

it.each([{ password: 'another password' }, { isActive: false }])(
  "ends a user's sessions after the change %j",
  async (change) => {
    const record = buildUserRecord();
    await provider.upsert('users', record);
    const { body: session } = await logIn(record).expect(200);

    await provider.upsert('users', { email: record.email, ...change });

    expect(await getProfileStatus(session.token)).toBe(401);
  },
);

it("refuses the email of another tenant's user", async () => {
  const { email } = await createUser(await createTenant());

  const response = await provider.upsert('users', { ...buildUserRecord(), email });

  expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'records.0.email' }] } });
});

it('renames a group once when the rename is repeated', async () => {
  const { body: created } = await provider.upsert('groups', { name: 'North' });
  await provider.upsert('groups', { name: 'North', newName: 'North ring' });

  const { body: repeated } = await provider.upsert('groups', { name: 'North', newName: 'North ring' });

  expect(repeated.results).toEqual([{ outcome: 'unchanged', id: created.results[0].id }]);
});

it("changes the tenant's messaging setting", async () => {
  await provider.patch('/provider/tenant', { messagingEnabled: true }).expect(200);

  const { body } = await (await createClient(technician)).get('/me');

  expect(body.tenant.messagingEnabled).toBe(true);
});

it('refuses to set the sender number of texts', async () => {
  const response = await provider.patch('/provider/tenant', {
    messagingEnabled: true,
    messagingSenderNumber: '+12025550100',
  });

  expect(response.status).toBe(422);
});
