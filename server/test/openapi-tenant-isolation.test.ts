import { beforeAll, expect, it } from 'vitest';
import { listLeaves, replaceAtPath } from './support/openapi/json-paths.js';
import { authenticatedOperations, operations } from './support/openapi/operations.js';
import { buildSampleRequest, createSampleTenant, sendRequest } from './support/openapi/samples.js';
import { readTenantRows } from './support/tenant-rows.js';

// The factories also use UUIDs as serials, account numbers and emails, so a leak needs no id to be found.
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const caller = await createSampleTenant();
const other = await createSampleTenant();

beforeAll(async () => {
  for (const sampleTenant of [caller, other]) {
    for (const operation of operations)
      await sendRequest(operation, await buildSampleRequest(operation, sampleTenant));
  }
});

const listUuids = (value) => JSON.stringify(value).match(UUID_PATTERN) ?? [];

/** Sends the caller's sample: unchanged, with each value of the other tenant's sample, and with all of them. */
async function sendMixedRequests(operation) {
  const { params, query, body } = await buildSampleRequest(operation, other);
  const mixers = [
    (request) => request,
    ...listLeaves({ params, query, body })
      .filter(({ value }) => typeof value === 'string')
      .map(
        ({ path, value }) =>
          (request) =>
            replaceAtPath(request, path, value),
      ),
    (request) => ({ ...request, params, query, body }),
  ];
  const otherRows = await readTenantRows(other.tenant);

  const exchanges = [];
  for (const mixRequest of mixers) {
    const request = mixRequest(await buildSampleRequest(operation, caller));
    exchanges.push({ request, response: await sendRequest(operation, request) });
  }
  return { otherRows, exchanges };
}

it.each(authenticatedOperations)("$operationId reads none of another tenant's records", async (operation) => {
  const { otherRows, exchanges } = await sendMixedRequests(operation);

  const callerUuids = new Set(listUuids(await readTenantRows(caller.tenant)));
  const otherUuids = new Set(listUuids(otherRows).filter((uuid) => !callerUuids.has(uuid)));
  const leakedUuids = exchanges.flatMap(({ request, response }) =>
    listUuids([response.body, response.headers]).filter(
      (uuid) => otherUuids.has(uuid) && !listUuids(request).includes(uuid),
    ),
  );
  expect(leakedUuids).toEqual([]);
});

it.each(authenticatedOperations)(
  "$operationId neither changes nor references another tenant's records",
  async (operation) => {
    const { otherRows } = await sendMixedRequests(operation);

    const otherIds = new Set(otherRows.map(({ id }) => id));
    expect(await readTenantRows(other.tenant)).toEqual(otherRows);
    expect(listUuids(await readTenantRows(caller.tenant)).filter((uuid) => otherIds.has(uuid))).toEqual([]);
  },
);

it.each(authenticatedOperations.filter(({ path }) => path.includes('{id}')))(
  "$operationId answers 404 for the id of another tenant's record",
  async (operation) => {
    const { params } = await buildSampleRequest(operation, other);
    const request = await buildSampleRequest(operation, caller);

    const response = await sendRequest(operation, { ...request, params });

    expect(response.status).toBe(404);
  },
);
