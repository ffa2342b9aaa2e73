import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { database } from './test-server.js';

export async function hasBlockedQuery() {
  const { rowCount } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

export async function waitForBlockedQuery() {
  await vi.waitUntil(hasBlockedQuery, 30_000);
}
