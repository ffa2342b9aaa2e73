import { randomUUID } from 'node:crypto';
import { inArray, sql } from 'drizzle-orm';
import { SEED_ACCOUNTS, seedDatabase } from '../../dev/seed.js';
import { tenants, users } from '../../src/database/schema/index.js';

const TENANT_NAMES = SEED_ACCOUNTS.tenants.map(({ name }) => name);
const EMAILS = SEED_ACCOUNTS.tenants.flatMap((tenant) => tenant.users.map(({ email }) => email));

/** Loads a private copy of dev/seed/. Returns the prefix that makes its emails and tenant names unique. */
export function loadSeedCopy(database, tenantOverrides) {
  const prefix = `${randomUUID()}.`;
  return database.transaction(async (transaction) => {
    await seedDatabase(transaction, tenantOverrides);
    await transaction
      .update(users)
      .set({ email: sql`${prefix} || ${users.email}` })
      .where(inArray(users.email, EMAILS));
    await transaction
      .update(tenants)
      .set({ name: sql`${prefix} || ${tenants.name}` })
      .where(inArray(tenants.name, TENANT_NAMES));
    return prefix;
  });
}
