import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { Router, urlencoded } from 'express';
import Provider, { type ClientMetadata, type JWK } from 'oidc-provider';
import { generateToken } from '../src/modules/accounts/credentials.js';
import { renderLoginPage } from './identity-provider-page.js';

const LIFETIME_SECONDS = 600;

export interface IdentityProvider {
  issuer: string;
  clientId: string;
  clientSecret: string;
  close(): void;
}

function createProvider(issuer: string, client: ClientMetadata): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    clients: [client],
    jwks: { keys: [privateKey.export({ format: 'jwk' }) as JWK] },
    cookies: { keys: [generateToken()] },
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [name, LIFETIME_SECONDS]),
    ),
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified') }),
    }),
  });
}

function createLoginRouter(provider: Provider, clientId: string, password: string): Router {
  return Router()
    .get('/interaction/:id', async (request, response) => {
      const { params } = await provider.interactionDetails(request, response);
      response.send(renderLoginPage(String(params.login_hint ?? '')));
    })
    .post('/interaction/:id', urlencoded(), async (request, response) => {
      const form = request.body as { email: string; password: string; cancel?: string };
      if (form.cancel) return provider.interactionFinished(request, response, { error: 'access_denied' });
      if (form.password !== password)
        return void response.send(renderLoginPage(form.email, 'Wrong password.'));

      const grant = new provider.Grant({ accountId: form.email, clientId });
      grant.addOIDCScope('openid email');
      return provider.interactionFinished(request, response, {
        login: { accountId: form.email },
        consent: { grantId: await grant.save() },
      });
    });
}

/**
 * Starts oidc-provider on loopback. Every email signs in with `password`; one that starts with "unverified"
 * has `email_verified: false`.
 */
export async function startIdentityProvider(
  callbackUrl: string,
  password: string,
): Promise<IdentityProvider> {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const clientId = 'demarc';
  const clientSecret = generateToken();
  const provider = createProvider(issuer, {
    client_id: clientId,
    client_secret: clientSecret,
    redirect_uris: [callbackUrl],
    token_endpoint_auth_method: 'client_secret_post',
  });
  app.use(createLoginRouter(provider, clientId, password), provider.callback());
  return { issuer, clientId, clientSecret, close: () => void server.close() };
}
