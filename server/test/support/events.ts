import { randomUUID } from 'node:crypto';
import { groups, networkEvents } from '../../src/database/schema/index.js';
import { insertRow } from './factories.js';

export const getTimeHoursAgo = (hourCount) => new Date(Date.now() - hourCount * 3_600_000).toISOString();

export function createGroup(tenant, name = randomUUID()) {
  return insertRow(groups, { tenantId: tenant.id, name });
}

export function createEvent(group, values = {}) {
  return insertRow(networkEvents, {
    tenantId: group.tenantId,
    groupId: group.id,
    kind: 'outage',
    severity: 'critical',
    affectedCount: 412,
    occurredAt: getTimeHoursAgo(1),
    ...values,
  });
}

export function buildEventRecord(values = {}) {
  return { externalId: randomUUID(), group: 'Harbor', kind: 'outage', severity: 'critical', ...values };
}
