import { existsSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const DATABASE_HELP = `Start PostgreSQL and set DATABASE_URL in the environment or in .env (see .env.example), such as
  DATABASE_URL=postgres://demarc:demarc@127.0.0.1:5432/demarc
The role needs the CREATEDB privilege.`;

export function exitWithMessage(message: string): never {
  console.error(`\n${message}\n`);
  process.exit(1);
}

/** Runs `query` on the server's `postgres` database, since the one in `databaseUrl` may not exist yet. */
async function queryMaintenanceDatabase(
  databaseUrl: string,
  query: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: new URL(`/postgres${new URL(databaseUrl).search}`, databaseUrl).href,
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    await query(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    exitWithMessage(`Cannot use the PostgreSQL server in DATABASE_URL: ${message || code}\n${DATABASE_HELP}`);
  }
  await client.end();
}

/** Loads .env and returns `DATABASE_URL`. Exits with one message if the server could not start. */
export async function checkPrerequisites(): Promise<string> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    exitWithMessage("The server's packages are not installed. Run: npm ci --prefix server");
  }
  const environmentFile = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) exitWithMessage(`DATABASE_URL is not set.\n${DATABASE_HELP}`);
  if (!URL.canParse(databaseUrl) || !/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(databaseUrl)) {
    exitWithMessage(`DATABASE_URL is not a postgres:// URL with a database name.\n${DATABASE_HELP}`);
  }
  await queryMaintenanceDatabase(databaseUrl, (client) => client.query('select 1'));
  return databaseUrl;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return queryMaintenanceDatabase(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(`create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
}
