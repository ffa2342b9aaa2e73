import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { replaceAtPath } from './support/openapi/json-paths.js';
import {
  listBodyMutations,
  listMutatedCursors,
  listReplacements,
  serializeBody,
} from './support/openapi/mutations.js';
import { operations } from './support/openapi/operations.js';
import { buildSampleRequest, createSampleTenant, sendRequest } from './support/openapi/samples.js';
import { readTenantRows } from './support/tenant-rows.js';

const REQUEST_PROPERTY_BY_LOCATION = { path: 'params', query: 'query', header: 'headers' };
const MALFORMED_BODIES = ['{', '{"a":1,}', '\0', 'NaN', '<html></html>', `"${'a'.repeat(11_000_000)}"`];

const parameterOperations = operations.filter(({ parameters }) => parameters.length > 0);
const bodyOperations = operations.filter(({ bodySchema }) => bodySchema);
const cursorOperations = operations.filter(({ parameters }) =>
  parameters.some(({ name }) => name === 'cursor'),
);

/**
 * Sends the sample with each of `mutations` applied. Lists each that gave a server error, was accepted
 * although it is invalid, or was refused but changed a record.
 */
async function listViolations(operation, sampleTenant, mutations) {
  const violations = [];
  let sample;
  let initialRows;
  for (const { path, value, isInvalid, apply } of mutations) {
    sample ??= await buildSampleRequest(operation, sampleTenant);
    initialRows ??= JSON.stringify(await readTenantRows(sampleTenant.tenant));

    const headers = operation.isIdempotentWrite
      ? { ...sample.headers, 'idempotency-key': randomUUID() }
      : sample.headers;
    const { status } = await sendRequest(operation, apply({ ...sample, headers }));

    const isChanged = JSON.stringify(await readTenantRows(sampleTenant.tenant)) !== initialRows;
    if (status >= 500 || (status >= 400 ? isChanged : isInvalid)) {
      violations.push({ path: path.join('.'), value: inspect(value).slice(0, 80), status, isChanged });
    }
    if (isChanged) sample = initialRows = undefined;
  }
  return violations;
}

function buildRequestMutation(path, { value, isInvalid = false }) {
  return { path, value, isInvalid, apply: (request) => replaceAtPath(request, path, value) };
}

function listParameterMutations({ name, in: location, schema }) {
  const replacements = listReplacements(schema).filter(({ value }) =>
    ['string', 'number'].includes(typeof value),
  );
  const repeatedValue = { value: ['a', 'b'] };
  // Node's HTTP client sends only printable ASCII in a header.
  const isSendable = ({ value }) => location !== 'header' || /^[ -~]*$/.test(value);
  return [...replacements, repeatedValue]
    .filter(isSendable)
    .map((replacement) => buildRequestMutation([REQUEST_PROPERTY_BY_LOCATION[location], name], replacement));
}

it.each(parameterOperations)('$operationId handles bad path, query and header values', async (operation) => {
  const mutations = operation.parameters.flatMap(listParameterMutations);

  expect(await listViolations(operation, await createSampleTenant(), mutations)).toEqual([]);
});

it.each(bodyOperations)(
  '$operationId handles a bad value at every position of its body',
  async (operation) => {
    const sampleTenant = await createSampleTenant();
    const { body } = await buildSampleRequest(operation, sampleTenant);
    const mutations = listBodyMutations(operation.bodySchema, body).map((mutation) => ({
      ...mutation,
      apply: (request) => ({ ...request, body: serializeBody(mutation.apply(request.body)) }),
    }));

    expect(await listViolations(operation, sampleTenant, mutations)).toEqual([]);
  },
);

it.each(bodyOperations)('$operationId refuses a malformed or oversized body', async (operation) => {
  const mutations = MALFORMED_BODIES.map((value) =>
    buildRequestMutation(['body'], { value, isInvalid: true }),
  );

  expect(await listViolations(operation, await createSampleTenant(), mutations)).toEqual([]);
});

it.each(cursorOperations)(
  '$operationId handles a bad value at every position of its cursor',
  async (operation) => {
    const sampleTenant = await createSampleTenant();
    const sample = await buildSampleRequest(operation, sampleTenant);
    const { body: page } = await sendRequest(operation, replaceAtPath(sample, ['query', 'limit'], 1));
    const mutations = listMutatedCursors(page.nextCursor ?? page.cursor).map((value) =>
      buildRequestMutation(['query', 'cursor'], { value }),
    );

    expect(await listViolations(operation, sampleTenant, mutations)).toEqual([]);
  },
);
