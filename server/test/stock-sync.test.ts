import { eq, sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { devices } from '../src/database/schema/index.js';
import { encodeCursor } from '../src/http/pagination.js';
import { createDevice, createTenant, createUser } from './support/factories.js';
import { createClient, database } from './support/test-server.js';

/** Creates a tenant and a client that keeps a stock cache as the app does. */
async function createStockCache() {
  const tenant = await createTenant();
  const client = await createClient(await createUser(tenant));
  const serialsById = new Map();
  let cursor;

  async function readPage() {
    const { body: page } = await client.get('/sync/stock').query({ cursor }).expect(200);
    if (page.isReset) serialsById.clear();
    for (const { id, serial, state } of page.items) {
      if (state === 'stock') serialsById.set(id, serial);
      else serialsById.delete(id);
    }
    cursor = page.cursor;
    return page;
  }

  async function readAllPages() {
    const pages = [await readPage()];
    while (pages.at(-1).hasMore) pages.push(await readPage());
    return pages;
  }

  return { tenant, client, readPage, readAllPages, listSerials: () => [...serialsById.values()].sort() };
}

async function insertStock(tenant, serialPrefix, deviceCount) {
  await database.execute(sql`
    insert into devices (tenant_id, serial, model, kind)
    select ${tenant.id}, ${serialPrefix} || number, 'HG8245H', 'ONT' from generate_series(1, ${deviceCount}::int) as number`);
}

async function removeFromStock(tenant, serialPrefix, deviceCount) {
  await database.execute(sql`
    update devices set state = 'returned'
    where tenant_id = ${tenant.id} and serial in (select ${serialPrefix} || generate_series(1, ${deviceCount}::int))`);
}

async function beginTransaction() {
  const connection = await database.$client.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('begin; select pg_current_xact_id()');
  return connection;
}

it('starts with a snapshot of the devices in stock', async () => {
  const cache = await createStockCache();
  await createDevice(cache.tenant, { serial: 'A' });
  await createDevice(cache.tenant, { serial: 'B', state: 'returned' });

  expect(await cache.readPage()).toMatchObject({ items: [{ serial: 'A' }], isReset: true, hasMore: false });
});

it('limits a snapshot to the newest 20,000 devices, in pages of 500', async () => {
  const cache = await createStockCache();
  await insertStock(cache.tenant, 'OLD', 10);
  await insertStock(cache.tenant, 'NEW', 20_000);

  const pages = await cache.readAllPages();

  expect(pages.map((page) => page.items.length)).toEqual(Array(40).fill(500));
  expect(cache.listSerials().filter((serial) => serial.startsWith('NEW'))).toHaveLength(20_000);
});

it('sends only the changed devices after a snapshot, in any state', async () => {
  const cache = await createStockCache();
  await insertStock(cache.tenant, 'A', 3);
  await cache.readAllPages();
  await removeFromStock(cache.tenant, 'A', 1);
  await createDevice(cache.tenant, { serial: 'B' });

  const page = await cache.readPage();

  expect(page).toMatchObject({
    isReset: false,
    items: [{ serial: 'B' }, { serial: 'A1', state: 'returned' }],
  });
});

it('pages a list of more than 500 changes', async () => {
  const cache = await createStockCache();
  await cache.readAllPages();
  await insertStock(cache.tenant, 'A', 700);

  const pages = await cache.readAllPages();

  expect(pages.map((page) => page.isReset)).toEqual([false, false]);
  expect(cache.listSerials()).toHaveLength(700);
});

it('sends a change whose transaction commits after a later one', async () => {
  const cache = await createStockCache();
  await cache.readAllPages();
  const connection = await beginTransaction();
  await connection.query(
    `insert into devices (tenant_id, serial, model, kind) values ($1, 'A', 'X', 'ONT')`,
    [cache.tenant.id],
  );
  await createDevice(cache.tenant, { serial: 'B' });
  await cache.readAllPages();
  await connection.query('commit');

  await cache.readAllPages();

  expect(cache.listSerials()).toEqual(['A', 'B']);
});

it('sends the changes that were made between the pages of a snapshot', async () => {
  const cache = await createStockCache();
  await insertStock(cache.tenant, 'A', 2_500);
  await cache.readPage();
  await removeFromStock(cache.tenant, 'A', 100);
  await cache.readAllPages();

  await cache.readAllPages();

  expect(cache.listSerials()).toHaveLength(2_400);
});

it('sends nothing for an unchanged stock while an older transaction is open', async () => {
  const cache = await createStockCache();
  await beginTransaction();
  await insertStock(cache.tenant, 'A', 5);
  await cache.readAllPages();

  expect(await cache.readPage()).toMatchObject({ items: [], hasMore: false, isReset: false });
});

it('sends nothing after an update that changed no value', async () => {
  const cache = await createStockCache();
  const device = await createDevice(cache.tenant);
  await cache.readAllPages();

  await database.update(devices).set({ model: device.model }).where(eq(devices.id, device.id));

  expect(await cache.readPage()).toMatchObject({ items: [] });
});

it('starts a new snapshot when it is smaller than the changes', async () => {
  const cache = await createStockCache();
  await insertStock(cache.tenant, 'A', 2_501);
  await cache.readAllPages();

  await removeFromStock(cache.tenant, 'A', 2_500);

  expect(await cache.readPage()).toMatchObject({ isReset: true, items: [{ serial: 'A2501' }] });
});

it('starts a new snapshot when the cache is depleted and older stock exists', async () => {
  const cache = await createStockCache();
  await insertStock(cache.tenant, 'OLD', 1);
  await insertStock(cache.tenant, 'NEW', 20_000);
  await cache.readAllPages();
  await removeFromStock(cache.tenant, 'NEW', 5_001);

  await cache.readAllPages();

  expect(cache.listSerials()).toContain('OLD1');
});

it('starts a new snapshot when new stock would make the cache too large', async () => {
  const cache = await createStockCache();
  await insertStock(cache.tenant, 'OLD', 10);
  await cache.readAllPages();

  await insertStock(cache.tenant, 'NEW', 25_000);

  expect(await cache.readPage()).toMatchObject({ isReset: true });
});

it('starts a new snapshot when the cursor is ahead of a restored database', async () => {
  const { client } = await createStockCache();
  const cursor = encodeCursor({ phase: 'idle', checkpoint: { xmax: '999999999999', openIds: [] } });

  const response = await client.get('/sync/stock').query({ cursor });

  expect(response.body).toMatchObject({ isReset: true });
});
