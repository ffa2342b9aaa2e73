import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { devices, subscribers } from '../src/database/schema/index.js';
import rankingCases from './device-ranking-cases.json' with { type: 'json' };
import { createDevice, createSubscriber, createTenant, createUser } from './support/factories.js';
import { createClient, database } from './support/test-server.js';

async function createTenantSearch() {
  const tenant = await createTenant();
  const client = await createClient(await createUser(tenant));
  const search = async (query) => (await client.get('/devices/search').query(query)).body.items;
  const searchSerials = async (query) => (await search(query)).map((device) => device.serial);
  return { tenant, client, search, searchSerials };
}

it.each(rankingCases)('$name', async ({ devices: stock, query, expectedSerials }) => {
  const { tenant, searchSerials } = await createTenantSearch();
  for (const device of stock) await createDevice(tenant, device);

  const serials = await searchSerials({ q: query, state: 'stock' });

  expect(serials).toEqual(expectedSerials);
});

it('ranks a device in stock above an equally close one that is not', async () => {
  const { tenant, searchSerials } = await createTenantSearch();
  await createDevice(tenant, { serial: 'A', state: 'returned' });
  await createDevice(tenant, { serial: 'B' });

  expect(await searchSerials({ q: 'HG8' })).toEqual(['B', 'A']);
});

it("finds a device by its subscriber's account number", async () => {
  const { tenant, search } = await createTenantSearch();
  const subscriber = await createSubscriber(tenant, { accountNo: 'ZX-1042' });
  const device = await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });

  expect(await search({ q: 'zx-10' })).toMatchObject([{ id: device.id, accountNo: 'ZX-1042' }]);
});

it('follows a change of the account number', async () => {
  const { tenant, search } = await createTenantSearch();
  const subscriber = await createSubscriber(tenant, { accountNo: 'ZX-1' });
  await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });

  await database.update(subscribers).set({ accountNo: 'ZY-2' }).where(eq(subscribers.id, subscriber.id));

  expect(await search({ q: 'Z' })).toMatchObject([{ accountNo: 'ZY-2' }]);
});

it('reports no account number after a device is returned', async () => {
  const { tenant, search } = await createTenantSearch();
  const subscriber = await createSubscriber(tenant);
  const device = await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });

  await database
    .update(devices)
    .set({ state: 'returned', subscriberId: null })
    .where(eq(devices.id, device.id));

  expect(await search({ q: 'HG8' })).toMatchObject([{ accountNo: null }]);
});

it.each([' ', 'a'.repeat(101)])('rejects a blank or oversized query', async (q) => {
  const { client } = await createTenantSearch();

  const response = await client.get('/devices/search').query({ q });

  expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'q' }] } });
});
