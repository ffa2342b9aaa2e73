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
  // Without a listener, an error on an idle connection ends the process.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Idle PostgreSQL connection failed'));
  return drizzle(pool, { schema, casing: 'snake_case' });
}
