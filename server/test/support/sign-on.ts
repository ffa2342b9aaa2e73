import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { startDevelopmentSignOn } from '../../dev/sign-on.js';
import { generateToken, hashToken } from '../../src/modules/accounts/credentials.js';
import { startSignOn } from '../../src/modules/sso/sso.service.js';
import { createUser } from './factories.js';
import { fetchReturnUrl, PROVIDER_PASSWORD, submitProviderLogin } from './sign-on-browser.js';
import { context, serverUrl } from './test-server.js';

export const identityProvider = await startDevelopmentSignOn(
  context,
  Number(new URL(serverUrl).port),
  PROVIDER_PASSWORD,
);
afterAll(identityProvider.close);

export const CODE_VERIFIER = generateToken();

/** Turns single sign-on on for `tenant` with a new domain, and creates a user in that domain. */
export async function createSignOnUser(tenant, { localPart = 'sam', ...values } = {}) {
  const domain = `${randomUUID()}.example`;
  await identityProvider.enableTenant(tenant.id, domain);
  return createUser(tenant, { email: `${localPart}@${domain}`, ...values });
}

export function buildStartRequest(email) {
  return { email, codeChallenge: hashToken(CODE_VERIFIER), returnUrl: 'demarc://sign-on' };
}

/** Starts a sign-on from a client address of its own, logs in at the provider, and returns the callback URL. */
export async function obtainCallbackUrl(email, formValues) {
  return submitProviderLogin(await startSignOn(context, buildStartRequest(email), randomUUID()), formValues);
}

export async function obtainCode(email) {
  return (await fetchReturnUrl(await obtainCallbackUrl(email))).searchParams.get('code');
}
