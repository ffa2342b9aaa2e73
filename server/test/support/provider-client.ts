import { createApiKey } from '../../src/modules/api-keys/api-keys.service.js';
import { anonymousClient, database } from './test-server.js';

/** Returns a client with a new API key of `tenant`. */
export async function createProviderClient(tenant) {
  const { id, key: token } = await createApiKey(database, tenant.id, 'Test');
  const sendRequest = (method, path) => anonymousClient[method](path).auth(token, { type: 'bearer' });
  return {
    keyId: id,
    token,
    get: (path) => sendRequest('get', path),
    patch: (path, body) => sendRequest('patch', path).send(body),
    upsert: (resource, ...records) => sendRequest('post', `/provider/${resource}`).send({ records }),
  };
}
