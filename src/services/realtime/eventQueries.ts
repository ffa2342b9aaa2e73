import type { ApiClient } from '@/services/api/ApiClient';
import type { EventGroup, NetworkEvent } from '@/types/events';

const FEED_PAGE_SIZE = 50;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

async function fetchAllPages<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

export function fetchEventPage(
  api: ApiClient,
  { groupIds, cursor }: { groupIds: string[]; cursor: string | undefined },
  signal: AbortSignal,
): Promise<Page<NetworkEvent>> {
  const query = { since: '7d', groupId: groupIds, limit: FEED_PAGE_SIZE, cursor };
  return api.request((client) => client.GET('/events', { params: { query } }), { signal });
}

export function fetchOutages(api: ApiClient, signal: AbortSignal): Promise<NetworkEvent[]> {
  return fetchAllPages((cursor) =>
    api.request((client) => client.GET('/outages', { params: { query: { cursor } } }), { signal }),
  );
}

export function fetchGroups(api: ApiClient, signal: AbortSignal): Promise<EventGroup[]> {
  return fetchAllPages((cursor) =>
    api.request((client) => client.GET('/groups', { params: { query: { cursor } } }), { signal }),
  );
}
