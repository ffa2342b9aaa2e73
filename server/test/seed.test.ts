import { afterAll, expect, it, vi } from 'vitest';
import { SEED_ACCOUNTS, seedDatabase } from '../dev/seed.js';
import { anonymousClient, createClient, database } from './support/test-server.js';

// The stopped clock keeps the seed and the reads on one day.
vi.useFakeTimers({ toFake: ['Date'] });
afterAll(() => void vi.useRealTimers());
await seedDatabase(database);

async function listTodaysTasks(email) {
  const login = await anonymousClient.post('/auth/login').send({ email, password: SEED_ACCOUNTS.password });
  const client = await createClient(login.body.user);
  return (await client.get('/tasks')).body.items;
}

it('gives the first technician a day with every task type and status', async () => {
  const tasks = await listTodaysTasks('sam@cedarvalley.example');

  expect(tasks.map((task) => [task.type, task.status])).toEqual([
    ['repair', 'open'],
    ['install', 'completed'],
    ['survey', 'completed'],
    ['assign_hardware', 'in_progress'],
    ['ont_swap', 'open'],
    ['install', 'open'],
  ]);
});

it('gives the technician of the empty tenant no task', async () => {
  expect(await listTodaysTasks('taylor@newharbor.example')).toEqual([]);
});

it('records no work in the future', async () => {
  const tasks = await listTodaysTasks('sam@cedarvalley.example');

  const workTimes = tasks.flatMap((task) => [task.startedAt, task.completedAt]).filter(Boolean);
  expect(Math.max(...workTimes.map(Date.parse))).toBeLessThanOrEqual(Date.now());
});
