import { database } from './test-server.js';

const { rows: tenantTables } = await database.$client.query(
  `select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'tenant_id'`,
);

// A rejected write stores its outcome, which is not one of the tenant's records.
const statement = [
  `select to_jsonb(tenants) as record from tenants where id = $1`,
  ...tenantTables
    .filter(({ name }) => name !== 'idempotency_keys')
    .map(({ name }) => `select to_jsonb(source) from ${name} as source where tenant_id = $1`),
].join(' union all ');

/** Reads the tenant's rows in every table that has a `tenant_id`, in a stable order. */
export async function readTenantRows(tenant) {
  const { rows } = await database.$client.query({
    name: 'read_tenant_rows',
    text: `${statement} order by 1`,
    values: [tenant.id],
  });
  return rows.map((row) => row.record);
}
