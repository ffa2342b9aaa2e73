import { insertRow, type Row, type Values } from './rows';

export function createGroup(tenant: Row, name: string): Promise<Row> {
  return insertRow('groups', { tenantId: tenant.id, name });
}

export function buildEvent(group: Row, values: Values = {}): Values {
  return {
    tenantId: group.tenantId,
    groupId: group.id,
    kind: 'outage',
    severity: 'critical',
    affectedCount: 412,
    occurredAt: new Date().toISOString(),
    ...values,
  };
}

/** Inserts an event, of which no socket is told. */
export function createEvent(group: Row, values?: Values): Promise<Row> {
  return insertRow('networkEvents', buildEvent(group, values));
}
