import { randomBytes } from 'node:crypto';
import type { RequestHandler } from 'express';
import { allowInsecureRequests } from 'openid-client';
import type { ServerContext } from '../src/context.js';
import { APP_RETURN_URL } from '../src/integrations/oidc/relying-party.js';
import { configureProvider, type ProviderSummary } from '../src/modules/sso/sso-providers.service.js';
import { startIdentityProvider, type IdentityProvider } from './identity-provider.js';

const PREVIEW_RETURN_URL = /^http:\/\/(localhost|127\.0\.0\.1):\d+\/sign-on\.html$/;

interface DevelopmentSignOn extends IdentityProvider {
  enableTenant(tenantId: string, domain: string): Promise<ProviderSummary>;
}

/** The preview signs on in a pop-up window, which this header would disconnect from its opener. */
export const allowPreviewPopup: RequestHandler = (_request, response, next) => {
  response.removeHeader('Cross-Origin-Opener-Policy');
  next();
};

/** Starts an identity provider, and lets `context` reach it over HTTP and return to the browser preview. */
export async function startDevelopmentSignOn(
  context: ServerContext,
  serverPort: number,
  password: string,
): Promise<DevelopmentSignOn> {
  const callbackUrl = `http://127.0.0.1:${serverPort}/auth/sso/callback`;
  const encryptionKey = randomBytes(32);
  const provider = await startIdentityProvider(callbackUrl, password);
  context.relyingParty = {
    callbackUrl,
    encryptionKey,
    extensions: [allowInsecureRequests],
    isReturnUrlAllowed: (url) => url === APP_RETURN_URL || PREVIEW_RETURN_URL.test(url),
  };
  return {
    ...provider,
    enableTenant: (tenantId, domain) =>
      configureProvider(context.database, encryptionKey, tenantId, { ...provider, domains: [domain] }),
  };
}
