import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { searchOrders } from '../src/modules/orders/order-search.repository.js';
import { searchTickets } from '../src/modules/tickets/ticket-search.repository.js';
import { createTemporaryDatabase } from './support/databases.js';

const RELEASED_MIGRATION_COUNT = 15;
const RELEASED_TENANT_ID = '00000000-0000-4000-8000-000000000001';

async function createEmptyDatabase(encoding) {
  const { url, drop } = await createTemporaryDatabase('template0', `encoding '${encoding}' locale 'C'`);
  const database = connectDatabase(url, pino({ level: 'silent' }));
  onTestFinished(async () => {
    await database.$client.end();
    await drop();
  });
  return { url, database };
}

async function createReleasedDatabase(encoding) {
  const { url, database } = await createEmptyDatabase(encoding);
  const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
  const migrations = readMigrationFiles({ migrationsFolder }).slice(0, RELEASED_MIGRATION_COUNT);
  await database.$client.query(`
    ${migrations.flatMap((migration) => migration.sql).join(';')};
    create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
    insert into drizzle.__drizzle_migrations (hash, created_at) values ('', ${migrations.at(-1).folderMillis});
    ${readFileSync(new URL('released/1.0.0.sql', import.meta.url), 'utf8')}`);
  return { url, database };
}

async function readAllTables({ $client }) {
  const { rows: tables } = await $client.query(`select tablename from pg_tables where schemaname = 'public'`);
  const entries = tables.map(async ({ tablename }) => [
    tablename,
    (await $client.query(`table ${tablename}`)).rows,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

it('keeps every row of release 1.0.0', async () => {
  const { url, database } = await createReleasedDatabase('UTF8');
  const releasedTables = await readAllTables(database);

  await migrateDatabase(url);

  expect(await readAllTables(database)).toMatchObject(releasedTables);
});

it.each(['UTF8', 'SQL_ASCII'])('finds an order of release 1.0.0 in a %s database', async (encoding) => {
  const { url, database } = await createReleasedDatabase(encoding);

  await migrateDatabase(url);

  expect(await searchOrders(database, RELEASED_TENANT_ID, '1048')).toMatchObject([{ number: 'SO-10482' }]);
});

it("finds a ticket of release 1.0.0 by its subscriber's name", async () => {
  const { url, database } = await createReleasedDatabase('UTF8');

  await migrateDatabase(url);

  const tickets = await searchTickets(database, RELEASED_TENANT_ID, { text: 'zoe muller', limit: 1 });
  expect(tickets).toMatchObject([{ subject: 'No light' }]);
});

it('refuses a new database whose encoding is not UTF8', async () => {
  const { url } = await createEmptyDatabase('SQL_ASCII');

  await expect(migrateDatabase(url)).rejects.toThrow('encoding SQL_ASCII; expected UTF8');
});
