import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { createServerContext } from '../../src/context.js';
import { createSession } from '../../src/modules/accounts/accounts.service.js';
import { startServer } from '../../src/server.js';
import { readSettings } from '../../src/settings.js';
import { createTemporaryDatabase } from './databases.js';
import { createMediaDirectory } from './media-directory.js';

// Vitest evaluates this module once per test file, so each file has its own server and database.
const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
const mediaDirectory = createMediaDirectory();
export const context = createServerContext(
  readSettings({
    DATABASE_URL: temporaryDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory.path,
    PORT: '0',
    // The bulk inserts of a test share this pool, and take longer than the default on a loaded machine.
    STATEMENT_TIMEOUT_MS: '180000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  }),
);
export const { database } = context;

const server = await startServer(context);
export const serverUrl = `http://127.0.0.1:${server.port}`;
export const anonymousClient = supertest(serverUrl);

afterAll(async () => {
  await server.close();
  await temporaryDatabase.drop();
  mediaDirectory.remove();
});

/** Returns a client with a session of `user`. Each write gets a new `Idempotency-Key` unless `key` is given. */
export async function createClient(user) {
  const { token } = await createSession(database, user.tenantId, user.id);
  const sendRequest = (method, path) => anonymousClient[method](path).auth(token, { type: 'bearer' });
  const sendWrite = (method, path, body, key = randomUUID()) =>
    sendRequest(method, path).set('Idempotency-Key', key).send(body);
  return {
    token,
    get: (path) => sendRequest('get', path),
    post: (path, body, key) => sendWrite('post', path, body, key),
    patch: (path, body, key) => sendWrite('patch', path, body, key),
  };
}
