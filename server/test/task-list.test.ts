import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createInstalledDevice, createTask, createTenant, createUser } from './support/factories.js';
import { createClient } from './support/test-server.js';
import { setCurrentTime } from './support/time.js';

const tenant = await createTenant({ timezone: 'America/Chicago' });

/** Creates a technician with one open task per entry of `dueTimes`. */
async function createSchedule(dueTimes = []) {
  const technician = await createUser(tenant);
  const client = await createClient(technician);
  const tasks = [];
  for (const dueAt of dueTimes) tasks.push(await createTask(technician, { status: 'open', dueAt }));
  const listDueTimes = async (query = {}) =>
    (await client.get('/tasks').query(query)).body.items.map((task) => task.dueAt);
  return { technician, client, tasks, listDueTimes };
}

function addMilliseconds(time, milliseconds) {
  return new Date(Date.parse(time) + milliseconds).toISOString();
}

describe('GET /tasks', () => {
  it('lists a task due 2027-01-12T00:30Z on 11 January in America/Chicago', async () => {
    const { listDueTimes } = await createSchedule(['2027-01-12T00:30:00.000Z']);
    setCurrentTime('2027-01-05T12:00:00Z');

    expect(await listDueTimes({ date: '2027-01-11' })).toHaveLength(1);
    expect(await listDueTimes({ date: '2027-01-12' })).toHaveLength(0);
  });

  it.each([
    ['24-hour', '2027-01-11', '2027-01-11T06:00:00.000Z', '2027-01-12T05:59:59.999Z'],
    ['23-hour', '2027-03-14', '2027-03-14T06:00:00.000Z', '2027-03-15T04:59:59.999Z'],
    ['25-hour', '2027-11-07', '2027-11-07T05:00:00.000Z', '2027-11-08T05:59:59.999Z'],
  ])(
    'lists the %s day %s from local midnight to local midnight',
    async (_dayLength, date, firstTime, lastTime) => {
      const { listDueTimes } = await createSchedule([
        addMilliseconds(firstTime, -1),
        firstTime,
        lastTime,
        addMilliseconds(lastTime, 1),
      ]);
      setCurrentTime('2027-01-05T12:00:00Z');

      expect(await listDueTimes({ date })).toEqual([firstTime, lastTime]);
    },
  );

  it.each([
    ['2027-01-12T05:59:59Z', 0],
    ['2027-01-12T06:00:00Z', 1],
  ])("starts today at the tenant's midnight: at %s it lists %i", async (currentTime, taskCount) => {
    const { listDueTimes } = await createSchedule(['2027-01-12T15:00:00Z']);
    setCurrentTime(currentTime);

    expect(await listDueTimes()).toHaveLength(taskCount);
  });

  it('adds overdue tasks to today if they are unfinished or were completed today', async () => {
    const { technician, listDueTimes } = await createSchedule(['2027-01-01T15:00:00Z']);
    await createTask(technician, {
      status: 'completed',
      dueAt: '2027-01-02T15:00:00Z',
      completedAt: '2027-01-11T06:00:00Z',
    });
    await createTask(technician, {
      status: 'completed',
      dueAt: '2027-01-03T15:00:00Z',
      completedAt: '2027-01-11T05:59:00Z',
    });
    setCurrentTime('2027-01-11T18:00:00Z');

    expect(await listDueTimes()).toEqual(['2027-01-01T15:00:00.000Z', '2027-01-02T15:00:00.000Z']);
  });

  it("leaves out cancelled tasks and other users' tasks", async () => {
    const { technician, listDueTimes } = await createSchedule();
    await createTask(technician, { cancelledAt: new Date().toISOString() });
    await createTask(await createUser(tenant));

    expect(await listDueTimes()).toEqual([]);
  });

  it('pages tasks with equal due times without a gap or a repeat', async () => {
    const { client, tasks } = await createSchedule(Array(4).fill('2020-01-01T15:00:00Z'));

    const { body: firstPage } = await client.get('/tasks?limit=2');
    const { body: lastPage } = await client.get(`/tasks?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
      tasks.map(({ id }) => id).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each([
    ['date', '2027-02-30'],
    ['limit', '101'],
    ['cursor', 'abc'],
  ])('names an invalid %s', async (field, value) => {
    const { client } = await createSchedule();

    expect(await client.get(`/tasks?${field}=${value}`)).toMatchObject({
      status: 422,
      body: { errors: [{ field }] },
    });
  });
});

describe('GET /sync', () => {
  it('holds the tasks from overdue to the end of the seventh day ahead, across a daylight saving change', async () => {
    const dueTimes = ['2026-06-01T15:00:00.000Z', '2027-03-18T04:59:59.999Z'];
    const { client } = await createSchedule([...dueTimes, '2027-03-18T05:00:00.000Z']);
    setCurrentTime('2027-03-10T18:00:00Z');

    const { body: snapshot } = await client.get('/sync');

    expect(snapshot.tasks.map((task) => task.dueAt)).toEqual(dueTimes);
  });

  it("holds the profile, and each task's template, subscriber and devices", async () => {
    const { technician, client } = await createSchedule();
    const task = await createTask(technician);
    const device = await createInstalledDevice(task);

    const { body: snapshot } = await client.get('/sync');

    expect(snapshot).toMatchObject({
      user: { id: technician.id },
      tenant: { id: tenant.id },
      tasks: [
        {
          template: { acceptsDevices: true },
          subscriber: { name: 'Dana Okafor' },
          subscriberDevices: [{ id: device.id }],
        },
      ],
    });
  });

  it('adds a reassigned task that taskIds names, and ignores an unknown id', async () => {
    const { technician, client } = await createSchedule();
    const task = await createTask(await createUser(tenant), { previousAssigneeIds: [technician.id] });

    const { body: snapshot } = await client.get(`/sync?taskIds=${task.id},${randomUUID()}`);

    expect(snapshot.tasks).toMatchObject([{ id: task.id, assigneeId: task.assigneeId }]);
  });

  it('accepts an empty taskIds', async () => {
    const { client } = await createSchedule();

    expect((await client.get('/sync?taskIds=')).status).toBe(200);
  });
});
