import pg from 'pg';

/** One connection listens, and one publishes, which keeps the messages of this process in order. */
const CONNECTION_COUNT = 2;

/** Creates the adapter's own pool. `onListenerLost` is called when its listening connection ends. */
export function createAdapterPool(databaseUrl: string, onListenerLost: () => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    max: CONNECTION_COUNT,
  });
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  // An 'error' event without a listener ends the process. The adapter reports the queries that fail.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', () => {});
    // The adapter replaces a lost connection without releasing it, so two losses would exhaust the pool.
    client.on('end', () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      onListenerLost();
    });
  });
  return pool;
}
