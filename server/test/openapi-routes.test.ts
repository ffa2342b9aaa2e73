import { expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';
import { authenticatedOperations, operations } from './support/openapi/operations.js';
import {
  buildSampleRequest,
  createSampleTenant,
  sampleBuilders,
  sendRequest,
} from './support/openapi/samples.js';

const PUBLIC_OPERATION_IDS = [
  'getHealth',
  'getReadiness',
  'logIn',
  'startSingleSignOn',
  'finishSingleSignOn',
  'exchangeSignOnCode',
  // Authenticated by the per-text token in its URL.
  'reportTextDelivery',
];

const sampleTenant = await createSampleTenant();
const listOperationIds = (selectedOperations) =>
  selectedOperations.map(({ operationId }) => operationId).sort();

it('has an openapi.json that describes the current routes', () => {
  expect(openApiDocument).toEqual(JSON.parse(JSON.stringify(buildOpenApiDocument(routes))));
});

it('has no DELETE operation', () => {
  expect(listOperationIds(operations.filter(({ method }) => method === 'delete'))).toEqual([]);
});

it('declares authentication for every operation except the public ones', () => {
  const publicOperations = operations.filter(({ securitySchemes }) => securitySchemes.length === 0);

  expect(listOperationIds(publicOperations)).toEqual(PUBLIC_OPERATION_IDS.toSorted());
});

it('has a sample request for every operation', () => {
  expect(Object.keys(sampleBuilders).sort()).toEqual(listOperationIds(operations));
});

it.each(operations)('$operationId accepts its sample request', async (operation) => {
  const request = await buildSampleRequest(operation, sampleTenant);

  const response = await sendRequest(operation, request);

  expect(Object.keys(operation.responses), response.text).toContain(String(response.status));
});

it.each(operations)('$operationId has no DELETE route at its path', async (operation) => {
  const request = await buildSampleRequest(operation, sampleTenant);

  const response = await sendRequest({ ...operation, method: 'delete' }, request);

  expect(response.status).toBe(404);
});

it.each(authenticatedOperations)('$operationId refuses a missing or unknown token', async (operation) => {
  const request = await buildSampleRequest(operation, sampleTenant);

  const responses = await Promise.all(
    [undefined, 'unknown'].map((token) => sendRequest(operation, { ...request, token })),
  );

  expect(responses.map(({ status }) => status)).toEqual([401, 401]);
});
