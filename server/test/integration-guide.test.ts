import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { listDocCommands, runShellScript } from './support/doc-commands.js';
import { anonymousClient, context, serverUrl } from './support/test-server.js';

const PASSWORD = 'correct horse battery';

function runGuideCommands(script, variables = {}) {
  return runShellScript(script, {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    variables: { DATABASE_URL: context.settings.DATABASE_URL, API_URL: serverUrl, PASSWORD, ...variables },
  });
}

/** Does what the app does for an Assign Hardware task, and returns the installed device. */
async function completeAssignedTask() {
  const { body: session } = await anonymousClient
    .post('/auth/login')
    .send({ email: 'sam@example.com', password: PASSWORD });
  const sendRequest = (method, path) =>
    anonymousClient[method](path)
      .auth(session.token, { type: 'bearer' })
      .set('Idempotency-Key', randomUUID());
  const [task] = (await sendRequest('get', '/sync')).body.tasks;
  const [device] = (await sendRequest('get', '/sync/stock')).body.items;
  await sendRequest('post', `/tasks/${task.id}/start`).expect(200);
  await sendRequest('post', `/tasks/${task.id}/complete`)
    .send({ deviceIds: [device.id] })
    .expect(200);
  return device;
}

it('leads from an empty database to a completed task in the change feed', async () => {
  const [setUpTenant, assignTask, readChanges] = listDocCommands('integration.md', 'From an empty database');
  const API_KEY = (await runGuideCommands(`{ ${setUpTenant} } >/dev/null; printf %s "$API_KEY"`)).trim();
  await runGuideCommands(assignTask, { API_KEY });

  const { serial } = await completeAssignedTask();

  expect(JSON.parse(await runGuideCommands(readChanges, { API_KEY })).items).toMatchObject([
    { type: 'task_started' },
    {
      type: 'task_completed',
      accountNo: '100482',
      task: { externalId: 'T-1001', assignedDevices: [{ serial, state: 'installed' }] },
    },
  ]);
}, 180_000);
