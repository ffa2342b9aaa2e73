import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSession, createTask, createTenantWithTechnician, getRow } from '../support/factories';
import { createFaultScope } from '../support/testServer';

async function setUpScope(fault, options) {
  const { technician } = await createTenantWithTechnician();
  const task = await createTask(technician, { status: 'open' });
  const { token } = await createSession(technician);
  const { apiUrl, setFault } = createFaultScope();
  await setFault(fault, options);
  return {
    setFault,
    checkHealth: (signal) => fetch(`${apiUrl}/health`, { signal }).then((response) => response.status),
    startTask: (signal) =>
      fetch(`${apiUrl}/tasks/${task.id}/start`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${token}`,
          'Idempotency-Key': randomUUID(),
          'Content-Type': 'application/json',
        },
        body: '{}',
        signal,
      }).then((response) => response.json()),
    getTaskStatus: async () => (await getRow('tasks', { id: task.id })).status,
  };
}

async function waitUntilStarted(scope) {
  while ((await scope.getTaskStatus()) === 'open') await sleep(50);
}

it.each(['slow', 'conflict', 'stall-write', 'drop-response', 'stall-response'])(
  'answers /health under the %s fault',
  async (fault) => {
    const scope = await setUpScope(fault);

    expect(await scope.checkHealth()).toBe(200);
  },
);

it.each(['offline', 'stall'])('does not answer /health under the %s fault', async (fault) => {
  const scope = await setUpScope(fault);

  await expect(scope.checkHealth(AbortSignal.timeout(300))).rejects.toThrow();
});

it('leaves other scopes unaffected', async () => {
  await setUpScope('offline');

  const otherScope = await setUpScope('none');

  expect(await otherScope.startTask()).toMatchObject({ status: 'in_progress' });
});

it('answers a write with 409 and commits nothing under the conflict fault', async () => {
  const scope = await setUpScope('conflict', { code: 'task_cancelled' });

  expect(await scope.startTask()).toMatchObject({ status: 409, code: 'task_cancelled' });
  expect(await scope.getTaskStatus()).toBe('open');
});

it('commits a write whose response it drops', async () => {
  const scope = await setUpScope('drop-response');

  await expect(scope.startTask()).rejects.toThrow();
  expect(await scope.getTaskStatus()).toBe('in_progress');
});

it.each(['slow', 'stall-response'])('commits a write that timed out under the %s fault', async (fault) => {
  const scope = await setUpScope(fault, { delayMs: 1_500 });

  await expect(scope.startTask(AbortSignal.timeout(1_000))).rejects.toThrow();
  await waitUntilStarted(scope);

  expect(await scope.getTaskStatus()).toBe('in_progress');
});

it('rejects an unknown fault name and lists the valid ones', async () => {
  await expect(createFaultScope().setFault('sluggish')).rejects.toThrow('expected one of: none, offline');
});
