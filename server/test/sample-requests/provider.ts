import { randomUUID } from 'node:crypto';
import { createUploader } from '../support/attachments.js';
import { buildNote, createOrder, createSubscriber, createTask } from '../support/factories.js';
import { buildPdf } from '../support/media-files.js';
import { createProviderClient } from '../support/provider-client.js';

const INSTANT = '2027-01-11T16:00:00Z';

async function buildBatch(tenant, record) {
  const { token } = await createProviderClient(tenant);
  return { token, body: { records: [record] } };
}

export function upsertProviderGroups({ tenant }) {
  return buildBatch(tenant, { name: randomUUID(), newName: randomUUID() });
}

export function upsertProviderUsers({ tenant }) {
  return buildBatch(tenant, {
    email: `${randomUUID()}@example.com`,
    name: 'Rosa Diaz',
    role: 'office',
    groups: ['Harbor'],
  });
}

export function upsertProviderSubscribers({ tenant }) {
  return buildBatch(tenant, {
    accountNo: randomUUID(),
    name: 'Mei Chen',
    phone: '202 555 0143',
    balanceCents: 7900,
    lastPaymentAt: INSTANT,
  });
}

export async function upsertProviderDevices({ tenant }) {
  const { accountNo } = await createSubscriber(tenant);
  return buildBatch(tenant, {
    serial: randomUUID(),
    model: 'HG8245H',
    kind: 'ONT',
    state: 'installed',
    accountNo,
  });
}

export async function upsertProviderOrders({ tenant }) {
  const { accountNo } = await createSubscriber(tenant);
  return buildBatch(tenant, {
    number: randomUUID(),
    accountNo,
    type: 'New service',
    history: [{ status: 'new', at: INSTANT }],
  });
}

export async function upsertProviderTasks({ tenant, technician }) {
  const subscriber = await createSubscriber(tenant);
  const order = await createOrder(subscriber);
  return buildBatch(tenant, {
    externalId: randomUUID(),
    type: 'install',
    accountNo: subscriber.accountNo,
    assigneeEmail: technician.email,
    dueAt: INSTANT,
    orderNumber: order.number,
  });
}

export async function updateProviderMessaging({ tenant }) {
  const { token } = await createProviderClient(tenant);
  return { token, body: { messagingEnabled: true } };
}

export async function listProviderChanges({ tenant, technician, client }) {
  const task = await createTask(technician, { status: 'open' });
  await client.post(`/tasks/${task.id}/start`).expect(200);
  await client.post(`/tasks/${task.id}/complete`, { note: buildNote() }).expect(200);
  const { token } = await createProviderClient(tenant);
  return { token };
}

export async function getProviderAttachmentContent(sampleUser) {
  const { id } = await createUploader(sampleUser).uploadFile(buildPdf());
  const { token } = await createProviderClient(sampleUser.tenant);
  return { token, params: { id } };
}
