import { beforeEach, expect, it } from 'vitest';
import { orders } from '../src/database/schema/index.js';
import { upsertOrders } from '../src/modules/imports/order-upsert.service.js';
import { createOrder, createSubscriber, createTenant } from './support/factories.js';
import { importCsv, listTenantRows } from './support/imports.js';
import { database } from './support/test-server.js';

const HISTORY = [
  { status: 'scheduled', at: '2027-01-05T15:00:00.000Z' },
  { status: 'in_progress', at: '2027-01-08T15:00:00.000Z' },
];

let tenant, order;
beforeEach(async () => {
  tenant = await createTenant();
  const subscriber = await createSubscriber(tenant, { accountNo: '1' });
  order = await createOrder(subscriber, { number: 'SO-1', status: 'in_progress', history: HISTORY });
});

it('starts the history of a new order with status new', async () => {
  await importCsv(tenant, 'orders', 'number,accountNo,type\nSO-2,1,Add TV');

  expect(await listTenantRows(tenant, orders)).toContainEqual(
    expect.objectContaining({
      number: 'SO-2',
      status: 'new',
      history: [{ status: 'new', at: expect.any(String) }],
    }),
  );
});

it("appends a later status at its time in the tenant's zone", async () => {
  await importCsv(tenant, 'orders', 'number,status,statusAt\nSO-1,Completed,2027-01-09 10:00');

  expect(await listTenantRows(tenant, orders)).toMatchObject([
    { status: 'completed', history: [...HISTORY, { status: 'completed', at: '2027-01-09T16:00:00.000Z' }] },
  ]);
});

it('keeps the history in time order when a later status has an earlier time', async () => {
  await importCsv(tenant, 'orders', 'number,status,statusAt\nSO-1,completed,2027-01-07');

  expect(await listTenantRows(tenant, orders)).toMatchObject([
    { history: [...HISTORY, { status: 'completed', at: HISTORY[1].at }] },
  ]);
});

it.each(['', '2027-01-05 09:00'])('skips an earlier status with statusAt "%s"', async (statusAt) => {
  const report = await importCsv(tenant, 'orders', `number,status,statusAt\nSO-1,scheduled,${statusAt}`);

  expect(report.skippedRows).toMatchObject([{ row: 2, column: 'status' }]);
  expect(await listTenantRows(tenant, orders)).toEqual([order]);
});

it('applies an earlier status that is dated after the history', async () => {
  await importCsv(tenant, 'orders', 'number,status,statusAt\nSO-1,scheduled,2027-01-09 10:00');

  expect(await listTenantRows(tenant, orders)).toMatchObject([{ status: 'scheduled' }]);
});

it('adds nothing from a history that it already holds', async () => {
  const results = await database.transaction((transaction) =>
    upsertOrders({ database: transaction, tenant }, [{ number: 'SO-1', history: HISTORY }]),
  );

  expect(results).toMatchObject([{ outcome: 'unchanged' }]);
});

it('skips a move to another subscriber', async () => {
  await createSubscriber(tenant, { accountNo: '2' });

  const report = await importCsv(tenant, 'orders', 'number,accountNo\nSO-1,2');

  expect(report.skippedRows).toMatchObject([{ row: 2, column: 'accountNo' }]);
});
