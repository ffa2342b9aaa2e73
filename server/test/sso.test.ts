import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ssoAttempts, ssoProviders } from '../src/database/schema/index.js';
import { createRelyingParty } from '../src/integrations/oidc/relying-party.js';
import { encryptSecret } from '../src/integrations/oidc/secret-encryption.js';
import { generateToken } from '../src/modules/accounts/credentials.js';
import { deleteProvider } from '../src/modules/sso/sso.repository.js';
import { updateUser } from '../src/modules/users/users.service.js';
import { createTenant, createUser } from './support/factories.js';
import { fetchReturnUrl, submitProviderLogin } from './support/sign-on-browser.js';
import {
  buildStartRequest,
  CODE_VERIFIER,
  createSignOnUser,
  identityProvider,
  obtainCallbackUrl,
  obtainCode,
} from './support/sign-on.js';
import { anonymousClient, context, database } from './support/test-server.js';

const tenant = await createTenant();
const INVALID_CODE = { status: 401, body: { code: 'sso_code_invalid' } };
const UNAVAILABLE_PROVIDER = { status: 502, body: { code: 'sso_provider_unavailable' } };

const sendStart = (email, values) =>
  anonymousClient.post('/auth/sso/start').send({ ...buildStartRequest(email), ...values });
const sendExchange = (code, codeVerifier = CODE_VERIFIER) =>
  anonymousClient.post('/auth/sso/exchange').send({ code, codeVerifier });
const updateAttempts = ({ email }, values) =>
  database.update(ssoAttempts).set(values).where(eq(ssoAttempts.email, email));
const expireAttempts = (user) =>
  updateAttempts(user, { expiresAt: new Date(Date.now() - 1000).toISOString() });
const buildColleagueEmail = ({ email }) => email.replace('sam', 'rosa');

async function obtainReturnUrl(email, formValues) {
  return (await fetchReturnUrl(await obtainCallbackUrl(email, formValues))).href;
}

/** Replaces, for one test, the options of the development relying party with production's. */
function installProductionRelyingParty() {
  const { relyingParty } = context;
  context.relyingParty = createRelyingParty({
    SSO_CALLBACK_URL: relyingParty.callbackUrl,
    SSO_ENCRYPTION_KEY: relyingParty.encryptionKey,
  });
  onTestFinished(() => void (context.relyingParty = relyingParty));
}

it('gives a 12-hour session to a user whom the provider authenticates', async () => {
  const user = await createSignOnUser(tenant);

  const { body } = await sendStart(` ${user.email.toUpperCase()} `);
  const returnUrl = await fetchReturnUrl(await submitProviderLogin(body.authorizationUrl));
  const { body: session } = await sendExchange(returnUrl.searchParams.get('code'));

  expect(returnUrl.href).toMatch(/^demarc:\/\/sign-on\?code=[\w-]{43}$/);
  expect(session).toMatchObject({ expiresInSeconds: 43_200, user: { id: user.id } });
  expect((await anonymousClient.get('/me').auth(session.token, { type: 'bearer' })).status).toBe(200);
});

describe('start', () => {
  it('asks the provider for a fresh login with state, nonce and PKCE', async () => {
    const { email } = await createSignOnUser(tenant);

    const { body } = await sendStart(email);

    expect(Object.fromEntries(new URL(body.authorizationUrl).searchParams)).toMatchObject({
      state: expect.stringMatching(/^[\w-]{43}$/),
      nonce: expect.stringMatching(/^[\w-]{43}$/),
      code_challenge_method: 'S256',
      prompt: 'login',
    });
  });

  it('does not reveal that an email has no user', async () => {
    const user = await createSignOnUser(tenant);

    const response = await sendStart(buildColleagueEmail(user));

    expect(response).toMatchObject({ status: 200, body: { authorizationUrl: expect.any(String) } });
  });

  it('refuses a domain that has no provider', async () => {
    const response = await sendStart('sam@unconfigured.example');

    expect(response).toMatchObject({ status: 404, body: { code: 'sso_not_configured' } });
  });

  it.each(['https://example.com/', 'demarc://sign-on.example', 'http://localhost:8081/sign-on.html'])(
    'refuses the return URL %s in production',
    async (returnUrl) => {
      const { email } = await createSignOnUser(tenant);
      installProductionRelyingParty();

      const response = await sendStart(email, { returnUrl });

      expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'returnUrl' }] } });
    },
  );

  it('refuses an HTTP issuer in production', async () => {
    const { email } = await createSignOnUser(tenant);
    installProductionRelyingParty();

    expect(await sendStart(email)).toMatchObject(UNAVAILABLE_PROVIDER);
  });

  it('reports a provider that has no discovery document', async () => {
    const { email } = await createSignOnUser(tenant);
    await database.update(ssoProviders).set({ issuer: `${identityProvider.issuer}/missing` });

    expect(await sendStart(email)).toMatchObject(UNAVAILABLE_PROVIDER);
  });

  it('limits unfinished sign-ons', async () => {
    const { email } = await createSignOnUser(tenant);
    await Promise.all(Array.from({ length: 10 }, () => sendStart(email)));

    expect(await sendStart(email)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});

describe('callback', () => {
  it('refuses an unverified email', async () => {
    const { email } = await createSignOnUser(tenant, { localPart: 'unverified' });

    expect(await obtainReturnUrl(email)).toBe('demarc://sign-on?error=email_unverified');
  });

  it("refuses another tenant's user", async () => {
    const email = buildColleagueEmail(await createSignOnUser(tenant));
    await createUser(await createTenant(), { email });

    expect(await obtainReturnUrl(email)).toBe('demarc://sign-on?error=user_unknown');
  });

  it('refuses an email that has no user', async () => {
    const email = buildColleagueEmail(await createSignOnUser(tenant));

    expect(await obtainReturnUrl(email)).toBe('demarc://sign-on?error=user_unknown');
  });

  it('refuses a deactivated user', async () => {
    const { email } = await createSignOnUser(tenant, { isActive: false });

    expect(await obtainReturnUrl(email)).toBe('demarc://sign-on?error=user_unknown');
  });

  it('refuses a login with another email than the requested one', async () => {
    const user = await createSignOnUser(tenant);
    const { email } = await createUser(tenant, { email: buildColleagueEmail(user) });

    expect(await obtainReturnUrl(user.email, { email })).toBe('demarc://sign-on?error=email_mismatch');
  });

  it("passes on the provider's denial", async () => {
    const { email } = await createSignOnUser(tenant);

    expect(await obtainReturnUrl(email, { cancel: 'true' })).toBe('demarc://sign-on?error=access_denied');
  });

  it('refuses a replayed state', async () => {
    const callbackUrl = await obtainCallbackUrl((await createSignOnUser(tenant)).email);
    await fetchReturnUrl(callbackUrl);

    expect((await fetchReturnUrl(callbackUrl)).search).toBe('?error=expired');
  });

  it('refuses an expired state', async () => {
    const user = await createSignOnUser(tenant);
    const callbackUrl = await obtainCallbackUrl(user.email);
    await expireAttempts(user);

    expect((await fetchReturnUrl(callbackUrl)).search).toBe('?error=expired');
  });

  it.each(['nonce', 'codeVerifier'])('refuses a response that was issued for another %s', async (column) => {
    const user = await createSignOnUser(tenant);
    const callbackUrl = await obtainCallbackUrl(user.email);
    await updateAttempts(user, { [column]: generateToken() });

    expect((await fetchReturnUrl(callbackUrl)).search).toBe('?error=provider_error');
  });

  it("logs the provider's error code for a wrong client secret", async () => {
    const callbackUrl = await obtainCallbackUrl((await createSignOnUser(tenant)).email);
    const encryptedClientSecret = encryptSecret(context.relyingParty.encryptionKey, tenant.id, 'outdated');
    await database.update(ssoProviders).set({ encryptedClientSecret });
    const warn = vi.spyOn(context.logger, 'warn');
    onTestFinished(() => warn.mockRestore());

    await fetchReturnUrl(callbackUrl);

    expect(warn.mock.lastCall[0]).toMatchObject({ tenantId: tenant.id, reason: 'invalid_client' });
  });
});

describe('exchange', () => {
  it('refuses a replayed code', async () => {
    const code = await obtainCode((await createSignOnUser(tenant)).email);
    await sendExchange(code).expect(200);

    expect(await sendExchange(code)).toMatchObject(INVALID_CODE);
  });

  it('accepts one of several parallel exchanges', async () => {
    const code = await obtainCode((await createSignOnUser(tenant)).email);

    const responses = await Promise.all([1, 2, 3].map(() => sendExchange(code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('refuses a wrong verifier and keeps the code for the right one', async () => {
    const code = await obtainCode((await createSignOnUser(tenant)).email);

    expect(await sendExchange(code, generateToken())).toMatchObject(INVALID_CODE);
    expect((await sendExchange(code)).status).toBe(200);
  });

  it.each([
    ['it has expired', expireAttempts],
    ['its user is deactivated', ({ email }) => updateUser(database, tenant.id, email, { isActive: false })],
    ['single sign-on is disabled', () => deleteProvider(database, tenant.id)],
  ])('refuses a code once %s', async (_description, invalidateCode) => {
    const user = await createSignOnUser(tenant);
    const code = await obtainCode(user.email);
    await invalidateCode(user);

    expect(await sendExchange(code)).toMatchObject(INVALID_CODE);
  });
});
