import { findStockMatch, searchStock } from '@/database/stockQueries';
import type { Account } from '@/services/session/Account';
import type { Device } from '@/types/api';
import type { SearchableDevice } from '@/utils/devices/rankDevices';

/** The user is waiting, and the stock cache can answer instead. */
const REQUEST_TIMEOUT_MS = 3_000;
export const SEARCH_RESULT_LIMIT = 20;

type DeviceSources = Pick<Account, 'api' | 'connection' | 'database'>;

/** `unknown`: the server has no such device. `unverified`: it is not cached, and the server did not answer. */
export type LookupResult = { status: 'found'; device: Device } | { status: 'unknown' | 'unverified' };

export interface DeviceSearchResult {
  query: string;
  devices: SearchableDevice[];
  isFromCache: boolean;
}

/** Finds the device that has one of `identifiers` as its exact serial, PON serial or MAC address. */
export async function lookUpDevice(
  { api, connection, database }: DeviceSources,
  identifiers: string[],
): Promise<LookupResult> {
  const cachedMatch = await database.read((sql) => findStockMatch(sql, identifiers));
  const cachedResult: LookupResult = cachedMatch
    ? { status: 'found', device: cachedMatch.device }
    : { status: 'unverified' };
  // A match by PON serial or MAC address ranks below the serial of a device that the cache may not hold.
  if (cachedMatch?.field === 'serial' || connection.isOffline.getValue()) return cachedResult;

  try {
    const { items } = await api.request(
      (client) => client.POST('/devices/lookup', { body: { identifiers } }),
      { timeoutMs: REQUEST_TIMEOUT_MS },
    );
    if (!items[0]) return { status: 'unknown' };
    return { status: 'found', device: items[0] };
  } catch {
    return cachedResult;
  }
}

/** Searches on the server, or in the stock cache when offline or when the request fails. */
export async function searchDevices(
  { api, connection, database }: DeviceSources,
  { query, isStockOnly, signal }: { query: string; isStockOnly: boolean; signal?: AbortSignal },
): Promise<DeviceSearchResult> {
  async function searchCache(): Promise<DeviceSearchResult> {
    const devices = await database.read((sql) => searchStock(sql, query, SEARCH_RESULT_LIMIT));
    return { query, devices, isFromCache: true };
  }
  if (connection.isOffline.getValue()) return searchCache();

  try {
    const { items } = await api.request(
      (client) =>
        client.GET('/devices/search', {
          params: {
            query: { q: query, state: isStockOnly ? 'stock' : undefined, limit: SEARCH_RESULT_LIMIT },
          },
        }),
      { timeoutMs: REQUEST_TIMEOUT_MS, signal },
    );
    return { query, devices: items, isFromCache: false };
  } catch {
    return searchCache();
  }
}
