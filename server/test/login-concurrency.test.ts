import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createUser, updateUser } from '../src/modules/users/users.service.js';
import { createTenant } from './support/factories.js';
import { hasBlockedQuery } from './support/locks.js';
import { anonymousClient, createClient, database } from './support/test-server.js';
import { waitUntil } from './support/waiting.js';

const tenant = await createTenant();
const password = 'correct horse';

const createPasswordUser = () =>
  createUser(database, tenant.id, {
    email: `${randomUUID()}@example.com`,
    name: 'Rosa Diaz',
    role: 'technician',
    password,
  });
const getLoginStatus = async (email) =>
  (await anonymousClient.post('/auth/login').send({ email, password })).status;

it('refuses a login whose password is reset before its session is stored', async () => {
  const { email } = await createPasswordUser();
  let login, status;

  await database.transaction(async (transaction) => {
    await updateUser(transaction, tenant.id, email, { password: 'another password' });
    login = getLoginStatus(email).then((value) => (status = value));
    await waitUntil(async () => expect(status ?? (await hasBlockedQuery())).toBeTruthy());
  });

  expect(await login).toBe(401);
});

it("admits a login during a transaction that repeats the user's record", async () => {
  const { email, name, role } = await createPasswordUser();

  const status = await database.transaction(async (transaction) => {
    await updateUser(transaction, tenant.id, email, { name, role });
    return getLoginStatus(email);
  });

  expect(status).toBe(200);
});

it('gives each of several concurrent requests the user of its own token', async () => {
  const users = await Promise.all([createPasswordUser(), createPasswordUser(), createPasswordUser()]);
  const clients = await Promise.all(users.map(createClient));

  const responses = await Promise.all([
    anonymousClient.get('/me').auth('unknown', { type: 'bearer' }),
    ...clients.map((client) => client.get('/me')),
  ]);

  expect(responses.map(({ body }) => body.user?.id)).toEqual([undefined, ...users.map(({ id }) => id)]);
});
