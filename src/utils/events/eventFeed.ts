import type { NetworkEvent } from '@/types/events';
import { getDateInZone } from '@/utils/dates';

const FEED_PERIOD_MS = 7 * 86_400_000;
const MAX_CACHED_EVENT_COUNT = 200;

export type FeedItem = { type: 'header'; date: string } | { type: 'event'; event: NetworkEvent };

export interface FeedPage {
  items: NetworkEvent[];
  nextCursor: string | null;
  /** The event, as fetched, at which `nextCursor` points. It marks the page's end even after it has changed. */
  cursorEvent: NetworkEvent | undefined;
}

/** Orders as the server does: newest first, then by descending id. */
function compareEvents(left: NetworkEvent, right: NetworkEvent): number {
  return `${left.occurredAt}${left.id}` < `${right.occurredAt}${right.id}` ? 1 : -1;
}

export function isInGroups({ groupId }: NetworkEvent, groupIds: string[]): boolean {
  return groupIds.length === 0 || groupIds.includes(groupId);
}

/** Replaces the cached events of `groupIds` with `fetchedEvents`, and keeps those of other groups. */
export function mergeCachedEvents(
  cachedEvents: NetworkEvent[],
  fetchedEvents: NetworkEvent[],
  groupIds: string[],
): NetworkEvent[] {
  const fetchedIds = new Set(fetchedEvents.map(({ id }) => id));
  const otherEvents = cachedEvents.filter(
    (event) => !isInGroups(event, groupIds) && !fetchedIds.has(event.id),
  );
  return [...fetchedEvents, ...otherEvents].slice(0, MAX_CACHED_EVENT_COUNT).sort(compareEvents);
}

export function filterFeedEvents(events: NetworkEvent[], groupIds: string[], now: string): NetworkEvent[] {
  const startTime = Date.parse(now) - FEED_PERIOD_MS;
  return events.filter((event) => isInGroups(event, groupIds) && Date.parse(event.occurredAt) >= startTime);
}

/**
 * Removes the previous version of each of `pushedEvents`, and inserts those that belong in the feed into the
 * page whose range covers them. An event that is older than the last page arrives with a later page.
 */
export function applyPushedEvents(
  pages: FeedPage[],
  pushedEvents: NetworkEvent[],
  { groupIds, now }: { groupIds: string[]; now: string },
): FeedPage[] {
  const pushedIds = new Set(pushedEvents.map(({ id }) => id));
  const feedEvents = filterFeedEvents(pushedEvents, groupIds, now);
  const findPage = (event: NetworkEvent): FeedPage | undefined =>
    pages.find(({ cursorEvent }) => !cursorEvent || compareEvents(event, cursorEvent) < 0);
  return pages.map((page) => ({
    ...page,
    items: [
      ...page.items.filter(({ id }) => !pushedIds.has(id)),
      ...feedEvents.filter((event) => findPage(event) === page),
    ].sort(compareEvents),
  }));
}

/** Updates `pinnedEvents` in place and appends older pages. Events that would move a row are only counted. */
export function applyPinnedOrder(
  pinnedEvents: NetworkEvent[],
  latestEvents: NetworkEvent[],
): { events: NetworkEvent[]; withheldCount: number } {
  const lastEvent = pinnedEvents.at(-1);
  if (!lastEvent) return { events: latestEvents, withheldCount: 0 };

  const latestById = new Map(latestEvents.map((event) => [event.id, event]));
  const pinnedIds = new Set(pinnedEvents.map(({ id }) => id));
  const addedEvents = latestEvents.filter(({ id }) => !pinnedIds.has(id));
  const olderEvents = addedEvents.filter((event) => compareEvents(lastEvent, event) < 0);
  const updatedEvents = pinnedEvents.map((event) => ({
    ...(latestById.get(event.id) ?? event),
    occurredAt: event.occurredAt,
  }));
  return {
    events: [...updatedEvents, ...olderEvents],
    withheldCount: addedEvents.length - olderEvents.length,
  };
}

export function buildFeedItems(events: NetworkEvent[], timeZone: string): FeedItem[] {
  const items: FeedItem[] = [];
  let previousDate: string | undefined;
  for (const event of events) {
    const date = getDateInZone(event.occurredAt, timeZone);
    if (date !== previousDate) items.push({ type: 'header', date });
    items.push({ type: 'event', event });
    previousDate = date;
  }
  return items;
}
