import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { listUnsentChanges } from '@/database/queueQueries';
import type { Account } from '@/services/session/Account';
import { splitIntoChunks } from '@/utils/collections';
import { FakeDisk } from '../fakes/FakeDisk';
import {
  createSession,
  createTask,
  createTenantWithTechnician,
  getRow,
  listRows,
} from '../support/factories';
import { openAccount } from './support/openAccount';
import { ServerProcess } from './support/ServerProcess';

const SEED = Number(process.env.QUEUE_SEED ?? 1);
const WRITE_COUNT = 1000;
const TASK_COUNT = 25;
const BATCH_SIZE = 10;
const SENDS_PER_KILL = 180;
/** Never contacted: `fetchWithFaults` replaces it with the address of the running server. */
const API_URL = 'https://demarc.test';

const nodeFetch = globalThis.fetch;
const server = new ServerProcess();
const disk = new FakeDisk();
const percentiles = fc.sample(fc.noBias(fc.nat(99)), { seed: SEED, numRuns: 2 * WRITE_COUNT });
const faultCounts = { lostRequest: 0, lostResponse: 0, kill: 0 };
const sentKeys = new Set<string>();
let sendCount = 0;
let isConnected = true;
let serverRestart: Promise<void> | undefined;

async function restartServer(delayMs: number) {
  await sleep(delayMs);
  await server.kill();
  faultCounts.kill += 1;
  await server.start();
}

function breakConnection(faultName: keyof typeof faultCounts): never {
  faultCounts[faultName] += 1;
  throw new TypeError('Network request failed');
}

async function fetchWithFaults(url: string, options) {
  if (!url.startsWith(API_URL)) return nodeFetch(url, options);
  if (!isConnected || !server.url) throw new TypeError('Network request failed');
  const sendRequest = () => nodeFetch(url.replace(API_URL, server.url), options);
  const key = options.headers.get('idempotency-key');
  if (!key) return sendRequest();

  sentKeys.add(key);
  const percentile = percentiles[sendCount++ % percentiles.length];
  // The delay varies, so that kills fall before, inside and after the transaction.
  if (sendCount % SENDS_PER_KILL === 0) serverRestart = restartServer(percentile / 4);
  if (percentile < 4) breakConnection('lostRequest');
  const response = await sendRequest();
  if (percentile >= 8) return response;
  await response.text();
  breakConnection('lostResponse');
}

/** Each update's base is the previous update's value, so the server refuses one that is out of order. */
function buildWrites(taskIds: string[]) {
  const lastValues = new Map<string, string>();
  const choices = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...taskIds), fc.boolean())), {
    seed: SEED,
    numRuns: WRITE_COUNT,
  });
  return choices.map(([recordId, isNote], index) => {
    const text = `write ${index}`;
    if (isNote) return { kind: 'task_note', recordId, text, payload: { id: randomUUID(), body: text } };
    const baseFields = { resolution: lastValues.get(recordId) ?? '' };
    lastValues.set(recordId, text);
    return { kind: 'task_update', recordId, text, payload: { fields: { resolution: text }, baseFields } };
  });
}

/** Taps Redo on every unconfirmed change until the queue is empty. */
async function sendAll(account: Account) {
  for (;;) {
    await serverRestart;
    await account.processor.drainQueue();
    const changes = await account.database.read(listUnsentChanges);
    if (changes.length === 0) return;
    expect(changes.filter(({ state }) => state === 'failed')).toEqual([]);
    for (const change of changes.filter(({ state }) => state === 'unconfirmed'))
      await account.queue.redoChange(change);
  }
}

async function sendInBatches(account: Account, writes) {
  for (const batch of splitIntoChunks(writes, BATCH_SIZE)) {
    isConnected = false;
    await Promise.all(batch.map((write) => account.queue.enqueueProcess(write)));
    isConnected = true;
    await sendAll(account);
  }
}

let account: Account | undefined;

beforeAll(async () => {
  globalThis.fetch = fetchWithFaults;
  await server.start();
});

afterAll(async () => {
  await account?.stop();
  await serverRestart;
  await server.kill();
  disk.removeFiles();
});

it(`applies ${WRITE_COUNT} writes exactly once and in order, despite lost messages and server kills`, async () => {
  const { technician } = await createTenantWithTechnician();
  const tasks = await Promise.all(
    Array.from({ length: TASK_COUNT }, () => createTask(technician, { type: 'repair' })),
  );
  const writes = buildWrites(tasks.map((task) => task.id));
  account = await openAccount(disk, API_URL, await createSession(technician));
  await account.refreshRecords();

  await sendInBatches(account, writes);

  const outcomes = await listRows('idempotencyKeys', { userId: technician.id });
  expect(sentKeys.size).toBe(WRITE_COUNT);
  expect(outcomes).toMatchObject(Array(WRITE_COUNT).fill({ problem: null }));
  for (const { id } of tasks) {
    const listTexts = (kind) =>
      writes.filter((write) => write.recordId === id && write.kind === kind).map(({ text }) => text);
    const notes = (await listRows('notes', { taskId: id })).sort(
      (left, right) => Number(left.sequenceNumber) - Number(right.sequenceNumber),
    );
    expect(notes.map((note) => note.body)).toEqual(listTexts('task_note'));
    expect((await getRow('tasks', { id })).fields).toEqual({ resolution: listTexts('task_update').at(-1) });
  }
  expect(Math.min(...Object.values(faultCounts))).toBeGreaterThanOrEqual(5);
}, 600_000);
