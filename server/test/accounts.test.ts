import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { groups, sessions, userGroups, users } from '../src/database/schema/index.js';
import { updateUser } from '../src/modules/users/users.service.js';
import {
  createTenant,
  createUser,
  createUserWithPassword,
  insertRow,
  TEST_PASSWORD,
} from './support/factories.js';
import { anonymousClient, createClient, database } from './support/test-server.js';
import { setCurrentTime } from './support/time.js';

const tenant = await createTenant();

function logIn(email, password = TEST_PASSWORD) {
  return anonymousClient.post('/auth/login').send({ email, password });
}

function sendWrongPasswords(email, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => logIn(email, 'wrong')));
}

describe('POST /auth/login', () => {
  it('returns a token that authenticates the user', async () => {
    const user = await createUserWithPassword(tenant);

    const { body: session } = await logIn(user.email);

    const profile = await anonymousClient.get('/me').auth(session.token, { type: 'bearer' });
    expect(profile.body).toEqual({ user: session.user, tenant: session.tenant });
    expect(session.user.id).toBe(user.id);
  });

  it('returns a session that lasts 12 hours', async () => {
    const user = await createUserWithPassword(tenant);
    setCurrentTime('2099-01-01T08:00:00Z');

    const response = await logIn(user.email);

    expect(response.body).toMatchObject({ expiresAt: '2099-01-01T20:00:00.000Z', expiresInSeconds: 43_200 });
  });

  it('ignores the case of the email and spaces around it', async () => {
    await createUserWithPassword(tenant, { email: 'Sam.Whitaker@example.com' });

    expect((await logIn(' SAM.whitaker@example.com ')).status).toBe(200);
  });

  it('does not store the token', async () => {
    const { body: session } = await logIn((await createUserWithPassword(tenant)).email);

    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(session.token);
  });

  it('gives the same 401 for a wrong password and an unknown email', async () => {
    const user = await createUserWithPassword(tenant);

    const [wrongPassword, unknownEmail] = await Promise.all([
      logIn(user.email, 'wrong'),
      logIn('nobody@example.com'),
    ]);

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknownEmail).toMatchObject({ status: 401, text: wrongPassword.text });
  });

  it.each([{ isActive: false }, { passwordHash: null }])('refuses a user with %j', async (values) => {
    const user = await createUserWithPassword(tenant, values);

    expect(await logIn(user.email)).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  it('checks only 10 of 12 concurrent wrong passwords', async () => {
    const responses = await sendWrongPasswords(`${randomUUID()}@example.com`, 12);

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
  });

  it('refuses the right password after 10 failures, and says when to retry', async () => {
    const user = await createUserWithPassword(tenant);
    await sendWrongPasswords(user.email, 10);

    const response = await logIn(user.email);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('accepts the right password when the 15-minute window has ended', async () => {
    const user = await createUserWithPassword(tenant);
    await sendWrongPasswords(user.email, 10);
    setCurrentTime(Date.now() + 16 * 60_000);

    expect((await logIn(user.email)).status).toBe(200);
  });

  it('accepts the new password at once after a reset', async () => {
    const { email } = await createUserWithPassword(tenant);
    await sendWrongPasswords(email, 10);

    await updateUser(database, tenant.id, email, { password: 'a new long password' });

    expect((await logIn(email, 'a new long password')).status).toBe(200);
  });

  it('limits each client address behind the reverse proxy separately', async () => {
    const user = await createUserWithPassword(tenant);
    await sendWrongPasswords(user.email, 10);

    const response = await logIn(user.email).set('X-Forwarded-For', '203.0.113.7');

    expect(response.status).toBe(200);
  });

  it('does not count a successful login toward the limit', async () => {
    const user = await createUserWithPassword(tenant);
    await sendWrongPasswords(user.email, 9);
    await logIn(user.email);

    expect((await logIn(user.email)).status).toBe(200);
  });
});

describe('a session', () => {
  it('ends at its expiry', async () => {
    const user = await createUser(tenant);
    const client = await createClient(user);

    await database
      .update(sessions)
      .set({ expiresAt: new Date(Date.now() - 1_000).toISOString() })
      .where(eq(sessions.userId, user.id));

    expect(await client.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  it('ends when the user is deactivated', async () => {
    const user = await createUser(tenant);
    const client = await createClient(user);

    await database.update(users).set({ isActive: false }).where(eq(users.id, user.id));

    expect((await client.get('/me')).status).toBe(401);
  });

  it("ends at logout, and the user's other session continues", async () => {
    const user = await createUser(tenant);
    const [client, otherClient] = [await createClient(user), await createClient(user)];

    await client.post('/auth/logout');

    expect((await client.get('/me')).status).toBe(401);
    expect((await otherClient.get('/me')).status).toBe(200);
  });
});

it('GET /me returns the user with their groups and no password hash', async () => {
  const { id, tenantId, name, email, role } = await createUserWithPassword(tenant);
  const group = await insertRow(groups, { tenantId, name: 'North' });
  await insertRow(userGroups, { tenantId, userId: id, groupId: group.id });
  const client = await createClient({ id, tenantId });

  const { body: profile } = await client.get('/me');

  expect(profile.user).toEqual({ id, tenantId, name, email, role, groupIds: [group.id] });
  expect(profile.tenant).toMatchObject({ timezone: 'America/Chicago', limits: { noteLength: 10_000 } });
});
