import { z } from 'zod';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { UserScope } from '../../http/route.js';
import {
  buildTextSchema,
  idInputSchema,
  instantInputSchema,
  type pageQuerySchema,
} from '../../http/schemas.js';
import {
  listEventGroups,
  listRecentEvents,
  listUnclearedOutages,
  type EventRange,
} from './events.repository.js';
import type { EventGroup, EventQuery, NetworkEvent } from './events.schemas.js';

type PageQuery = z.infer<typeof pageQuerySchema>;

const eventCursorSchema = z.tuple([instantInputSchema, idInputSchema]);
const groupCursorSchema = buildTextSchema(200);

async function buildEventPage(
  { limit, cursor }: PageQuery,
  listEvents: (range: EventRange) => Promise<NetworkEvent[]>,
): Promise<Page<NetworkEvent>> {
  const events = await listEvents({ limit: limit + 1, after: decodeCursor(eventCursorSchema, cursor) });
  return buildPage(events, limit, ({ occurredAt, id }) => [occurredAt, id]);
}

export function getEventPage({ database, actor }: UserScope, query: EventQuery): Promise<Page<NetworkEvent>> {
  const filter = { dayCount: Number.parseInt(query.since, 10), groupIds: query.groupId };
  return buildEventPage(query, (range) => listRecentEvents(database, actor.tenant.id, filter, range));
}

export function getOutagePage({ database, actor }: UserScope, query: PageQuery): Promise<Page<NetworkEvent>> {
  return buildEventPage(query, (range) => listUnclearedOutages(database, actor.tenant.id, range));
}

export async function getGroupPage(
  { database, actor }: UserScope,
  { limit, cursor }: PageQuery,
): Promise<Page<EventGroup>> {
  const groups = await listEventGroups(database, actor.tenant.id, {
    limit: limit + 1,
    afterName: decodeCursor(groupCursorSchema, cursor),
  });
  return buildPage(groups, limit, ({ name }) => name);
}
