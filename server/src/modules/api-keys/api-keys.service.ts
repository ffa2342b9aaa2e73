import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { apiKeys, tenants } from '../../database/schema/index.js';
import { NotFoundError } from '../../http/problems.js';
import { generateToken, hashToken } from '../accounts/credentials.js';
import type { TenantRow } from '../tenants/tenants.repository.js';

/** Lets a secret scanner recognize a leaked key. */
const KEY_PREFIX = 'demarc_';

const SUMMARY_COLUMNS = {
  id: apiKeys.id,
  name: apiKeys.name,
  createdAt: apiKeys.createdAt,
  revokedAt: apiKeys.revokedAt,
};

export type ApiKeySummary = Pick<typeof apiKeys.$inferSelect, keyof typeof SUMMARY_COLUMNS>;

/** Only the hash is stored, so this is the one time that `key` can be read. */
export async function createApiKey(
  database: Executor,
  tenantId: string,
  name: string,
): Promise<ApiKeySummary & { key: string }> {
  const key = `${KEY_PREFIX}${generateToken()}`;
  const [apiKey] = await database
    .insert(apiKeys)
    .values({ tenantId, name, keyHash: hashToken(key) })
    .returning(SUMMARY_COLUMNS);
  if (!apiKey) throw new Error('INSERT INTO api_keys returned no row.');
  return { ...apiKey, key };
}

export function listApiKeys(database: Executor, tenantId: string): Promise<ApiKeySummary[]> {
  return database
    .select(SUMMARY_COLUMNS)
    .from(apiKeys)
    .where(eq(apiKeys.tenantId, tenantId))
    .orderBy(apiKeys.createdAt);
}

export async function revokeApiKey(database: Executor, tenantId: string, id: string): Promise<ApiKeySummary> {
  const [apiKey] = await database
    .update(apiKeys)
    .set({ revokedAt: sql`coalesce(${apiKeys.revokedAt}, now())` })
    .where(and(eq(apiKeys.tenantId, tenantId), eq(apiKeys.id, id)))
    .returning(SUMMARY_COLUMNS);
  if (!apiKey) throw new NotFoundError('API key', id);
  return apiKey;
}

const prepareTenantQuery = definePreparedQuery((database) =>
  database
    .select({ tenant: tenants })
    .from(apiKeys)
    .innerJoin(tenants, eq(tenants.id, apiKeys.tenantId))
    .where(and(eq(apiKeys.keyHash, sql.placeholder('keyHash')), isNull(apiKeys.revokedAt)))
    .prepare('find_tenant_by_api_key'),
);

export async function findTenantByApiKey(database: Executor, key: string): Promise<TenantRow | undefined> {
  const [row] = await prepareTenantQuery(database).execute({ keyHash: hashToken(key) });
  return row?.tenant;
}
