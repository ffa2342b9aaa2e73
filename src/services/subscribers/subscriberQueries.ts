import type { Sql } from '@/database/LocalDatabase';
import { listRecords } from '@/database/recordQueries';
import type { ApiCall } from '@/services/api/ApiClient';
import { isUnreachableError } from '@/services/api/errors';
import type { Account } from '@/services/session/Account';
import type { Order, OrderSummary, SubscriberSummary } from '@/types/subscribers';
import { rankOrders } from '@/utils/orders/rankOrders';
import { rankSubscribers } from '@/utils/subscribers/rankSubscribers';
import { MAX_RESULT_COUNT } from '@/utils/subscribers/searchText';

/** The user is waiting, and the stored accounts can answer instead. */
const REQUEST_TIMEOUT_MS = 4_000;

export interface SearchResult<Item> {
  query: string;
  items: Item[];
  isFromCache: boolean;
}

export interface SearchSource<Item> {
  name: string;
  buildCall(query: string): ApiCall<{ items: Item[] }>;
  searchCache(sql: Sql, query: string): Promise<Item[]>;
}

/** An order is stored as a part of its account. */
export async function listStoredOrders(sql: Sql): Promise<Order[]> {
  return (await listRecords(sql, 'subscriber')).flatMap((account) => account.orders);
}

export const SUBSCRIBER_SEARCH: SearchSource<SubscriberSummary> = {
  name: 'subscriberSearch',
  buildCall: (q) => (client) => client.GET('/subscribers', { params: { query: { q } } }),
  searchCache: async (sql, query) => rankSubscribers(await listRecords(sql, 'subscriber'), query),
};

export const ORDER_SEARCH: SearchSource<OrderSummary> = {
  name: 'orderSearch',
  buildCall: (q) => (client) => client.GET('/orders', { params: { query: { q } } }),
  searchCache: async (sql, query) => rankOrders(await listStoredOrders(sql), query),
};

/** Searches on the server, or in the stored accounts when the server cannot be reached. */
export async function searchSource<Item>(
  { api, connection, database }: Pick<Account, 'api' | 'connection' | 'database'>,
  source: SearchSource<Item>,
  { query, signal }: { query: string; signal: AbortSignal },
): Promise<SearchResult<Item>> {
  async function searchCache(): Promise<SearchResult<Item>> {
    const items = await database.read((sql) => source.searchCache(sql, query));
    return { query, items: items.slice(0, MAX_RESULT_COUNT), isFromCache: true };
  }
  if (connection.isOffline.getValue()) return searchCache();

  try {
    const { items } = await api.request(source.buildCall(query), { timeoutMs: REQUEST_TIMEOUT_MS, signal });
    return { query, items, isFromCache: false };
  } catch (error) {
    if (signal.aborted || !isUnreachableError(error)) throw error;
    return searchCache();
  }
}
