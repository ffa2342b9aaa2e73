import { buildEventRecord, createEvent, createGroup, getTimeHoursAgo } from '../support/events.js';
import { createProviderClient } from '../support/provider-client.js';

async function createTwoOutages(tenant) {
  const group = await createGroup(tenant);
  await createEvent(group);
  await createEvent(group);
  return group;
}

export async function listEvents({ tenant }) {
  return { query: { since: '7d', groupId: [(await createTwoOutages(tenant)).id] } };
}

export async function listOutages({ tenant }) {
  await createTwoOutages(tenant);
  return {};
}

export async function listGroups({ tenant }) {
  await createGroup(tenant);
  await createGroup(tenant);
  return {};
}

export async function upsertProviderEvents({ tenant }) {
  const { token } = await createProviderClient(tenant);
  const record = buildEventRecord({
    summary: 'Fiber cut',
    affectedCount: 412,
    occurredAt: getTimeHoursAgo(1),
  });
  return { token, body: { records: [record] } };
}
