import { eq, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { tenants } from '../../database/schema/index.js';

export type TenantRow = typeof tenants.$inferSelect;

export function listTenants(database: Executor): Promise<TenantRow[]> {
  return database.select().from(tenants).orderBy(tenants.name, tenants.createdAt);
}

export function listTenantsByIdOrName(database: Executor, idOrName: string): Promise<TenantRow[]> {
  const key = sql`lower(${idOrName})`;
  return database
    .select()
    .from(tenants)
    .where(or(eq(sql`${tenants.id}::text`, key), eq(sql`lower(${tenants.name})`, key)));
}

export async function updateTenant(
  database: Executor,
  id: string,
  changes: Partial<TenantRow>,
): Promise<void> {
  await database.update(tenants).set(changes).where(eq(tenants.id, id));
}
