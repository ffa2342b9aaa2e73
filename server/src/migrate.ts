import { migrateDatabase } from './database/migrations.js';
import { readSettings } from './settings.js';

await migrateDatabase(readSettings(process.env).DATABASE_URL);
console.log('The database schema is up to date.');
