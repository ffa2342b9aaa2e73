import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { subscribers } from '../src/database/schema/index.js';
import searchCases from './subscriber-search-cases.json' with { type: 'json' };
import { createSubscriber, createTenant, createUser } from './support/factories.js';
import { createClient, database } from './support/test-server.js';

async function createSearchableTenant(subscriberValues) {
  const tenant = await createTenant();
  const client = await createClient(await createUser(tenant));
  await database
    .insert(subscribers)
    .values(subscriberValues.map((values) => ({ ...values, tenantId: tenant.id })));
  return { tenant, client };
}

async function searchAccountNos(client, query) {
  const { body } = await client.get(`/subscribers?q=${encodeURIComponent(query)}`);
  return body.items.map((item) => item.accountNo);
}

function buildSubscribers(count, values) {
  return Array.from({ length: count }, (_, index) => ({ accountNo: `N${index}`, ...values }));
}

describe('the cases that the app shares', () => {
  let client;

  beforeAll(async () => {
    ({ client } = await createSearchableTenant(searchCases.subscribers));
  });

  it.each(searchCases.cases)('finds $accountNos for $query', async ({ query, accountNos }) => {
    expect(await searchAccountNos(client, query)).toEqual(accountNos);
  });
});

it('returns 20 distinct subscribers when more match', async () => {
  const { client } = await createSearchableTenant(buildSubscribers(30, { name: 'Ann Lee' }));

  expect(new Set(await searchAccountNos(client, 'lee')).size).toBe(20);
});

it('ranks an exact account number above many other matches', async () => {
  const { tenant, client } = await createSearchableTenant(
    buildSubscribers(500, { name: 'Ann', address: '418 Mill Road' }),
  );
  await createSubscriber(tenant, { accountNo: '418', name: 'Zoë Novak', address: '' });

  expect((await searchAccountNos(client, '418'))[0]).toBe('418');
});

it('ranks a short name above many words that contain it', async () => {
  const { tenant, client } = await createSearchableTenant(
    buildSubscribers(500, { name: 'Ann', address: 'Fleet Street' }),
  );
  const { accountNo } = await createSubscriber(tenant, { name: 'Zoë Lee' });

  expect((await searchAccountNos(client, 'lee'))[0]).toBe(accountNo);
});

it('finds a subscriber beyond the sampled rows', async () => {
  const { tenant, client } = await createSearchableTenant(buildSubscribers(2_100, { name: 'Ann Lee' }));
  const { accountNo } = await createSubscriber(tenant, { id: 'ffffffff-ffff-4fff-8fff-ffffffffffff' });

  expect(await searchAccountNos(client, 'okafor')).toEqual([accountNo]);
});

it('finds a subscriber by a changed name', async () => {
  const { tenant, client } = await createSearchableTenant([{ accountNo: '1', name: 'Ann Lee' }]);

  await database.update(subscribers).set({ name: 'Ann Novak' }).where(eq(subscribers.tenantId, tenant.id));

  expect(await searchAccountNos(client, 'novak')).toEqual(['1']);
});
