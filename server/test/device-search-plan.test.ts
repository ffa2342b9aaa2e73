import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { generateDataset } from '../benchmark/support/dataset.js';
import { explainDeviceSearch } from '../benchmark/support/query-plan.js';
import { createTenant } from './support/factories.js';
import { database } from './support/test-server.js';

const { tenantId } = await generateDataset(database, 0.1);

function explainSearch(query) {
  return explainDeviceSearch(database, tenantId, { limit: 20, ...query });
}

it.each([
  { q: 'H' },
  { q: 'HG8' },
  { q: 'H', state: 'stock' },
  { q: 'HG8', state: 'stock' },
  { q: '1' },
  { q: '1001' },
  { q: 'QQ' },
])('reads a bounded number of pages of 50,000 devices, with no sequential scan, for %j', async (query) => {
  const plan = await explainSearch(query);

  expect(plan.nodeTypes).not.toContain('Seq Scan');
  expect(plan.pageAccessCount).toBeLessThan(1_500);
});

it('uses only the indexes that are in rank order or select by key', async () => {
  const plan = await explainSearch({ q: 'H' });

  expect([...new Set(plan.indexNames)].sort()).toEqual([
    'devices_account_no_search_index',
    'devices_model_search_index',
    'devices_serial_search_index',
    'devices_subscriber_index',
    'devices_tenant_id_id_pk',
    'subscribers_account_no_length_index',
  ]);
});

it('reads a bounded number of pages for a tenant that the statistics do not cover yet', async () => {
  const newTenant = await createTenant();
  await database.execute(sql`
    insert into devices (tenant_id, serial, model, kind)
    select ${newTenant.id}, 'HWTC' || number, 'HG8245H', 'ONT' from generate_series(1, 4000) as number`);

  const plan = await explainDeviceSearch(database, newTenant.id, { q: 'H', limit: 20 });

  expect(plan.pageAccessCount).toBeLessThan(1_500);
});

it('reads a bounded number of pages for a large tenant among many small ones', async () => {
  await database.execute(sql`
    with small_tenants as (
      insert into tenants (name, timezone) select number, 'UTC' from generate_series(1, 300) as number returning id
    )
    insert into devices (tenant_id, serial, model, kind)
    select id, number, 'F670L', 'ONT' from small_tenants, generate_series(1, 20) as number`);
  await database.execute(sql`analyze devices`);

  const plan = await explainSearch({ q: 'H' });

  expect(plan.pageAccessCount).toBeLessThan(1_500);
});
