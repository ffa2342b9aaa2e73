import type { Executor } from '../../database/connection.js';
import { NotFoundError, ProblemError } from '../../http/problems.js';
import { hashPassword } from '../accounts/credentials.js';
import { clearLoginAttempts } from '../accounts/login-rate-limiter.js';
import { findOrCreateGroups } from '../groups/groups.service.js';
import {
  deleteUserSessions,
  insertUser,
  listUsers,
  replaceUserGroups,
  updateUserRow,
  type UserSummary,
} from './users.repository.js';
import type { NewUser, UserChanges } from './users.schemas.js';

export async function getUserByEmail(
  database: Executor,
  tenantId: string,
  email: string,
): Promise<UserSummary> {
  const [user] = await listUsers(database, tenantId, email);
  if (!user) throw new NotFoundError('User', `"${email}"`);
  return user;
}

async function setUserGroups(
  database: Executor,
  tenantId: string,
  userId: string,
  groupNames: string[],
): Promise<void> {
  const groupIds = await findOrCreateGroups(database, tenantId, groupNames);
  await replaceUserGroups(database, tenantId, userId, [...groupIds.values()]);
}

export async function createUser(
  database: Executor,
  tenantId: string,
  { password, groups = [], ...values }: NewUser,
): Promise<UserSummary> {
  const passwordHash = await hashPassword(password);
  return database.transaction(async (transaction) => {
    const id = await insertUser(transaction, { ...values, tenantId, passwordHash });
    if (!id)
      throw new ProblemError('duplicate_record', `A user with email "${values.email}" already exists.`);
    await setUserGroups(transaction, tenantId, id, groups);
    return getUserByEmail(transaction, tenantId, values.email);
  });
}

/** Applies `changes`. A new password or a deactivation ends the user's sessions. */
export async function updateUser(
  database: Executor,
  tenantId: string,
  email: string,
  changes: UserChanges,
): Promise<UserSummary> {
  const { password, groups, name, role, isActive } = changes;
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  return database.transaction(async (transaction) => {
    const { id, ...stored } = await getUserByEmail(transaction, tenantId, email);
    const hasChanges = (['name', 'role', 'isActive'] as const).some(
      (field) => (changes[field] ?? stored[field]) !== stored[field],
    );
    // A login waits for the row lock, which a batch of users holds until its last record.
    if (passwordHash || hasChanges) {
      await updateUserRow(transaction, tenantId, id, { name, role, isActive, passwordHash });
    }
    if (groups) await setUserGroups(transaction, tenantId, id, groups);
    if (passwordHash || isActive === false) await deleteUserSessions(transaction, tenantId, id);
    if (passwordHash) await clearLoginAttempts(transaction, stored.email);
    return getUserByEmail(transaction, tenantId, email);
  });
}
