import type { ServerContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { ProblemError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import { LIMITS } from '../../limits.js';
import {
  findActiveUserByEmail,
  findActor,
  insertSession,
  listGroupIds,
  lockUserPassword,
} from './accounts.repository.js';
import type { Profile, Session } from './accounts.schemas.js';
import { generateToken, hashToken, verifyPassword } from './credentials.js';
import type { LoginAttempt } from './login-rate-limiter.js';

const SESSION_DURATION_SECONDS = 12 * 60 * 60;

function buildCredentialsError(): ProblemError {
  return new ProblemError('invalid_credentials', 'The email or the password is incorrect.');
}

export async function getProfile({ database, actor: { user, tenant } }: UserScope): Promise<Profile> {
  const groupIds = await listGroupIds(database, tenant.id, user.id);
  return { user: { ...user, groupIds }, tenant: { ...tenant, limits: LIMITS } };
}

export async function createSession(database: Executor, tenantId: string, userId: string): Promise<Session> {
  const token = generateToken();
  const tokenHash = hashToken(token);
  const expiresAt = new Date(Date.now() + SESSION_DURATION_SECONDS * 1000).toISOString();
  await insertSession(database, { tokenHash, tenantId, userId, expiresAt });

  const actor = await findActor(database, tokenHash);
  if (!actor) throw buildCredentialsError();
  return {
    token,
    expiresAt,
    expiresInSeconds: SESSION_DURATION_SECONDS,
    ...(await getProfile({ database, actor })),
  };
}

export async function logIn(
  { database, loginRateLimiter }: ServerContext,
  attempt: LoginAttempt,
  password: string,
): Promise<Session> {
  await loginRateLimiter.consumeAttempt(attempt);
  const user = await findActiveUserByEmail(database, attempt.email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw buildCredentialsError();

  await loginRateLimiter.refundAttempt(attempt);
  return database.transaction(async (transaction) => {
    if (!(await lockUserPassword(transaction, user))) throw buildCredentialsError();
    return createSession(transaction, user.tenantId, user.id);
  });
}
