import { randomUUID } from 'node:crypto';
import type { NetworkEvent } from '@/types/events';
import { Collection } from '../Collection';
import { buildPage } from '../http/pagination';
import { defineUserRoute, type Route } from '../http/routes';
import type { SeedScope, TenantScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { getGroupId, groups } from './groups';

type SeedEvent = Pick<NetworkEvent, 'kind' | 'severity' | 'summary' | 'affectedCount' | 'occurredAt'> & {
  externalId: string;
  group: string;
  clearedAt?: string;
};

const DAY_MS = 86_400_000;

const events = new Collection<NetworkEvent>('Event');

function listEvents(scope: TenantScope): NetworkEvent[] {
  return [...events.listRows(scope)].sort((left, right) => right.occurredAt.localeCompare(left.occurredAt));
}

function listRecentEvents(scope: TenantScope, since = '7d'): NetworkEvent[] {
  const startTime = Date.now() - Number.parseInt(since, 10) * DAY_MS;
  return listEvents(scope).filter(({ occurredAt }) => Date.parse(occurredAt) >= startTime);
}

export function seedEvents(scope: SeedScope): void {
  for (const record of readSeedRecords<SeedEvent>(scope, 'events')) {
    const { group, kind, severity, summary, affectedCount, occurredAt, clearedAt = null } = record;
    events.insertRow(scope, {
      id: randomUUID(),
      groupId: getGroupId(scope, group),
      groupName: group,
      kind,
      severity,
      summary,
      affectedCount,
      occurredAt,
      cleared: clearedAt !== null,
      clearedAt,
    });
  }
}

export const eventRoutes: Route[] = [
  defineUserRoute('listEvents', (scope, { query }) =>
    buildPage(
      listRecentEvents(scope, query.since).filter(({ groupId }) => query.groupId?.includes(groupId) ?? true),
      query,
    ),
  ),
  defineUserRoute('listOutages', (scope, { query }) =>
    buildPage(
      listEvents(scope).filter(({ kind, cleared }) => kind === 'outage' && !cleared),
      query,
    ),
  ),
  defineUserRoute('listGroups', (scope, { query }) => {
    const items = groups.listRows(scope).map((group) => {
      const groupEvents = listRecentEvents(scope).filter(({ groupId }) => groupId === group.id);
      const activeEventCount = groupEvents.filter(({ cleared }) => !cleared).length;
      return { ...group, eventCount: groupEvents.length, activeEventCount };
    });
    return buildPage(
      items.sort((left, right) => left.name.localeCompare(right.name)),
      query,
    );
  }),
];
