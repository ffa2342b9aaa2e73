import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { orders } from '../src/database/schema/index.js';
import { createOrder, createSubscriber, createTask, createUser } from './support/factories.js';
import { client, readTask, technician, tenant } from './support/technician.js';
import { createClient, database } from './support/test-server.js';

function changeHazards(task, baseValue, value) {
  return client.patch(`/tasks/${task.id}`, {
    fields: { hazards: value },
    baseFields: { hazards: baseValue },
  });
}

describe('POST /tasks/{id}/start', () => {
  async function startTaskOfOrder(orderStatus) {
    const order = await createOrder(await createSubscriber(tenant), { status: orderStatus });
    const task = await createTask(technician, {
      status: 'open',
      orderId: order.id,
      subscriberId: order.subscriberId,
    });
    const { body: startedTask } = await client.post(`/tasks/${task.id}/start`);
    return { startedTask, order: await database.query.orders.findFirst({ where: eq(orders.id, order.id) }) };
  }

  it('moves an open task to in_progress', async () => {
    const task = await createTask(technician, { status: 'open' });

    const response = await client.post(`/tasks/${task.id}/start`);

    expect(response.body).toMatchObject({ status: 'in_progress', startedAt: expect.any(String) });
  });

  it('keeps the start time of a task in progress', async () => {
    const task = await createTask(technician, { startedAt: '2020-01-01T00:00:00Z' });

    expect(await client.post(`/tasks/${task.id}/start`)).toMatchObject({
      status: 200,
      body: { startedAt: task.startedAt },
    });
  });

  it.each(['new', 'scheduled'])('moves a %s order to in_progress', async (orderStatus) => {
    const { startedTask, order } = await startTaskOfOrder(orderStatus);

    expect(order).toMatchObject({
      status: 'in_progress',
      history: [{ status: 'in_progress', at: startedTask.startedAt }],
    });
  });

  it.each(['in_progress', 'completed', 'cancelled'])(
    'leaves an order in status %s unchanged',
    async (orderStatus) => {
      const { order } = await startTaskOfOrder(orderStatus);

      expect(order).toMatchObject({ status: orderStatus, history: [] });
    },
  );
});

describe('PATCH /tasks/{id}', () => {
  it('changes only the submitted fields', async () => {
    const task = await createTask(technician, { type: 'survey', fields: { dropType: 'aerial' } });

    const response = await changeHazards(task, '', 'Dog');

    expect(response.body.fields).toEqual({ dropType: 'aerial', hazards: 'Dog' });
  });

  it('clears a field with an empty string', async () => {
    const task = await createTask(technician, { type: 'survey', fields: { hazards: 'Dog' } });

    expect((await changeHazards(task, 'Dog', '')).body.fields).toEqual({});
  });

  it('reports both values when the stored value differs from the base and the new value', async () => {
    const task = await createTask(technician, { type: 'survey', fields: { hazards: 'Wasps' } });

    const response = await changeHazards(task, '', 'Dog');

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'field_conflict',
        conflicts: [{ field: 'hazards', serverValue: 'Wasps', submittedValue: 'Dog' }],
      },
    });
    expect((await readTask(task)).fields).toEqual({ hazards: 'Wasps' });
  });

  it('reports no conflict when the stored value equals the new value', async () => {
    const task = await createTask(technician, { type: 'survey', fields: { hazards: 'Dog' } });

    expect((await changeHazards(task, '', 'Dog')).status).toBe(200);
  });

  it('keeps both of two concurrent changes to different fields', async () => {
    const task = await createTask(technician, { type: 'survey' });

    await Promise.all([
      changeHazards(task, '', 'Dog'),
      client.patch(`/tasks/${task.id}`, { fields: { dropType: 'buried' }, baseFields: { dropType: '' } }),
    ]);

    expect((await readTask(task)).fields).toEqual({ hazards: 'Dog', dropType: 'buried' });
  });

  it.each([
    ['opticalPowerDbm', '-50.1'],
    ['opticalPowerDbm', '10.1'],
    ['opticalPowerDbm', '-19,4'],
    ['serviceRestored', 'true'],
    ['rootCause', 'weather'],
    ['notInTemplate', 'a'],
  ])('rejects %s = %s, names the field and saves no other field', async (key, value) => {
    const task = await createTask(technician, { type: 'repair' });

    const response = await client.patch(`/tasks/${task.id}`, {
      fields: { resolution: 'Spliced', [key]: value },
      baseFields: {},
    });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'invalid_field_value', errors: [{ field: `fields.${key}` }] },
    });
    expect((await readTask(task)).fields).toEqual({});
  });
});

describe('a write to a task', () => {
  it('is refused for a technician who was never its assignee', async () => {
    const task = await createTask(await createUser(tenant), { type: 'survey' });

    expect(await changeHazards(task, '', 'Dog')).toMatchObject({
      status: 403,
      body: { code: 'task_not_assigned' },
    });
  });

  it('is accepted from a previous assignee', async () => {
    const task = await createTask(await createUser(tenant), {
      type: 'survey',
      previousAssigneeIds: [technician.id],
    });

    expect((await changeHazards(task, '', 'Dog')).status).toBe(200);
  });

  it.each(['office', 'admin'])('is accepted from an %s user, who is recorded as its author', async (role) => {
    const user = await createUser(tenant, { role });
    const task = await createTask(technician, { status: 'open' });

    await (await createClient(user)).post(`/tasks/${task.id}/start`);

    expect(await database.query.tasks.findMany()).toContainEqual(
      expect.objectContaining({ id: task.id, startedBy: user.id }),
    );
  });

  it.each([
    ['task_completed', { status: 'completed' }],
    ['task_cancelled', { cancelledAt: '2027-01-01T00:00:00Z' }],
  ])('is refused with %s', async (code, values) => {
    const task = await createTask(technician, { type: 'survey', ...values });

    expect(await changeHazards(task, '', 'Dog')).toMatchObject({ status: 409, body: { code } });
  });
});
