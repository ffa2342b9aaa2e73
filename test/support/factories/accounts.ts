import { randomBytes } from 'node:crypto';
import type { Schemas } from '@/types/api';
import { TEST_TIME_ZONE } from '../timeZone';
import { insertRow, runDataOperation, type Row, type Values } from './rows';

export { TEST_TIME_ZONE };
export const TEST_PASSWORD = 'correct horse battery';

let passwordHash: string | undefined;

export function createTenant(values: Values = {}): Promise<Row> {
  return runDataOperation('createTenant', {
    name: 'Cedar Valley Fiber',
    timezone: TEST_TIME_ZONE,
    ...values,
  });
}

/** Creates a technician whose password is `TEST_PASSWORD`. */
export async function createUser(tenant: Row, values: Values = {}): Promise<Row> {
  passwordHash ??= await runDataOperation<string>('hashPassword', TEST_PASSWORD);
  return insertRow('users', {
    tenantId: tenant.id,
    name: 'Sam Whitaker',
    email: `sam.${randomBytes(4).toString('hex')}@example.com`,
    role: 'technician',
    passwordHash,
    ...values,
  });
}

export async function createTenantWithTechnician(
  tenantValues: Values = {},
): Promise<{ tenant: Row; technician: Row }> {
  const tenant = await createTenant(tenantValues);
  return { tenant, technician: await createUser(tenant) };
}

/** Returns what `POST /auth/login` would. */
export function createSession(user: Row): Promise<Schemas['Session']> {
  return runDataOperation('createSession', user.tenantId, user.id);
}
