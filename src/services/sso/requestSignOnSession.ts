import { ApiClient } from '@/services/api/ApiClient';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import type { Schemas } from '@/types/api';

const REQUEST_OPTIONS = { timeoutMs: 15_000 };

/** The values of `error` that the server puts into the return URL. */
const SERVER_REFUSALS = [
  'access_denied',
  'expired',
  'email_unverified',
  'email_mismatch',
  'user_unknown',
  'provider_error',
] as const;

export type SignOnRefusal = (typeof SERVER_REFUSALS)[number] | 'cancelled';

/** The browser step ended without a one-time code. */
export class SignOnRefusedError extends Error {
  constructor(readonly refusal: SignOnRefusal) {
    super(`Single sign-on ended with "${refusal}".`);
  }
}

function extractCode(returnUrl: string | undefined): string {
  if (!returnUrl) throw new SignOnRefusedError('cancelled');
  const { searchParams } = new URL(returnUrl);
  const code = searchParams.get('code');
  if (code) return code;
  const refusal = SERVER_REFUSALS.find((value) => value === searchParams.get('error'));
  throw new SignOnRefusedError(refusal ?? 'provider_error');
}

/** Signs on in the system browser. The verifier never passes through it, so an intercepted code is useless. */
export async function requestSignOnSession(
  { apiUrl, signOnBrowser }: Pick<PlatformServices, 'apiUrl' | 'signOnBrowser'>,
  email: string,
): Promise<Schemas['Session']> {
  const api = new ApiClient(apiUrl);
  const { codeVerifier, codeChallenge } = await signOnBrowser.createProofKey();
  const { returnUrl } = signOnBrowser;
  const { authorizationUrl } = await api.request(
    (client) => client.POST('/auth/sso/start', { body: { email, codeChallenge, returnUrl } }),
    REQUEST_OPTIONS,
  );
  const code = extractCode(await signOnBrowser.openAuthorizationUrl(authorizationUrl));
  return api.request(
    (client) => client.POST('/auth/sso/exchange', { body: { code, codeVerifier } }),
    REQUEST_OPTIONS,
  );
}
