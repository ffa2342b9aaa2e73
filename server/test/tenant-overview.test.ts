import { expect, it } from 'vitest';
import { updateUser } from '../src/modules/users/users.service.js';
import { createTenant, createUser } from './support/factories.js';
import { createSignOnUser } from './support/sign-on.js';
import { createClient, database } from './support/test-server.js';

async function fetchOverview(tenant, role = 'admin') {
  return (await createClient(await createUser(tenant, { role }))).get('/tenant');
}

it('gives an administrator the settings, the groups and every user', async () => {
  const tenant = await createTenant({ messagingEnabled: true });
  const { id, name, email } = await createUser(tenant);
  await updateUser(database, tenant.id, email, { groups: ['North ring', 'Harbor'], isActive: false });

  const { body } = await fetchOverview(tenant);

  expect(body.settings).toMatchObject({ messagingEnabled: true, singleSignOnEnabled: false });
  expect(body.groups).toEqual(['Harbor', 'North ring']);
  expect(body.users).toHaveLength(2);
  expect(body.users).toContainEqual({
    id,
    name,
    email,
    role: 'technician',
    isActive: false,
    groups: body.groups,
  });
});

it('reports single sign-on once it is configured', async () => {
  const tenant = await createTenant();
  await createSignOnUser(tenant);

  const { body } = await fetchOverview(tenant);

  expect(body.settings.singleSignOnEnabled).toBe(true);
});

it.each(['technician', 'office'])('refuses the role %s', async (role) => {
  const response = await fetchOverview(await createTenant(), role);

  expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});
