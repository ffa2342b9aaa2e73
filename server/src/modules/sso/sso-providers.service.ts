import type { Executor } from '../../database/connection.js';
import { ProblemError } from '../../http/problems.js';
import { encryptSecret } from '../../integrations/oidc/secret-encryption.js';
import { deleteProvider, findProvider, insertProvider, listDomains } from './sso.repository.js';
import type { ProviderInput } from './sso.schemas.js';

export type ProviderSummary = Omit<ProviderInput, 'clientSecret'>;

export async function getProviderSummary(database: Executor, tenantId: string): Promise<ProviderSummary> {
  const provider = await findProvider(database, tenantId);
  if (!provider) throw new ProblemError('sso_not_configured', `Tenant ${tenantId} has no single sign-on.`);
  return {
    issuer: provider.issuer,
    clientId: provider.clientId,
    domains: await listDomains(database, tenantId),
  };
}

/** Sets or replaces the tenant's identity provider. */
export function configureProvider(
  database: Executor,
  encryptionKey: Buffer,
  tenantId: string,
  { issuer, clientId, clientSecret, domains }: ProviderInput,
): Promise<ProviderSummary> {
  const encryptedClientSecret = encryptSecret(encryptionKey, tenantId, clientSecret);
  return database.transaction(async (transaction) => {
    await deleteProvider(transaction, tenantId);
    await insertProvider(transaction, { tenantId, issuer, clientId, encryptedClientSecret }, domains);

    const summary = await getProviderSummary(transaction, tenantId);
    const duplicateDomain = domains.find((domain) => !summary.domains.includes(domain));
    if (duplicateDomain) {
      throw new ProblemError('duplicate_record', `Domain "${duplicateDomain}" belongs to another tenant.`);
    }
    return summary;
  });
}
