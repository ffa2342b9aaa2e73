import { and, count, desc, eq, gt, gte, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { buildJsonObject, selectParent } from '../../database/json-values.js';
import { groups, networkEvents } from '../../database/schema/index.js';
import { FEED_DAY_COUNT, type EventGroup, type NetworkEvent } from './events.schemas.js';

export interface EventRange {
  limit: number;
  /** The sort key of the last event of the previous page. */
  after?: [occurredAt: string, id: string];
}

function buildRecencyFilter(dayCount: number): SQL {
  return gte(networkEvents.occurredAt, sql`now() - make_interval(days => ${dayCount})`);
}

const EVENT_JSON = buildJsonObject({
  id: networkEvents.id,
  groupId: networkEvents.groupId,
  groupName: selectParent(groups.name, groups, networkEvents.groupId),
  kind: networkEvents.kind,
  severity: networkEvents.severity,
  summary: networkEvents.summary,
  affectedCount: networkEvents.affectedCount,
  occurredAt: networkEvents.occurredAt,
  cleared: sql<boolean>`${networkEvents.clearedAt} is not null`,
  clearedAt: networkEvents.clearedAt,
});

async function selectEvents(
  database: Executor,
  tenantId: string,
  filter: SQL | undefined,
  { limit, after }: EventRange,
): Promise<NetworkEvent[]> {
  const { id, occurredAt } = networkEvents;
  const rows = await database
    .select({ event: EVENT_JSON })
    .from(networkEvents)
    .where(
      and(
        eq(networkEvents.tenantId, tenantId),
        filter,
        after && sql`(${occurredAt}, ${id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(occurredAt), desc(id))
    .limit(limit);
  return rows.map((row) => row.event);
}

export function listRecentEvents(
  database: Executor,
  tenantId: string,
  { dayCount, groupIds }: { dayCount: number; groupIds?: string[] },
  range: EventRange,
): Promise<NetworkEvent[]> {
  const filter = and(buildRecencyFilter(dayCount), groupIds && inArray(networkEvents.groupId, groupIds));
  return selectEvents(database, tenantId, filter, range);
}

export function listUnclearedOutages(
  database: Executor,
  tenantId: string,
  range: EventRange,
): Promise<NetworkEvent[]> {
  const filter = and(eq(networkEvents.kind, 'outage'), isNull(networkEvents.clearedAt));
  return selectEvents(database, tenantId, filter, range);
}

export function listEventsByIds(
  database: Executor,
  tenantId: string,
  ids: string[],
): Promise<NetworkEvent[]> {
  return selectEvents(database, tenantId, inArray(networkEvents.id, ids), { limit: ids.length });
}

export function listEventGroups(
  database: Executor,
  tenantId: string,
  { limit, afterName }: { limit: number; afterName?: string },
): Promise<EventGroup[]> {
  const sortKey = sql`lower(${groups.name})`;
  return database
    .select({
      id: groups.id,
      name: groups.name,
      eventCount: count(networkEvents.id),
      activeEventCount: sql`count(${networkEvents.id}) - count(${networkEvents.clearedAt})`.mapWith(Number),
    })
    .from(groups)
    .leftJoin(
      networkEvents,
      and(
        eq(networkEvents.tenantId, groups.tenantId),
        eq(networkEvents.groupId, groups.id),
        buildRecencyFilter(FEED_DAY_COUNT),
      ),
    )
    .where(and(eq(groups.tenantId, tenantId), afterName ? gt(sortKey, sql`lower(${afterName})`) : undefined))
    .groupBy(groups.tenantId, groups.id)
    .orderBy(sortKey)
    .limit(limit);
}
