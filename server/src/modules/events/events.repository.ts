import { and, eq, gte, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { defineJsonQuery, runJsonQuery } from '../../database/json-queries.js';
import { bindParameter, ROW_LIMIT, TENANT_ID } from '../../database/prepared-query.js';
import { buildProjection, selectParent } from '../../database/projections.js';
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

const EVENT_PROJECTION = buildProjection({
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

const queryGroups = defineJsonQuery(
  'list_event_groups',
  buildProjection({
    id: groups.id,
    name: groups.name,
    eventCount: sql<number>`event_count`,
    activeEventCount: sql<number>`event_count - cleared_count`,
  }),
  sql`(
      select * from groups where tenant_id = ${TENANT_ID} and lower(name) > lower(${bindParameter('afterName', 'text')})
      order by lower(name) limit ${ROW_LIMIT}
    ) as groups
    cross join lateral (
      select count(*) as event_count, count(cleared_at) as cleared_count from network_events
      where tenant_id = groups.tenant_id and group_id = groups.id and ${buildRecencyFilter(FEED_DAY_COUNT)}
    ) as counts
    order by lower(name)`,
);

function selectEvents(
  database: Executor,
  tenantId: string,
  filter: SQL | undefined,
  { limit, after }: EventRange,
): Promise<NetworkEvent[]> {
  const isAfterCursor = after && sql`(occurred_at, id) < (${after[0]}, ${after[1]})`;
  return runJsonQuery(
    database,
    EVENT_PROJECTION,
    sql`${networkEvents} where ${and(eq(networkEvents.tenantId, tenantId), filter, isAfterCursor)}
      order by occurred_at desc, id desc limit ${limit}`,
  );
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
  { limit, afterName = '' }: { limit: number; afterName?: string },
): Promise<EventGroup[]> {
  return queryGroups(database, { tenantId, afterName, limit });
}
