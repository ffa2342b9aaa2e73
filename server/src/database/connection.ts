import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import * as schema from './schema/index.js';

export type Database = NodePgDatabase<typeof schema> & { $client: pg.Pool };

/** The pool or an open transaction. Repository functions take either. */
export type Executor = PgDatabase<NodePgQueryResultHKT, typeof schema>;

const DRIZZLE_CONFIG = { schema, casing: 'snake_case' } as const;

/** Drizzle's own checkout never releases a connection whose BEGIN fails, as it does while PostgreSQL restarts. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, Executor>();
  return async (run, config) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
      databasesByClient.set(client, database);
      return await database.transaction(run, config);
    } finally {
      client.release();
    }
  };
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolConfig: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // JIT compilation starts on a high cost estimate and takes far longer than any of these queries.
    options: '-c jit=off',
    ...poolConfig,
  });
  // An 'error' event without a listener ends the process. The pool emits it for an idle connection; a
  // connection in a transaction emits it itself, and also rejects the query, which is logged there.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Idle PostgreSQL connection failed'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), { transaction: createTransactionRunner(pool) });
}
