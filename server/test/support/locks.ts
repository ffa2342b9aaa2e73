import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { database } from './test-server.js';
import { waitUntil } from './waiting.js';

export async function hasBlockedQuery() {
  const { rowCount } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

export async function waitForBlockedQuery() {
  await waitUntil(async () => expect(await hasBlockedQuery()).toBe(true));
}
