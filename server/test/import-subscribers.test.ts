import { beforeEach, expect, it } from 'vitest';
import { groups, subscribers } from '../src/database/schema/index.js';
import { createSubscriber, createTenant } from './support/factories.js';
import { getImportErrors, importCsv, listTenantRows } from './support/imports.js';

let tenant;
beforeEach(async () => {
  tenant = await createTenant();
});

it('updates by account number in any case, and leaves the fields of absent columns alone', async () => {
  const subscriber = await createSubscriber(tenant, { accountNo: 'A1', email: 'dana@example.com' });

  await importCsv(tenant, 'subscribers', 'accountNo,balanceCents\na1,7900');

  expect(await listTenantRows(tenant, subscribers)).toEqual([{ ...subscriber, balanceCents: 7900 }]);
});

it('clears an optional field whose cell is empty, and keeps a required one', async () => {
  await createSubscriber(tenant, { accountNo: '1', email: 'dana@example.com', status: 'suspended' });

  await importCsv(tenant, 'subscribers', 'accountNo,name,phone,email,status\n1,,,NULL,');

  expect(await listTenantRows(tenant, subscribers)).toMatchObject([
    { name: 'Dana Okafor', phone: '', email: null, status: 'suspended' },
  ]);
});

it('requires a name for a new subscriber', async () => {
  const errors = await getImportErrors(tenant, 'subscribers', 'accountNo,plan\n1,Fiber 500');

  expect(errors).toEqual([{ row: 2, column: 'name', message: 'A value is required for a new record' }]);
});

it.each([
  ['US', '(202) 555-0143', '+12025550143'],
  ['US', '12025550143', '+12025550143'],
  ['GB', '020 7946 0143', '+442079460143'],
  ['US', '202-555-0143 x12', '202-555-0143 x12'],
  ['US', 'ask at the desk', 'ask at the desk'],
])('in region %s stores phone "%s" as "%s"', async (phoneRegion, phone, expected) => {
  const regionalTenant = await createTenant({ phoneRegion });

  await importCsv(regionalTenant, 'subscribers', `accountNo,name,phone\n1,Dana,${phone}`);

  expect(await listTenantRows(regionalTenant, subscribers)).toMatchObject([{ phone: expected }]);
});

it('creates one group for names that differ only in case', async () => {
  await importCsv(tenant, 'subscribers', 'accountNo,name,group\n1,Dana,Harbor\n2,Mei,HARBOR');

  const [group] = await listTenantRows(tenant, groups);
  expect(await listTenantRows(tenant, subscribers)).toMatchObject([
    { groupId: group.id },
    { groupId: group.id },
  ]);
});

it("leaves another tenant's subscriber with the same account number alone", async () => {
  const otherTenant = await createTenant();
  const otherSubscriber = await createSubscriber(otherTenant, { accountNo: '1' });

  await importCsv(tenant, 'subscribers', 'accountNo,name\n1,Mei Chen');

  expect(await listTenantRows(otherTenant, subscribers)).toEqual([otherSubscriber]);
});

it('creates a subscriber once when two imports run together', async () => {
  const reports = await Promise.all(
    [1, 2].map(() => importCsv(tenant, 'subscribers', 'accountNo,name\n1,Dana')),
  );

  expect(reports.map((report) => report.counts.created).sort()).toEqual([0, 1]);
});
