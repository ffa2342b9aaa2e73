import { randomUUID } from 'node:crypto';
import { createTenant, createUser } from '../factories.js';
import { anonymousClient, createClient } from '../test-server.js';

/**
 * Each file in sample-requests/ exports one function per `operationId`. It receives `{ tenant, technician,
 * client }`, creates the records that it needs, and returns a valid request: `{ params, query, headers, body }`,
 * each optional, and `token` if the technician's session is not the right credential. It is called many times
 * for one tenant. The sample of a paged list creates at least two items.
 */
export const sampleBuilders = Object.assign(
  {},
  ...Object.values(import.meta.glob('../../sample-requests/*.ts', { eager: true })),
);

export async function createSampleTenant(tenantValues = {}) {
  const tenant = await createTenant(tenantValues);
  return { tenant, technician: await createUser(tenant) };
}

export async function buildSampleRequest(operation, { tenant, technician }) {
  const client = await createClient(technician);
  const sample = await sampleBuilders[operation.operationId]({ tenant, technician, client });
  const keyHeader = operation.isIdempotentWrite ? { 'idempotency-key': randomUUID() } : {};
  return {
    token: client.token,
    params: {},
    query: {},
    ...sample,
    headers: { ...keyHeader, ...sample.headers },
  };
}

function encodeUrlComponent(value) {
  // An unpaired surrogate has no UTF-8 encoding; these are the bytes that a lenient encoder sends.
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

/** Sends `request`. A `body` that is a string or a Buffer is sent as it is. */
export function sendRequest({ method, path, bodySchema }, { token, params, query, headers, body }) {
  const queryString = Object.entries(query)
    .flatMap(([name, values]) => [values ?? []].flat().map((value) => `${name}=${encodeUrlComponent(value)}`))
    .join('&');
  const url = `${path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeUrlComponent(params[name]))}?${queryString}`;

  const request = anonymousClient[method](url);
  if (token) request.auth(token, { type: 'bearer' });
  if (bodySchema) request.type('json');
  return request.set(headers).send(body);
}
