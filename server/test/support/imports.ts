import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll } from 'vitest';
import { importCsvFile } from '../../src/modules/imports/csv/csv-import.service.js';
import { database } from './test-server.js';

const directory = await mkdtemp(join(tmpdir(), 'demarc-import-'));
afterAll(() => rm(directory, { recursive: true }));

export async function writeTemporaryFile(content) {
  const path = join(directory, `${randomUUID()}.csv`);
  await writeFile(path, content);
  return path;
}

export async function importCsv(tenant, resource, content, { allowRestock, ...options } = {}) {
  return importCsvFile(
    { database, tenant, allowRestock },
    resource,
    await writeTemporaryFile(content),
    options,
  );
}

/** Returns the row errors of an import that must be refused. */
export async function getImportErrors(tenant, resource, content, options) {
  const result = await importCsv(tenant, resource, content, options).catch((error) => error);
  if (!result.errors)
    throw new Error(`Expected row errors; got ${result.message ?? JSON.stringify(result)}.`);
  return result.errors;
}

export function listTenantRows(tenant, table) {
  return database.select().from(table).where(eq(table.tenantId, tenant.id));
}
