import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations as migrateJobTables } from 'graphile-worker';
import pg from 'pg';
import type { Executor } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const LATEST_MIGRATION_TIME = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).at(
  -1,
)?.folderMillis;

/** In another encoding, lengths and case-insensitive matches are wrong. A database that holds data is accepted. */
async function assertUtf8Database(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ encoding: string }>(`
    select encoding from current_setting('server_encoding') as encoding
    where encoding <> 'UTF8' and to_regclass('tenants') is null`);
  if (rows[0]) {
    throw new Error(
      `The database has encoding ${rows[0].encoding}; expected UTF8. Create it with "createdb --template template0 --encoding UTF8".`,
    );
  }
}

/** Applies the pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await assertUtf8Database(client);
    await client.query(`select pg_advisory_lock(hashtext('demarc.migrations'))`);
    await migrateJobTables({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => undefined),
    });
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

/** A newer schema also counts, so that instances of the previous release stay ready during an upgrade. */
export async function isDatabaseMigrated(database: Executor): Promise<boolean> {
  const {
    rows: [table],
  } = await database.execute(sql`select to_regclass('drizzle.__drizzle_migrations') as name`);
  if (!table?.name) return false;
  const { rowCount } = await database.execute(
    sql`select from drizzle.__drizzle_migrations where created_at >= ${LATEST_MIGRATION_TIME}`,
  );
  return Boolean(rowCount);
}
