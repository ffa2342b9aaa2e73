import { isDeepStrictEqual } from 'node:util';
import { verifyPassword } from '../accounts/credentials.js';
import {
  rejectMissingField,
  rejectRecord,
  type ImportScope,
  type UpsertResult,
} from '../imports/batch-upsert.js';
import { findPasswordHash, insertUser, listUsers, type UserSummary } from './users.repository.js';
import type { UserRecord } from './users.schemas.js';
import { updateUser } from './users.service.js';

/** A password that is already set is not set again, because that would end the user's sessions. */
async function getChangedPassword(
  { database }: ImportScope,
  storedRow: UserSummary | undefined,
  password: string | undefined,
): Promise<string | undefined> {
  if (!storedRow || password === undefined) return password;
  const passwordHash = await findPasswordHash(database, storedRow.tenantId, storedRow.id);
  return passwordHash && (await verifyPassword(passwordHash, password)) ? undefined : password;
}

/** Creates or updates a user by email. A user without a password signs in by single sign-on only. */
export async function upsertUser(scope: ImportScope, record: UserRecord): Promise<UpsertResult<UserSummary>> {
  const { database, tenant } = scope;
  const { email, name, role } = record;
  const [storedRow] = await listUsers(database, tenant.id, email);
  if (!storedRow) {
    if (!name || !role) return rejectMissingField(name ? 'role' : 'name');
    const id = await insertUser(database, { tenantId: tenant.id, email, name, role });
    if (!id) return rejectRecord('email', `The email "${email}" is not available`);
  }

  const password = await getChangedPassword(scope, storedRow, record.password);
  const row = await updateUser(database, tenant.id, email, { ...record, password });
  if (!storedRow) return { outcome: 'created', row };
  const isUnchanged = password === undefined && isDeepStrictEqual(row, storedRow);
  return { outcome: isUnchanged ? 'unchanged' : 'updated', row, storedRow };
}
