import * as oidc from 'openid-client';
import { z } from 'zod';
import type { Settings } from '../../settings.js';
import { decryptSecret } from './secret-encryption.js';

export const APP_RETURN_URL = 'demarc://sign-on';
const REQUEST_TIMEOUT_SECONDS = 8;

/** This server in its role as an OpenID Connect client. */
export interface RelyingParty {
  callbackUrl: string;
  encryptionKey: Buffer;
  /** Applied to each openid-client configuration. By default the library refuses anything but HTTPS. */
  extensions: ((configuration: oidc.Configuration) => void)[];
  isReturnUrlAllowed(url: string): boolean;
}

interface ProviderRegistration {
  tenantId: string;
  issuer: string;
  clientId: string;
  encryptedClientSecret: string;
}

/** The random values that tie an authorization response to its request. */
interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

const identitySchema = z.object({
  email: z.email().toLowerCase(),
  // Some providers send the claim as a string.
  email_verified: z.literal([true, 'true']),
});

export function createRelyingParty(settings: Settings): RelyingParty | undefined {
  const { SSO_CALLBACK_URL: callbackUrl, SSO_ENCRYPTION_KEY: encryptionKey } = settings;
  if (!callbackUrl && !encryptionKey) return undefined;
  if (!callbackUrl || !encryptionKey) {
    throw new Error('Expected both SSO_CALLBACK_URL and SSO_ENCRYPTION_KEY, or neither.');
  }
  return { callbackUrl, encryptionKey, extensions: [], isReturnUrlAllowed: (url) => url === APP_RETURN_URL };
}

/** Returns the cause that openid-client's generic messages omit. Its other error properties can hold tokens. */
export function getFailureReason(error: unknown): string | undefined {
  if (error instanceof oidc.ResponseBodyError) return error.error;
  return error instanceof Error && error.cause instanceof Error ? error.cause.message : undefined;
}

function discoverProvider(
  { encryptionKey, extensions }: RelyingParty,
  { tenantId, issuer, clientId, encryptedClientSecret }: ProviderRegistration,
): Promise<oidc.Configuration> {
  const clientSecret = decryptSecret(encryptionKey, tenantId, encryptedClientSecret);
  return oidc.discovery(new URL(issuer), clientId, undefined, oidc.ClientSecretPost(clientSecret), {
    timeout: REQUEST_TIMEOUT_SECONDS,
    execute: [oidc.enableNonRepudiationChecks, ...extensions],
  });
}

export async function buildAuthorizationUrl(
  relyingParty: RelyingParty,
  registration: ProviderRegistration,
  { state, nonce, codeVerifier }: AuthorizationChecks,
  email: string,
): Promise<string> {
  return oidc.buildAuthorizationUrl(await discoverProvider(relyingParty, registration), {
    redirect_uri: relyingParty.callbackUrl,
    scope: 'openid email',
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    login_hint: email,
    // On a shared phone, the browser may still hold the previous user's session with the provider.
    prompt: 'login',
  }).href;
}

/** Redeems the authorization response. Returns the email in lower case, or undefined if it is not verified. */
export async function fetchVerifiedEmail(
  relyingParty: RelyingParty,
  registration: ProviderRegistration,
  { state, nonce, codeVerifier }: AuthorizationChecks,
  responseParameters: Record<string, string>,
): Promise<string | undefined> {
  const configuration = await discoverProvider(relyingParty, registration);
  const tokens = await oidc.authorizationCodeGrant(
    configuration,
    new URL(`?${new URLSearchParams(responseParameters)}`, relyingParty.callbackUrl),
    { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier },
  );
  const idTokenClaims = tokens.claims();
  if (!idTokenClaims) throw new Error('The token response has no id_token.');

  // Both claims come from one source, so that `email_verified` cannot describe another address.
  const claims =
    'email' in idTokenClaims && 'email_verified' in idTokenClaims
      ? idTokenClaims
      : await oidc.fetchUserInfo(configuration, tokens.access_token, idTokenClaims.sub);
  return identitySchema.safeParse(claims).data?.email;
}
