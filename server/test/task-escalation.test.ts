import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildNote, createTask } from './support/factories.js';
import { client, readTask, technician } from './support/technician.js';

function escalateTask(task, body = {}) {
  return client.post(`/tasks/${task.id}/escalations`, {
    ticketId: randomUUID(),
    reason: 'no_access',
    notes: [],
    ...body,
  });
}

it('raises a linked ticket and keeps the status of the task', async () => {
  const task = await createTask(technician);

  const response = await escalateTask(task);

  expect(response.body).toMatchObject({
    status: 'in_progress',
    tickets: [
      {
        taskId: task.id,
        subscriberId: task.subscriberId,
        createdBy: technician.id,
        status: 'open',
        priority: 'normal',
      },
    ],
  });
});

it('adds the notes to the ticket in order', async () => {
  const ticketId = randomUUID();
  const notes = [buildNote('The gate is locked.'), buildNote('Called twice.')];

  await escalateTask(await createTask(technician), { ticketId, notes });

  expect((await client.get(`/notes?parentType=ticket&parentId=${ticketId}`)).body.items).toMatchObject(notes);
});

it('gives high priority to an unsafe site', async () => {
  const response = await escalateTask(await createTask(technician), { reason: 'unsafe' });

  expect(response.body.tickets).toMatchObject([{ priority: 'high' }]);
});

it('rejects an escalation of a completed task', async () => {
  const task = await createTask(technician, { status: 'completed' });

  expect(await escalateTask(task)).toMatchObject({ status: 409, body: { code: 'task_completed' } });
});

it.each([{ status: 'completed' }, { cancelledAt: '2027-01-01T00:00:00Z' }])(
  'accepts unsent work for a task with %j',
  async (values) => {
    const task = await createTask(technician, values);

    expect((await escalateTask(task, { reason: 'unsent_work' })).body.tickets).toHaveLength(1);
  },
);

it('creates no ticket when a note cannot be saved', async () => {
  const task = await createTask(technician);
  const note = buildNote();

  const response = await escalateTask(task, { notes: [note, note] });

  expect(response.body.code).toBe('duplicate_record');
  expect((await readTask(task)).tickets).toEqual([]);
});
