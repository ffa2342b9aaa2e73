import type { LocalDatabase } from '@/database/LocalDatabase';
import { applyStockChanges, clearStock } from '@/database/stockQueries';
import { findSyncState, saveSyncState } from '@/database/syncStateQueries';
import type { ApiClient } from '@/services/api/ApiClient';
import { splitIntoChunks } from '@/utils/collections';

/** Small transactions let the user's writes through during a large sync. */
const DEVICES_PER_TRANSACTION = 500;

/** Brings the stock cache up to date. The cursor is stored after its page, so an interrupted sync resumes. */
export async function syncStock(api: ApiClient, database: LocalDatabase): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = (await database.read((sql) => findSyncState(sql, 'stockCursor'))) ?? undefined;
    const page = await api.request((client) => client.GET('/sync/stock', { params: { query: { cursor } } }));

    if (page.isReset) await database.write('stock', clearStock);
    for (const devices of splitIntoChunks(page.items, DEVICES_PER_TRANSACTION)) {
      await database.write('stock', (sql) => applyStockChanges(sql, devices));
    }
    await database.write('stock', (sql) => saveSyncState(sql, 'stockCursor', page.cursor));
    hasMore = page.hasMore;
  }
}
