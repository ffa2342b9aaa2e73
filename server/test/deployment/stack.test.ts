import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { listDocCommands, runShellScript } from '../support/doc-commands.js';
import { buildNoiseImage } from '../support/media-files.js';
import { findFreePorts } from './ports.js';
import { createDeploymentClient, createTenantByCli } from './stack/deployment-client.js';
import { createCertificate, startNginx } from './stack/nginx.js';
import { startPostgresql } from './stack/postgresql.js';
import { buildRelease, startInstance } from './stack/release.js';

const WRITER_COUNT = 8;
const WRITES_PER_WRITER = 75;
const RETRY_OPTIONS = { timeout: 90_000, interval: 200 };

const directory = await mkdtemp(join(tmpdir(), 'demarc-deployment-'));
const releaseDirectory = join(directory, 'server');
const [postgresqlPort, nginxPort, extraPort, ...instancePorts] = await findFreePorts(5);
const { certificatePath, keyPath } = createCertificate(directory);
const certificate = await readFile(certificatePath);
const publicUrl = `https://127.0.0.1:${nginxPort}`;

let postgresql, nginx, settings, apiKey, client;
let instances = [];

beforeAll(async () => {
  await buildRelease(releaseDirectory);
  postgresql = startPostgresql(postgresqlPort);
  settings = { DATABASE_URL: postgresql.createDatabase('demarc'), MEDIA_DIRECTORY: join(directory, 'media') };
  instances = await Promise.all(
    instancePorts.map((PORT) => startInstance(releaseDirectory, { ...settings, PORT })),
  );
  nginx = await startNginx(directory, nginxPort, instancePorts);
  apiKey = await createTenantByCli(releaseDirectory, settings.DATABASE_URL);
  client = await createDeploymentClient(publicUrl, certificate, apiKey);
});

afterAll(async () => {
  await Promise.all([nginx?.stop(), ...instances.map((instance) => instance.stop('SIGKILL'))]);
  postgresql?.stop();
  await rm(directory, { recursive: true });
});

async function startExtraInstance(extraSettings) {
  const instance = await startInstance(releaseDirectory, { ...settings, PORT: extraPort, ...extraSettings });
  onTestFinished(() => instance.stop('SIGKILL'));
  return instance;
}

/** Adds notes one after another. Like the app, it repeats a write under its key until the server answers. */
async function writeNotes(taskId, acknowledgedIds) {
  for (let index = 0; index < WRITES_PER_WRITER; index++) {
    const [note, key] = [
      { id: randomUUID(), parentType: 'task', parentId: taskId, body: `Note ${index}` },
      randomUUID(),
    ];
    await vi.waitFor(
      () =>
        client
          .sendWrite('/notes', note, key)
          .expect(201)
          .then(() => {}),
      RETRY_OPTIONS,
    );
    acknowledgedIds.push(note.id);
  }
}

function buildPhoto() {
  return buildNoiseImage(2000, 1500).jpeg().toBuffer();
}

/** Hashes every row of every table, in a stable order. */
async function hashAllRows(DATABASE_URL) {
  const script =
    'pg_dump --data-only --schema=public --inserts "$DATABASE_URL" | grep ^INSERT | sort | sha256sum';
  return runShellScript(script, { variables: { DATABASE_URL } });
}

it('keeps search text out of the logs of nginx', async () => {
  await client.sendAsUser('get', '/subscribers?q=Okafor').expect(200);

  await vi.waitFor(
    async () => expect(await nginx.readLogs()).toContain('GET /subscribers 200'),
    RETRY_OPTIONS,
  );
  expect(await nginx.readLogs()).not.toContain('Okafor');
});

it('keeps a polling Socket.IO client on one instance', async () => {
  const socket = io(publicUrl, {
    transports: ['polling'],
    auth: { token: client.token },
    ca: certificate.toString(),
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());

  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  expect(socket.connected).toBe(true);
});

it('holds every acknowledged write exactly once after an instance is killed and PostgreSQL crashes under load', async () => {
  const taskId = await client.createTask();
  const acknowledgedIds = [];
  const waitForWriteCount = (count) =>
    vi.waitUntil(() => acknowledgedIds.length >= count, { ...RETRY_OPTIONS, interval: 5 });
  const writersPromise = Promise.all(
    Array.from({ length: WRITER_COUNT }, () => writeNotes(taskId, acknowledgedIds)),
  );

  await waitForWriteCount(100);
  await instances[0].stop('SIGKILL');
  await waitForWriteCount(250);
  postgresql.crashAndRestart();
  await writersPromise;

  const { body: task } = await client.sendAsUser('get', `/tasks/${taskId}`).expect(200);
  expect(acknowledgedIds).toHaveLength(WRITER_COUNT * WRITES_PER_WRITER);
  expect(task.notes.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
});

it('runs background jobs again after PostgreSQL crashes', async () => {
  postgresql.crashAndRestart();
  await vi.waitFor(
    () =>
      client
        .sendAsUser('get', '/ready')
        .expect(200)
        .then(() => {}),
    RETRY_OPTIONS,
  );

  const attachmentId = await client.uploadPhoto(await client.createTask(), await buildPhoto());

  await expect
    .poll(
      async () => (await client.sendAsUser('get', `/attachments/${attachmentId}/thumbnail`)).status,
      RETRY_OPTIONS,
    )
    .toBe(200);
});

it("restores the rows and the files of a backup by the guide's commands", async () => {
  const photo = await buildPhoto();
  const attachmentId = await client.uploadPhoto(await client.createTask(), photo);
  await vi.waitFor(
    () =>
      client
        .sendAsUser('get', `/attachments/${attachmentId}/thumbnail`)
        .expect(200)
        .then(() => {}),
    RETRY_OPTIONS,
  );
  const restoredSettings = {
    DATABASE_URL: postgresql.createDatabase('restored'),
    MEDIA_DIRECTORY: join(directory, 'restored'),
  };
  await mkdir(restoredSettings.MEDIA_DIRECTORY);
  const [backUpScript, restoreScript] = listDocCommands('deployment.md', 'Backup and restore');

  await runShellScript(backUpScript, { cwd: directory, variables: settings });
  await runShellScript(restoreScript, { cwd: directory, variables: restoredSettings });

  expect(await hashAllRows(restoredSettings.DATABASE_URL)).toBe(await hashAllRows(settings.DATABASE_URL));
  await startExtraInstance(restoredSettings);
  const restoredClient = await createDeploymentClient(`http://127.0.0.1:${extraPort}`, certificate, apiKey);
  const { body: restoredPhoto } = await restoredClient
    .sendAsUser('get', `/attachments/${attachmentId}/content`)
    .expect(200);
  expect(restoredPhoto.equals(photo)).toBe(true);
});

it('serves HTTPS itself when it is given a certificate', async () => {
  await startExtraInstance({ TLS_CERTIFICATE_FILE: certificatePath, TLS_KEY_FILE: keyPath });

  const response = await supertest(`https://127.0.0.1:${extraPort}`).get('/ready').ca(certificate);

  expect(response.status).toBe(200);
});

it('exits with 0 on SIGTERM', async () => {
  const instance = await startExtraInstance({});
  await supertest(`http://127.0.0.1:${extraPort}`).get('/ready').expect(200);

  expect(await instance.stop('SIGTERM')).toBe(0);
});
