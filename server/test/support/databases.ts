import { randomUUID } from 'node:crypto';
import pg from 'pg';

function buildDatabaseUrl(databaseName: string) {
  if (!process.env.DATABASE_URL) {
    throw new Error('DATABASE_URL is not set; expected a PostgreSQL URL whose role has CREATEDB.');
  }
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceStatement(statement: string) {
  const client = new pg.Client({ connectionString: buildDatabaseUrl('postgres') });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** `with (force)` fails for a role that is not a superuser while autovacuum runs in the database. */
async function dropDatabase(name: string) {
  await runMaintenanceStatement(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  await runMaintenanceStatement(`drop database ${name}`);
}

/** Creates a temporary database as a copy of `templateName`. */
export async function createTemporaryDatabase(templateName = 'template0', options = "encoding 'UTF8'") {
  const name = `demarc_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(`create database ${name} template ${templateName} ${options}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}
