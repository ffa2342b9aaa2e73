import { and, eq, isNull } from 'drizzle-orm';
import { json, Router } from 'express';
import * as schema from '../../src/database/schema/index.js';
import { createSession } from '../../src/modules/accounts/accounts.service.js';
import { hashPassword } from '../../src/modules/accounts/credentials.js';
import { createTenant } from '../../src/modules/tenants/tenants.service.js';
import { loadSeedCopy } from './seed-copy.js';

function buildCondition(tableName, filter) {
  const table = schema[tableName];
  return and(
    ...Object.entries(filter).map(([column, value]) =>
      value === null ? isNull(table[column]) : eq(table[column], value),
    ),
  );
}

/** `POST /test-data/<operation>` runs an operation with the JSON array in the body as its arguments. */
export function createTestDataRouter(database, extraOperations) {
  const operations = {
    ...extraOperations,
    hashPassword,
    loadSeedCopy: (tenantOverrides) => loadSeedCopy(database, tenantOverrides),
    createTenant: (values) => createTenant(database, values),
    createSession: (tenantId, userId) => createSession(database, tenantId, userId),
    insertRows: (tableName, rows) => database.insert(schema[tableName]).values(rows).returning(),
    updateRows: (tableName, filter, values) =>
      database.update(schema[tableName]).set(values).where(buildCondition(tableName, filter)).returning(),
    listRows: (tableName, filter) =>
      database.select().from(schema[tableName]).where(buildCondition(tableName, filter)),
  };

  return Router().post('/test-data/:operation', json({ limit: '50mb' }), async (request, response) => {
    try {
      response.json(await operations[request.params.operation](...request.body));
    } catch (error) {
      response.status(500).send((error.cause ?? error).message);
    }
  });
}
