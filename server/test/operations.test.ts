import { once } from 'node:events';
import { createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createServerContext } from '../src/context.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createApp } from '../src/http/app.js';
import { serializeError } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';
import { createTemporaryDatabase } from './support/databases.js';
import { createTask, createTenant, createUser } from './support/factories.js';
import { anonymousClient, context, createClient, database } from './support/test-server.js';
import { waitUntil } from './support/waiting.js';

const technician = await createUser(await createTenant());
const { token } = await createClient(technician);

function createContext(settings) {
  const newContext = createServerContext({ ...context.settings, ...settings });
  onTestFinished(() => newContext.database.$client.ending || newContext.database.$client.end());
  return newContext;
}

function createLoggedApp(middleware) {
  const lines = [];
  const logger = pino({ serializers: { error: serializeError } }, { write: (line) => lines.push(line) });
  return { app: createApp({ ...context, logger }, middleware), lines };
}

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

it.each([
  ['DATABASE_URL', 'mysql://localhost/demarc'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['TLS_KEY_FILE', '/no/such/file'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => readSettings({ DATABASE_URL: 'postgres://localhost/demarc', [name]: value })).toThrow(name);
});

it('does not start with a MEDIA_DIRECTORY that cannot be created', () => {
  expect(() => createContext({ MEDIA_DIRECTORY: `${import.meta.filename}/media` })).toThrow(
    'MEDIA_DIRECTORY',
  );
});

it('is not ready before the database is migrated', async () => {
  const app = createApp(createContext({ DATABASE_URL: await createEmptyDatabase() }));

  expect((await supertest(app).get('/ready')).status).toBe(503);
});

it('is ready after two instances migrate at the same time', async () => {
  const url = await createEmptyDatabase();

  await Promise.all([migrateDatabase(url), migrateDatabase(url)]);

  expect((await supertest(createApp(createContext({ DATABASE_URL: url }))).get('/ready')).status).toBe(200);
});

it('answers 503 and stores no outcome when a write exceeds the statement timeout', async () => {
  const task = await createTask(technician, { status: 'open' });
  const shortTimeoutApp = createApp(createContext({ STATEMENT_TIMEOUT_MS: 2000 }));
  const key = crypto.randomUUID();
  const startTask = (client) =>
    client.post(`/tasks/${task.id}/start`).auth(token, { type: 'bearer' }).set('Idempotency-Key', key);

  const timedOutResponse = await database.transaction(async (transaction) => {
    await transaction.execute(sql`select from tasks where id = ${task.id} for update`);
    return startTask(supertest(shortTimeoutApp));
  });

  expect([timedOutResponse.status, (await startTask(anonymousClient)).status]).toEqual([503, 200]);
});

it('answers 503 while PostgreSQL refuses connections', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const DATABASE_URL = `postgres://127.0.0.1:${listener.address().port}/demarc`;
  await once(listener.close(), 'close');

  const response = await supertest(createApp(createContext({ DATABASE_URL })))
    .get('/me')
    .auth(token, { type: 'bearer' });

  expect(response.status).toBe(503);
});

it('answers 503 when no pool connection becomes idle in time', async () => {
  const pooledDatabase = connectDatabase(context.settings.DATABASE_URL, context.logger, { max: 1 });
  onTestFinished(() => pooledDatabase.$client.end());
  const app = createApp({ ...context, database: pooledDatabase });

  const response = await pooledDatabase.transaction(() => {
    pooledDatabase.$client.options.connectionTimeoutMillis = 1;
    return supertest(app).get('/me').auth(token, { type: 'bearer' });
  });

  expect(response.status).toBe(503);
});

it('releases a connection whose BEGIN fails', async () => {
  const { database: pooledDatabase } = createContext({});

  await pooledDatabase.transaction(async () => {}, { isolationLevel: 'unknown' }).catch(() => {});

  expect(pooledDatabase.$client).toMatchObject({ totalCount: 1, idleCount: 1 });
});

it('answers an open request before it shuts down', async () => {
  let releaseRequest;
  const server = await startServer(createContext({}), [
    (_request, _response, next) => (releaseRequest = next),
  ]);
  const responsePromise = fetch(`http://127.0.0.1:${server.port}/ready`);
  await waitUntil(() => expect(releaseRequest).toBeDefined());

  const closePromise = server.close();
  releaseRequest();

  expect((await responsePromise).status).toBe(200);
  await closePromise;
});

it('logs the request id and the path, without the token or the query string', async () => {
  const { app, lines } = createLoggedApp();

  const response = await supertest(app).get('/subscribers?q=Okafor').auth(token, { type: 'bearer' });

  await waitUntil(() => expect(lines).not.toEqual([]));
  const [line] = lines;
  expect(JSON.parse(line).req).toEqual({
    id: response.headers['x-request-id'],
    method: 'GET',
    path: '/subscribers',
  });
  expect(line).not.toMatch(new RegExp(`Okafor|${token}`));
});

it('logs a query that fails after the response has started, without its bound values', async () => {
  const { app, lines } = createLoggedApp([
    async (_request, response) => {
      response.flushHeaders();
      await database.execute(sql`select ${'Okafor'} from missing_table`);
    },
  ]);

  await expect(supertest(app).get('/health').buffer()).rejects.toThrow();

  expect(lines.join('')).toContain('missing_table');
  expect(lines.join('')).not.toContain('Okafor');
});

it('serves metrics by route pattern, on the metrics port only', async () => {
  const server = await startServer(createContext({ METRICS_PORT: 0 }));
  await fetch(`http://127.0.0.1:${server.port}/tasks/${crypto.randomUUID()}`);

  const publicResponse = await fetch(`http://127.0.0.1:${server.port}/metrics`);
  const metrics = await (await fetch(`http://127.0.0.1:${server.metricsPort}/metrics`)).text();

  await server.close();
  expect(publicResponse.status).toBe(404);
  expect(metrics).toContain(
    'demarc_http_request_duration_seconds_count{method="GET",route="/tasks/:id",status="401"} 1',
  );
});

it.each(['/docs/', '/docs/swagger-initializer.js'])(
  'serves %s with no reference to another host',
  async (path) => {
    const response = await anonymousClient.get(path).buffer().expect(200);

    expect(response.text).not.toMatch(/https?:\/\//);
  },
);

it('serves the OpenAPI file beside the API reference', async () => {
  const response = await anonymousClient.get('/docs/openapi.json');

  expect(response.body.paths).toHaveProperty('/provider/changes');
});
