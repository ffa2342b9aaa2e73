import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { insertChange } from '../src/modules/changes/changes.repository.js';
import { createUploader } from './support/attachments.js';
import {
  buildNote,
  createDevice,
  createSubscriber,
  createTask,
  createTenant,
  createUser,
} from './support/factories.js';
import { buildPdf } from './support/media-files.js';
import { createProviderClient } from './support/provider-client.js';
import { createClient, database } from './support/test-server.js';

let tenant, technician, client, provider;

beforeEach(async () => {
  tenant = await createTenant();
  technician = await createUser(tenant);
  client = await createClient(technician);
  provider = await createProviderClient(tenant);
});

async function readFeed(query = {}) {
  const { body } = await provider.get('/provider/changes').query(query).expect(200);
  return body;
}

async function startNewTask() {
  const task = await createTask(technician, { status: 'open' });
  await client.post(`/tasks/${task.id}/start`).expect(200);
  return task;
}

const listRecordIds = (page) => page.items.map((change) => change.recordId);

it('reports a completion with its author, devices and the provider keys', async () => {
  const task = await createTask(technician, { externalId: 'T-1' });
  const { id, serial } = await createDevice(tenant);

  await client.post(`/tasks/${task.id}/complete`, { deviceIds: [id] }).expect(200);

  expect((await readFeed()).items).toMatchObject([
    {
      type: 'task_completed',
      user: { email: technician.email },
      task: { externalId: 'T-1', assignedDevices: [{ serial }] },
    },
  ]);
});

it('dates a change by when the user acted', async () => {
  const task = await createTask(technician, { status: 'open' });

  await client.post(`/tasks/${task.id}/start`).set('Action-Age-Ms', '3600000');

  const [{ occurredAt, receivedAt }] = (await readFeed()).items;
  expect(Math.round((Date.parse(receivedAt) - Date.parse(occurredAt)) / 3_600_000)).toBe(1);
});

it('reports a swap', async () => {
  const task = await createTask(technician, { type: 'ont_swap' });
  const swap = { id: randomUUID(), oldDeviceId: null, newDeviceId: (await createDevice(tenant)).id };

  await client.post(`/tasks/${task.id}/ont-swap`, swap).expect(200);

  expect((await readFeed()).items).toMatchObject([
    { type: 'ont_swapped', recordId: swap.id, task: { swaps: [{ id: swap.id }] } },
  ]);
});

it("reports a ticket's creation, note and change", async () => {
  const task = await createTask(technician);
  const ticketId = randomUUID();
  await client
    .post(`/tasks/${task.id}/escalations`, { ticketId, reason: 'no_access', notes: [buildNote()] })
    .expect(200);

  await client
    .patch(`/tickets/${ticketId}`, { fields: { status: 'closed' }, baseFields: { status: 'open' } })
    .expect(200);

  expect((await readFeed()).items).toMatchObject(
    ['ticket_created', 'note_added', 'ticket_updated'].map((type) => ({ type, ticket: { id: ticketId } })),
  );
});

it("reports a text with the subscriber's account number", async () => {
  const { id, accountNo } = await createSubscriber(tenant);

  await client
    .post(`/subscribers/${id}/texts`, { id: randomUUID(), body: 'On my way', channel: 'device' })
    .expect(201);

  expect((await readFeed()).items).toMatchObject([
    { type: 'text_created', accountNo, text: { body: 'On my way' } },
  ]);
});

it('reports an attachment that the provider can download', async () => {
  await createUploader({ technician, client }).uploadFile(buildPdf());
  const [{ attachment }] = (await readFeed()).items;

  const response = await provider.get(`/provider/attachments/${attachment.id}/content`).responseType('blob');

  expect(response.body).toEqual(buildPdf());
});

it('reports a replayed write once', async () => {
  const task = await createTask(technician);
  const [body, key] = [{ ...buildNote(), parentType: 'task', parentId: task.id }, randomUUID()];

  await client.post('/notes', body, key);
  await client.post('/notes', body, key);

  expect(listRecordIds(await readFeed())).toEqual([body.id]);
});

it('pages through the feed in order', async () => {
  const tasks = [await startNewTask(), await startNewTask(), await startNewTask()];

  const firstPage = await readFeed({ limit: 2 });
  const secondPage = await readFeed({ limit: 2, cursor: firstPage.cursor });

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...listRecordIds(firstPage), ...listRecordIds(secondPage)]).toEqual(tasks.map(({ id }) => id));
});

it('returns the same cursor while nothing has changed', async () => {
  await startNewTask();
  const { cursor } = await readFeed();

  expect(await readFeed({ cursor })).toEqual({ items: [], cursor, hasMore: false });
});

it('reports a change that commits after a later one was read', async () => {
  const slowTask = await createTask(technician);
  const slowChange = {
    type: 'task_started',
    recordId: slowTask.id,
    taskId: slowTask.id,
    occurredAt: slowTask.startedAt,
  };
  const { cursor } = await database.transaction(async (transaction) => {
    await insertChange(transaction, { ...slowChange, tenantId: tenant.id, userId: technician.id });
    await startNewTask();
    return readFeed();
  });

  const page = await readFeed({ cursor });

  expect(listRecordIds(page)).toEqual([slowTask.id]);
});
