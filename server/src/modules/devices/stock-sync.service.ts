import { and } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../http/pagination.js';
import type { UserScope } from '../../http/route.js';
import type { StockSyncPage } from './devices.schemas.js';
import {
  countDevices,
  listNewestDevices,
  matchChanges,
  matchNotOlderThan,
  matchOlderThan,
  matchStock,
  readCheckpoint,
  type ChangeKey,
  type Checkpoint,
  type DeviceRow,
} from './stock-sync.repository.js';

const PAGE_SIZE = 500;
const SNAPSHOT_PAGE_COUNT = 40;
const MIN_CACHED_DEVICE_COUNT = 15_000;
const MAX_CACHED_DEVICE_COUNT = 25_000;

const transactionIdSchema = z.string().regex(/^[1-9]\d{0,17}$/);
const checkpointSchema = z.object({ xmax: transactionIdSchema, openIds: z.array(transactionIdSchema) });
const changeKeySchema = z.tuple([transactionIdSchema, z.guid()]);

/**
 * `checkpoint` is read before the first page of a snapshot or of a list of changes, so a device that changes
 * between pages is in the next list. `oldestKey` ends a snapshot that left out older stock.
 */
const cursorSchema = z.discriminatedUnion('phase', [
  z.object({
    phase: z.literal('snapshot'),
    checkpoint: checkpointSchema,
    pageNumber: z.int().min(1),
    lastKey: changeKeySchema.optional(),
  }),
  z.object({
    phase: z.literal('changes'),
    previousCheckpoint: checkpointSchema,
    checkpoint: checkpointSchema,
    oldestKey: changeKeySchema.optional(),
    lastKey: changeKeySchema.optional(),
  }),
  z.object({ phase: z.literal('idle'), checkpoint: checkpointSchema, oldestKey: changeKeySchema.optional() }),
]);

type Cursor = z.infer<typeof cursorSchema>;
type CursorIn<Phase> = Extract<Cursor, { phase: Phase }>;

/** Returns the key of the page's last device if `rows`, selected with `PAGE_SIZE + 1`, continue past it. */
function getContinuationKey(rows: DeviceRow[]): ChangeKey | undefined {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return lastRow && [lastRow.changeTransactionId, lastRow.id];
}

function buildSyncPage(rows: DeviceRow[], nextCursor: Cursor, isReset = false): StockSyncPage {
  return {
    items: rows.slice(0, PAGE_SIZE),
    cursor: encodeCursor(nextCursor),
    hasMore: nextCursor.phase !== 'idle',
    isReset,
  };
}

async function getSnapshotPage(
  { database, actor }: UserScope,
  cursor: CursorIn<'snapshot'>,
): Promise<StockSyncPage> {
  const { checkpoint, pageNumber } = cursor;
  const condition = and(matchStock(), cursor.lastKey && matchOlderThan(cursor.lastKey));
  const rows = await listNewestDevices(database, actor.tenant.id, condition, PAGE_SIZE + 1);
  const lastKey = getContinuationKey(rows);
  const nextCursor: Cursor =
    lastKey && pageNumber < SNAPSHOT_PAGE_COUNT
      ? { ...cursor, pageNumber: pageNumber + 1, lastKey }
      : { phase: 'idle', checkpoint, oldestKey: lastKey };
  return buildSyncPage(rows, nextCursor, pageNumber === 1);
}

function startSnapshot(scope: UserScope, checkpoint: Checkpoint): Promise<StockSyncPage> {
  return getSnapshotPage(scope, { phase: 'snapshot', checkpoint, pageNumber: 1 });
}

async function getChangePage(
  { database, actor }: UserScope,
  cursor: CursorIn<'changes'>,
): Promise<StockSyncPage> {
  const { previousCheckpoint, checkpoint, oldestKey } = cursor;
  const condition = and(
    matchChanges(previousCheckpoint, checkpoint),
    cursor.lastKey && matchOlderThan(cursor.lastKey),
  );
  const rows = await listNewestDevices(database, actor.tenant.id, condition, PAGE_SIZE + 1);
  const lastKey = getContinuationKey(rows);
  return buildSyncPage(rows, lastKey ? { ...cursor, lastKey } : { phase: 'idle', checkpoint, oldestKey });
}

/** True if a snapshot is smaller than the changes, or the changes leave the cache too large or depleted. */
async function isSnapshotPreferable(
  { database, actor }: UserScope,
  changeCount: number,
  oldestKey: ChangeKey | undefined,
): Promise<boolean> {
  const tenantId = actor.tenant.id;
  const isCached = and(matchStock(), oldestKey && matchNotOlderThan(oldestKey));
  const cachedCount = await countDevices(database, tenantId, isCached, MAX_CACHED_DEVICE_COUNT + 1);
  if (cachedCount > MAX_CACHED_DEVICE_COUNT || changeCount > Math.max(cachedCount, PAGE_SIZE)) return true;
  if (!oldestKey || cachedCount >= MIN_CACHED_DEVICE_COUNT) return false;
  return (await countDevices(database, tenantId, and(matchStock(), matchOlderThan(oldestKey)), 1)) > 0;
}

async function startChanges(
  scope: UserScope,
  { checkpoint: previousCheckpoint, oldestKey }: CursorIn<'idle'>,
): Promise<StockSyncPage> {
  const { database, actor } = scope;
  const checkpoint = await readCheckpoint(database);
  // Transaction ids go backwards only when the database was restored from a backup.
  if (BigInt(checkpoint.xmax) < BigInt(previousCheckpoint.xmax)) return startSnapshot(scope, checkpoint);

  const isChanged = matchChanges(previousCheckpoint, checkpoint);
  const changeCount = await countDevices(database, actor.tenant.id, isChanged, MAX_CACHED_DEVICE_COUNT + 1);
  if (changeCount === 0) return buildSyncPage([], { phase: 'idle', checkpoint, oldestKey });
  if (await isSnapshotPreferable(scope, changeCount, oldestKey)) return startSnapshot(scope, checkpoint);
  return getChangePage(scope, { phase: 'changes', previousCheckpoint, checkpoint, oldestKey });
}

export async function getStockSyncPage(
  scope: UserScope,
  encodedCursor: string | undefined,
): Promise<StockSyncPage> {
  const cursor = decodeCursor(cursorSchema, encodedCursor);
  switch (cursor?.phase) {
    case undefined:
      return startSnapshot(scope, await readCheckpoint(scope.database));
    case 'snapshot':
      return getSnapshotPage(scope, cursor);
    case 'changes':
      return getChangePage(scope, cursor);
    case 'idle':
      return startChanges(scope, cursor);
  }
}
