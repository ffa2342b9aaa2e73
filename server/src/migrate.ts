import { migrateDatabase } from './database/migrations.js';
import { runEntryPoint } from './run-entry-point.js';
import { readSettings } from './settings.js';

await runEntryPoint(async () => {
  await migrateDatabase(readSettings(process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
});
