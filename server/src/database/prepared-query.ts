import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './connection.js';

/** Returns the function that gives an executor's prepared query. It is built once per connection. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Executor) => Query,
): (database: Executor) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return (database) => {
    const { session } = database._;
    const query = queriesBySession.get(session) ?? prepareQuery(database);
    queriesBySession.set(session, query);
    return query;
  };
}

/**
 * A placeholder whose value the planner does not see. PostgreSQL then keeps one plan for the statement. With a
 * visible limit, range or array it would plan every execution, which takes longer than these queries run.
 */
export function bindParameter(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

export const TENANT_ID = bindParameter('tenantId', 'uuid');
export const RECORD_ID = bindParameter('id', 'uuid');
export const ROW_LIMIT = bindParameter('limit', 'int');

/** Matches the row of `table` with the placeholders `tenantId` and `id`. */
export function matchRecordKey(table: PgTable): SQL {
  return sql`${table}.tenant_id = ${TENANT_ID} and ${table}.id = ${RECORD_ID}`;
}

/** Matches the rows of `table` with the placeholders `tenantId` and `ids`. */
export function matchRecordKeys(table: PgTable): SQL {
  return sql`${table}.tenant_id = ${TENANT_ID} and ${table}.id = any(${bindParameter('ids', 'uuid[]')})`;
}
