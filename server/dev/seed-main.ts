import { formatSwitch, formatTable } from '../src/cli/text-output.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createFileStorage } from '../src/integrations/storage/file-storage.js';
import { createLogger } from '../src/logger.js';
import { listTenants } from '../src/modules/tenants/tenants.repository.js';
import { readSettings } from '../src/settings.js';
import { seedAttachments } from './seed-attachments.js';
import { SEED_ACCOUNTS, seedDatabase } from './seed.js';

function formatLogins(): string {
  const rows = SEED_ACCOUNTS.tenants.flatMap(({ name, messagingEnabled = false, users }) =>
    users.map((user) => [user.email, user.role, name, formatSwitch(messagingEnabled)]),
  );
  return `Test logins (password: ${SEED_ACCOUNTS.password})\n${formatTable(['EMAIL', 'ROLE', 'TENANT', 'MESSAGING'], rows)}`;
}

const settings = readSettings(process.env);
await migrateDatabase(settings.DATABASE_URL);
const database = connectDatabase(settings.DATABASE_URL, createLogger(settings.LOG_LEVEL));
try {
  const tenants = await listTenants(database);
  if (tenants.length === 0) {
    await seedDatabase(database);
    await seedAttachments(database, createFileStorage(settings));
  }
  const hasSeedData =
    tenants.length === 0 || tenants.some(({ name }) => name === SEED_ACCOUNTS.tenants[0]?.name);
  console.log(hasSeedData ? formatLogins() : 'The database has its own tenants, so no test login was added.');
} finally {
  await database.$client.end();
}
