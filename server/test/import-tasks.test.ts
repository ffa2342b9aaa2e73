import { beforeEach, expect, it } from 'vitest';
import { tasks, taskTemplates } from '../src/database/schema/index.js';
import {
  createOrder,
  createSubscriber,
  createTask,
  createTenant,
  createUser,
  insertRow,
} from './support/factories.js';
import { getImportErrors, importCsv, listTenantRows } from './support/imports.js';

let tenant, technician, subscriber;
beforeEach(async () => {
  tenant = await createTenant();
  technician = await createUser(tenant);
  subscriber = await createSubscriber(tenant, { accountNo: '1' });
});

function buildTaskFile(cells = {}) {
  const row = {
    externalId: 'WO-1',
    type: 'ONT Swap',
    accountNo: '1',
    assigneeEmail: technician.email.toUpperCase(),
    dueAt: '2027-01-11 18:30',
    ...cells,
  };
  return `${Object.keys(row).join()}\n${Object.values(row).join()}`;
}

it('creates an open task with its references resolved', async () => {
  const order = await createOrder(subscriber, { number: 'SO-1' });

  await importCsv(tenant, 'tasks', buildTaskFile({ orderNumber: 'so-1' }));

  expect(await listTenantRows(tenant, tasks)).toMatchObject([
    {
      type: 'ont_swap',
      status: 'open',
      subscriberId: subscriber.id,
      assigneeId: technician.id,
      orderId: order.id,
      dueAt: '2027-01-12T00:30:00.000Z',
    },
  ]);
});

it('gives a new task the highest template version of its type', async () => {
  const template = await insertRow(taskTemplates, {
    tenantId: tenant.id,
    type: 'ont_swap',
    version: 2,
    fields: [],
  });

  await importCsv(tenant, 'tasks', buildTaskFile());

  expect(await listTenantRows(tenant, tasks)).toMatchObject([{ templateId: template.id }]);
});

it('finds nothing to change in a file that it has imported', async () => {
  await importCsv(tenant, 'tasks', buildTaskFile());

  const report = await importCsv(tenant, 'tasks', buildTaskFile());

  expect(report.counts.unchanged).toBe(1);
});

it('reassigns a task in progress, keeping its work and its previous assignee', async () => {
  const task = await createTask(technician, {
    externalId: 'WO-1',
    type: 'survey',
    fields: { hazards: 'Dog' },
  });
  const colleague = await createUser(tenant);

  await importCsv(tenant, 'tasks', `externalId,assigneeEmail,status\nWO-1,${colleague.email},open`);

  expect(await listTenantRows(tenant, tasks)).toEqual([
    { ...task, assigneeId: colleague.id, previousAssigneeIds: [technician.id] },
  ]);
});

it('cancels a task', async () => {
  await createTask(technician, { externalId: 'WO-1' });

  await importCsv(tenant, 'tasks', 'externalId,status\nWO-1,Canceled');

  expect(await listTenantRows(tenant, tasks)).toMatchObject([{ cancelledAt: expect.any(String) }]);
});

it.each([
  ['reopening a completed task', { status: 'completed' }, 'status\nWO-1,open'],
  ['cancelling a completed task', { status: 'completed' }, 'status\nWO-1,cancelled'],
  ['rescheduling a completed task', { status: 'completed' }, 'dueAt\nWO-1,2030-01-01'],
  ['reopening a cancelled task', { cancelledAt: '2027-01-01T00:00:00.000Z' }, 'status\nWO-1,open'],
  ['completing a task', {}, 'status\nWO-1,completed'],
  ['changing the type', {}, 'type\nWO-1,repair'],
  ['changing the subscriber', {}, 'accountNo\nWO-1,1'],
])('skips and reports %s', async (_, values, content) => {
  const task = await createTask(technician, { externalId: 'WO-1', ...values });

  const report = await importCsv(tenant, 'tasks', `externalId,${content}`);

  expect(report.skippedRows).toMatchObject([{ row: 2, message: expect.stringContaining('WO-1') }]);
  expect(await listTenantRows(tenant, tasks)).toEqual([task]);
});

it('refuses an assignee of another tenant', async () => {
  const otherUser = await createUser(await createTenant());

  const errors = await getImportErrors(tenant, 'tasks', buildTaskFile({ assigneeEmail: otherUser.email }));

  expect(errors).toMatchObject([{ column: 'assigneeEmail', message: expect.stringContaining('No user') }]);
});

it('refuses a deactivated assignee', async () => {
  const formerUser = await createUser(tenant, { isActive: false });

  const errors = await getImportErrors(tenant, 'tasks', buildTaskFile({ assigneeEmail: formerUser.email }));

  expect(errors).toMatchObject([
    { column: 'assigneeEmail', message: expect.stringContaining('deactivated') },
  ]);
});

it("refuses another subscriber's order", async () => {
  await createOrder(await createSubscriber(tenant), { number: 'SO-1' });

  const errors = await getImportErrors(tenant, 'tasks', buildTaskFile({ orderNumber: 'SO-1' }));

  expect(errors).toMatchObject([
    { column: 'orderNumber', message: expect.stringContaining('another subscriber') },
  ]);
});
