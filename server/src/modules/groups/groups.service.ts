import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { groups } from '../../database/schema/index.js';
import { findRowsByKeys } from '../imports/imports.repository.js';

/** Returns the id of each group in `names`, ignoring case, and creates those that do not exist. */
export async function findOrCreateGroups(
  database: Executor,
  tenantId: string,
  names: string[],
): Promise<Map<string, string>> {
  const uniqueNames = [...new Set(names)];
  if (uniqueNames.length === 0) return new Map();
  await database.execute(sql`
    insert into ${groups} (tenant_id, name)
    select ${tenantId}, unnest(${sql.param(uniqueNames)}::text[]) on conflict do nothing`);
  const rows = await findRowsByKeys(
    database,
    tenantId,
    { table: groups, keyColumn: groups.name, fields: ['id'] },
    uniqueNames,
  );
  return new Map([...rows].map(([name, group]) => [name, group.id]));
}
