import { and, eq, getTableColumns, gt, lt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { CURRENT_TIME } from '../../database/schema/columns.js';
import { ssoAttempts, ssoDomains, ssoProviders } from '../../database/schema/index.js';

type ProviderRow = typeof ssoProviders.$inferSelect;
export type AttemptRow = typeof ssoAttempts.$inferSelect;

const IS_UNEXPIRED = gt(ssoAttempts.expiresAt, CURRENT_TIME);

export async function findProvider(database: Executor, tenantId: string): Promise<ProviderRow | undefined> {
  const [provider] = await database.select().from(ssoProviders).where(eq(ssoProviders.tenantId, tenantId));
  return provider;
}

export async function findProviderByDomain(
  database: Executor,
  domain: string,
): Promise<ProviderRow | undefined> {
  const [provider] = await database
    .select(getTableColumns(ssoProviders))
    .from(ssoDomains)
    .innerJoin(ssoProviders, eq(ssoProviders.tenantId, ssoDomains.tenantId))
    .where(eq(ssoDomains.domain, domain));
  return provider;
}

export async function listDomains(database: Executor, tenantId: string): Promise<string[]> {
  const rows = await database
    .select()
    .from(ssoDomains)
    .where(eq(ssoDomains.tenantId, tenantId))
    .orderBy(ssoDomains.domain);
  return rows.map((row) => row.domain);
}

/** Inserts the provider with those of `domains` that no other tenant has. */
export async function insertProvider(
  database: Executor,
  provider: ProviderRow,
  domains: string[],
): Promise<void> {
  await database.insert(ssoProviders).values(provider);
  await database
    .insert(ssoDomains)
    .values(domains.map((domain) => ({ domain, tenantId: provider.tenantId })))
    .onConflictDoNothing();
}

/** Also deletes the tenant's domains and sign-ons in progress. */
export async function deleteProvider(database: Executor, tenantId: string): Promise<void> {
  await database.delete(ssoProviders).where(eq(ssoProviders.tenantId, tenantId));
}

/** Inserts the attempt and removes the expired ones. */
export async function insertAttempt(
  database: Executor,
  attempt: typeof ssoAttempts.$inferInsert,
): Promise<void> {
  await database.delete(ssoAttempts).where(lt(ssoAttempts.expiresAt, CURRENT_TIME));
  await database.insert(ssoAttempts).values(attempt);
}

/** Returns the attempt to one caller only. */
export async function consumeState(database: Executor, stateHash: string): Promise<AttemptRow | undefined> {
  const [attempt] = await database
    .update(ssoAttempts)
    .set({ stateHash: null })
    .where(and(eq(ssoAttempts.stateHash, stateHash), IS_UNEXPIRED))
    .returning();
  return attempt;
}

export async function saveCode(
  database: Executor,
  { tenantId, id }: AttemptRow,
  code: Pick<AttemptRow, 'codeHash' | 'expiresAt'>,
): Promise<void> {
  await database
    .update(ssoAttempts)
    .set(code)
    .where(and(eq(ssoAttempts.tenantId, tenantId), eq(ssoAttempts.id, id)));
}

/** Returns the attempt to one caller only. Another challenge leaves the code valid for the app that owns it. */
export async function consumeCode(
  database: Executor,
  codeHash: string,
  appCodeChallenge: string,
): Promise<AttemptRow | undefined> {
  const [attempt] = await database
    .delete(ssoAttempts)
    .where(
      and(
        eq(ssoAttempts.codeHash, codeHash),
        eq(ssoAttempts.appCodeChallenge, appCodeChallenge),
        IS_UNEXPIRED,
      ),
    )
    .returning();
  return attempt;
}
