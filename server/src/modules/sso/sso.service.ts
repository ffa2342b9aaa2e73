import { calculatePKCECodeChallenge } from 'openid-client';
import type { ServerContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { ProblemError, ValidationError } from '../../http/problems.js';
import {
  APP_RETURN_URL,
  buildAuthorizationUrl,
  fetchVerifiedEmail,
  getFailureReason,
} from '../../integrations/oidc/relying-party.js';
import { findActiveUserByEmail } from '../accounts/accounts.repository.js';
import type { Session } from '../accounts/accounts.schemas.js';
import { createSession } from '../accounts/accounts.service.js';
import { generateToken, hashToken } from '../accounts/credentials.js';
import type { LoginAttempt } from '../accounts/login-rate-limiter.js';
import {
  consumeCode,
  consumeState,
  findProvider,
  findProviderByDomain,
  insertAttempt,
  saveCode,
  type AttemptRow,
} from './sso.repository.js';
import type { CallbackQuery, ExchangeRequest, StartRequest } from './sso.schemas.js';

const ATTEMPT_LIFETIME_MS = 10 * 60_000;
const CODE_LIFETIME_MS = 60_000;

type Refusal =
  'access_denied' | 'expired' | 'email_unverified' | 'email_mismatch' | 'user_unknown' | 'provider_error';

/** The prefix keeps an account's failed passwords from blocking its single sign-on. */
function buildRateLimitKey({ email, clientAddress }: LoginAttempt): LoginAttempt {
  return { email: `sso ${email}`, clientAddress };
}

async function findUserId(database: Executor, { tenantId, email }: AttemptRow): Promise<string | undefined> {
  const user = await findActiveUserByEmail(database, email);
  return user?.tenantId === tenantId ? user.id : undefined;
}

/** Returns the authorization URL. It reads no user, so neither the answer nor its timing reveals one. */
export async function startSignOn(
  { database, logger, loginRateLimiter, relyingParty }: ServerContext,
  { email, codeChallenge, returnUrl }: StartRequest,
  clientAddress: string,
): Promise<string> {
  await loginRateLimiter.consumeAttempt(buildRateLimitKey({ email, clientAddress }));
  const provider = await findProviderByDomain(database, email.slice(email.lastIndexOf('@') + 1));
  if (!relyingParty || !provider) {
    throw new ProblemError('sso_not_configured', 'The domain of the email has no single sign-on.');
  }
  if (!relyingParty.isReturnUrlAllowed(returnUrl)) {
    throw new ValidationError([{ field: 'returnUrl', message: `Expected ${APP_RETURN_URL}` }]);
  }

  const { tenantId } = provider;
  const checks = { state: generateToken(), nonce: generateToken(), codeVerifier: generateToken() };
  const authorizationUrl = await buildAuthorizationUrl(relyingParty, provider, checks, email).catch(
    (error: unknown) => {
      logger.warn({ error, tenantId, reason: getFailureReason(error) }, 'OpenID Connect discovery failed');
      throw new ProblemError('sso_provider_unavailable', 'The identity provider cannot be used.');
    },
  );
  await insertAttempt(database, {
    tenantId,
    email,
    clientAddress,
    returnUrl,
    stateHash: hashToken(checks.state),
    nonce: checks.nonce,
    codeVerifier: checks.codeVerifier,
    appCodeChallenge: codeChallenge,
    expiresAt: new Date(Date.now() + ATTEMPT_LIFETIME_MS).toISOString(),
  });
  return authorizationUrl;
}

async function findRefusal(
  { database, logger, relyingParty }: ServerContext,
  attempt: AttemptRow,
  query: CallbackQuery,
): Promise<Refusal | undefined> {
  if (query.error === 'access_denied') return 'access_denied';
  const provider = await findProvider(database, attempt.tenantId);
  if (!relyingParty || !provider) return 'expired';

  try {
    const email = await fetchVerifiedEmail(relyingParty, provider, { ...attempt, state: query.state }, query);
    if (!email) return 'email_unverified';
    if (email !== attempt.email) return 'email_mismatch';
  } catch (error) {
    logger.warn(
      { error, tenantId: attempt.tenantId, reason: query.error ?? getFailureReason(error) },
      'OpenID Connect grant failed',
    );
    return 'provider_error';
  }
  return (await findUserId(database, attempt)) ? undefined : 'user_unknown';
}

/** Returns the URL that reopens the app, with a one-time `code` or an `error`. */
export async function finishSignOn(context: ServerContext, query: CallbackQuery): Promise<string> {
  const attempt = await consumeState(context.database, hashToken(query.state));
  if (!attempt) return `${APP_RETURN_URL}?error=expired`;

  const refusal = await findRefusal(context, attempt, query);
  if (refusal) return `${attempt.returnUrl}?error=${refusal}`;

  const code = generateToken();
  await saveCode(context.database, attempt, {
    codeHash: hashToken(code),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
  });
  return `${attempt.returnUrl}?code=${code}`;
}

export async function exchangeCode(
  { database, loginRateLimiter }: ServerContext,
  { code, codeVerifier }: ExchangeRequest,
): Promise<Session> {
  const attempt = await consumeCode(
    database,
    hashToken(code),
    await calculatePKCECodeChallenge(codeVerifier),
  );
  const userId = attempt && (await findUserId(database, attempt));
  if (!attempt || !userId) {
    throw new ProblemError(
      'sso_code_invalid',
      'The code is unknown, expired, used, or bound to another codeVerifier.',
    );
  }
  await loginRateLimiter.refundAttempt(buildRateLimitKey(attempt));
  return createSession(database, attempt.tenantId, userId);
}
