import { eq } from 'drizzle-orm';
import type { Profile } from '@/types/api';
import type { Sql } from './LocalDatabase';
import { syncState } from './schema';

interface SyncState {
  profile: Profile;
  lastSyncedAt: string;
  stockCursor: string;
  /** The accounts that the user opened, latest first. */
  openedAccountIds: string[];
  /** The tickets that the user listed, opened or changed, latest first. */
  recentTicketIds: string[];
}

export async function findSyncState<Key extends keyof SyncState>(
  sql: Sql,
  key: Key,
): Promise<SyncState[Key] | null> {
  const [row] = await sql.select({ value: syncState.value }).from(syncState).where(eq(syncState.key, key));
  return row ? (row.value as SyncState[Key]) : null;
}

export async function saveSyncState<Key extends keyof SyncState>(
  sql: Sql,
  key: Key,
  value: SyncState[Key],
): Promise<void> {
  await sql
    .insert(syncState)
    .values({ key, value })
    .onConflictDoUpdate({ target: syncState.key, set: { value } });
}

export async function clearSyncState(sql: Sql): Promise<void> {
  await sql.delete(syncState);
}
