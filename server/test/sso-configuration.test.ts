import { randomBytes, randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createRelyingParty } from '../src/integrations/oidc/relying-party.js';
import { decryptSecret, encryptSecret } from '../src/integrations/oidc/secret-encryption.js';
import { configureProvider, getProviderSummary } from '../src/modules/sso/sso-providers.service.js';
import { findProvider } from '../src/modules/sso/sso.repository.js';
import { providerInputSchema } from '../src/modules/sso/sso.schemas.js';
import { runAdmin } from './support/admin-cli.js';
import { createTenant } from './support/factories.js';
import { database } from './support/test-server.js';

const ENCRYPTION_KEY = randomBytes(32);
const PROVIDER = { issuer: 'https://login.example.com', clientId: 'demarc', clientSecret: 'client secret' };

function runConfigureCommand({ id }, encryptionKey) {
  return runAdmin(
    `configure-sso --tenant ${id} --issuer ${PROVIDER.issuer} --client-id demarc --domains Fjord.example`,
    {
      input: `${PROVIDER.clientSecret}\n`,
      variables: { SSO_ENCRYPTION_KEY: encryptionKey },
    },
  );
}

async function createConfiguredTenant() {
  const { id } = await createTenant();
  const domains = [`${randomUUID()}.example`];
  await configureProvider(database, ENCRYPTION_KEY, id, { ...PROVIDER, domains });
  return { id, domains };
}

it('stores the client secret from standard input encrypted', async () => {
  const tenant = await createTenant();

  await runConfigureCommand(tenant, ENCRYPTION_KEY.toString('base64'));

  const { encryptedClientSecret } = await findProvider(database, tenant.id);
  expect(Buffer.from(encryptedClientSecret, 'base64').includes(PROVIDER.clientSecret)).toBe(false);
  expect(decryptSecret(ENCRYPTION_KEY, tenant.id, encryptedClientSecret)).toBe(PROVIDER.clientSecret);
});

it('names the setting when the encryption key is invalid', async () => {
  const result = await runConfigureCommand(await createTenant(), 'c2hvcnQ=');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('SSO_ENCRYPTION_KEY') });
});

it('shows the provider without its secret', async () => {
  const { id, domains } = await createConfiguredTenant();

  const { stdout } = await runAdmin(`show-sso --tenant ${id} --json`);

  expect(JSON.parse(stdout)).toEqual({ issuer: PROVIDER.issuer, clientId: 'demarc', domains });
});

it('removes the provider when single sign-on is disabled', async () => {
  const { id } = await createConfiguredTenant();

  await runAdmin(`disable-sso --tenant ${id}`);

  expect(await findProvider(database, id)).toBeUndefined();
});

it("refuses another tenant's domain and keeps the previous configuration", async () => {
  const owner = await createConfiguredTenant();
  const { id, domains } = await createConfiguredTenant();

  const result = configureProvider(database, ENCRYPTION_KEY, id, { ...PROVIDER, domains: owner.domains });

  await expect(result).rejects.toThrow('belongs to another tenant');
  expect(await getProviderSummary(database, id)).toMatchObject({ domains });
});

it.each(['http://login.example.com', 'https://login.example.com/.well-known/openid-configuration'])(
  'refuses the issuer %s',
  (issuer) => {
    const { error } = providerInputSchema.safeParse({ ...PROVIDER, issuer, domains: ['example.com'] });

    expect(error.issues).toMatchObject([{ path: ['issuer'] }]);
  },
);

it('does not decrypt a secret for another tenant', () => {
  const encryptedSecret = encryptSecret(ENCRYPTION_KEY, randomUUID(), PROVIDER.clientSecret);

  expect(() => decryptSecret(ENCRYPTION_KEY, randomUUID(), encryptedSecret)).toThrow('does not decrypt');
});

it('refuses a callback URL without an encryption key', () => {
  const settings = { SSO_CALLBACK_URL: 'https://api.example.com/auth/sso/callback' };

  expect(() => createRelyingParty(settings)).toThrow('SSO_ENCRYPTION_KEY');
});
