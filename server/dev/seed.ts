import { z } from 'zod';
import type { Executor } from '../src/database/connection.js';
import { hashPassword } from '../src/modules/accounts/credentials.js';
import { findOrCreateGroups } from '../src/modules/groups/groups.service.js';
import { tenantInputSchema } from '../src/modules/tenants/tenants.schemas.js';
import { createTenant } from '../src/modules/tenants/tenants.service.js';
import { insertUser } from '../src/modules/users/users.repository.js';
import { newUserSchema } from '../src/modules/users/users.schemas.js';
import { updateUser } from '../src/modules/users/users.service.js';
import { readSeedFile } from './seed-data.js';
import { seedEvents } from './seed-events.js';
import { seedDevices, seedOrders, seedSubscribers } from './seed-provider-records.js';
import { seedTasks } from './seed-tasks.js';
import { seedTexts } from './seed-texts.js';
import { seedTickets } from './seed-tickets.js';

/** In dependency order. */
const RESOURCE_SEEDERS = [
  seedSubscribers,
  seedDevices,
  seedOrders,
  seedTasks,
  seedTickets,
  seedTexts,
  seedEvents,
];

export const SEED_ACCOUNTS = z
  .object({
    password: z.string(),
    tenants: z.array(
      tenantInputSchema.extend({
        directory: z.string(),
        groups: z.array(z.string()),
        users: z.array(newUserSchema.omit({ password: true })),
      }),
    ),
  })
  .parse(readSeedFile('tenants.json'));

// Hashed once: each contract test loads the seed again.
const passwordHash = await hashPassword(SEED_ACCOUNTS.password);

/** Loads dev/seed/ in one transaction, dated from today. */
export function seedDatabase(database: Executor, tenantOverrides: { timezone?: string } = {}): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const { directory, groups, users, ...settings } of SEED_ACCOUNTS.tenants) {
      const tenant = await createTenant(transaction, { ...settings, ...tenantOverrides });
      await findOrCreateGroups(transaction, tenant.id, groups);
      for (const { groups: userGroups, ...user } of users) {
        await insertUser(transaction, { ...user, tenantId: tenant.id, passwordHash });
        await updateUser(transaction, tenant.id, user.email, { groups: userGroups });
      }
      for (const seedResource of RESOURCE_SEEDERS)
        await seedResource({ database: transaction, tenant, directory });
    }
  });
}
