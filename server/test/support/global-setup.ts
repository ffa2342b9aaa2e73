import { migrateDatabase } from '../../src/database/migrations.js';
import { createTemporaryDatabase } from './databases.js';

/** Migrates one template database, which each test file copies. */
export default async function setUpTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
