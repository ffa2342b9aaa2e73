import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import * as schema from './schema/index.js';

export type Database = NodePgDatabase<typeof schema> & { $client: pg.Pool };

/** The pool or an open transaction. Repository functions take either. */
export type Executor = PgDatabase<NodePgQueryResultHKT, typeof schema>;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // JIT compilation starts on a high cost estimate and takes far longer than any of these queries.
    options: '-c jit=off',
  });
  // An 'error' event without a listener ends the process. The pool emits it for an idle connection; a
  // connection in a transaction emits it itself, and also rejects the query, which is logged there.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Idle PostgreSQL connection failed'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle(pool, { schema, casing: 'snake_case' });
}
