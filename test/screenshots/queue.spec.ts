import { createDevice, createSubscriber, createTask, updateRow } from '../support/factories';
import { captureScreen, expect, test } from '../support/playwright';
import {
  completeWithNote,
  exhaustAttempts,
  getToast,
  openQueue,
  scanDevice,
  timeOutWrite,
} from '../support/playwright/queueSteps';
import { getButton, goBack, openTask } from '../support/playwright/screenSteps';
import { injectSqliteFault } from '../support/playwright/sqliteFaults';

const NOTE = 'ONT is on the garage wall, left of the breaker panel.';

async function createOpenTasks(tenant, technician, subscriberNames) {
  for (const name of subscriberNames) {
    const subscriber = await createSubscriber(tenant, { name });
    await createTask(technician, { type: 'repair', status: 'open', subscriberId: subscriber.id });
  }
}

async function startTask(page, subscriberName) {
  await openTask(page, subscriberName);
  await getButton(page, 'Start').click();
  await goBack(page);
}

test('empty queue', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await openQueue(page);
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await captureScreen(page, 'queue-empty');
});

for (const [fault, name, locateState] of [
  ['stall', 'queue-loading', (page) => page.getByRole('progressbar', { name: 'Loading' })],
  ['error', 'queue-error', (page) => page.getByText('Your changes are still on this phone.')],
] as const) {
  test(`a read of the queue with the fault "${fault}"`, async ({ page, app, technician }) => {
    await app.signIn(technician);
    await page.getByText('No tasks assigned').waitFor();
    await injectSqliteFault(page, fault, /^select .* from "attachments"/);
    await app.restart();
    await openQueue(page);
    await expect(locateState(page).filter({ visible: true })).toBeVisible();
    await captureScreen(page, name);
  });
}

test('failed and pending processes', async ({ page, app, tenant, technician }) => {
  const subscriberNames = ['Marcus Lindqvist', 'Priya Raman'];
  await createTask(technician);
  await createOpenTasks(tenant, technician, subscriberNames);
  const device = await createDevice(tenant, { serial: 'HWTC8A41F2C7' });
  await app.signIn(technician);
  await openTask(page);
  await scanDevice(page, app, device.serial);
  await updateRow('devices', device, { state: 'returned' });
  await completeWithNote(page, NOTE);
  await expect(page.getByTestId('failed-process-record')).toBeVisible();
  await captureScreen(page, 'queue-failed-on-task');

  await app.goOffline();
  await app.restart();
  for (const name of subscriberNames) await startTask(page, name);
  await page.getByText('2 changes waiting to send').scrollIntoViewIfNeeded();
  await captureScreen(page, 'queue-home-offline');

  await openQueue(page);
  await captureScreen(page, 'queue');

  await app.goOnline();
  await exhaustAttempts(page);
  await captureScreen(page, 'queue-no-attempts-left');
});

test('field conflict', async ({ page, app, technician }) => {
  const task = await createTask(technician, { type: 'repair' });
  await app.signIn(technician);
  await openTask(page);
  await updateRow('tasks', task, { fields: { resolution: 'Rebooted remotely' } });
  await app.goOffline();
  await page.getByRole('textbox', { name: /^Work done/ }).fill('Respliced the drop');
  await goBack(page);
  await openQueue(page);
  await app.goOnline();
  await expect(page.getByTestId('conflict-serverValue')).toBeVisible();
  await captureScreen(page, 'queue-conflict');
});

test('cancelled task with a long name and a long note', async ({ page, app, tenant, technician }) => {
  const subscriber = await createSubscriber(tenant, { name: 'Northfield Consolidated Veterinary Hospital' });
  const task = await createTask(technician, { subscriberId: subscriber.id });
  await app.signIn(technician);
  await openTask(page, subscriber.name);
  await app.goOffline();
  await completeWithNote(page, `${NOTE} `.repeat(8));
  await page.getByText('not sent to the office yet').waitFor();
  await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
  await goBack(page);
  await openQueue(page);
  await app.goOnline();
  await expect(getButton(page, 'Send to office')).toBeVisible();
  await captureScreen(page, 'queue-send-to-office');
});

test('process on hold, and Discard with dependents', async ({ page, app, technician }) => {
  await createTask(technician, { status: 'open' });
  await app.signIn(technician);
  await openTask(page);
  await app.goOffline();
  await getButton(page, 'Start').click();
  await completeWithNote(page, NOTE);
  await page.getByText('not sent to the office yet').waitFor();
  await app.setFault('conflict', { code: 'write_failed' });
  await app.goOnline();
  await page.getByTestId('failed-process-record').waitFor();
  await app.restart();
  await openQueue(page);
  await expect(page.getByText('On hold')).toBeVisible();
  await captureScreen(page, 'queue-on-hold');

  await getButton(page, 'Discard').click();
  await captureScreen(page, 'queue-discard');
});

test('unconfirmed change', async ({ page, app, technician }) => {
  await createTask(technician);
  await page.clock.install();
  await app.signIn(technician);
  await openTask(page);
  await timeOutWrite(page, app, () => completeWithNote(page, NOTE));
  await expect(getToast(page, 'so it was undone')).toBeVisible();
  await captureScreen(page, 'queue-unconfirmed-on-task');

  await app.restart();
  await page.getByTestId('unconfirmed-changes').waitFor();
  await captureScreen(page, 'queue-home-unconfirmed');

  await openTask(page);
  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('Dismiss this change?')).toBeVisible();
  await captureScreen(page, 'queue-dismiss');

  await app.restart();
  await openQueue(page);
  await captureScreen(page, 'queue-only-unconfirmed');
});

test('many unconfirmed changes', async ({ page, app, tenant, technician }) => {
  const subscriberNames = ['Marcus Lindqvist', 'Priya Raman', 'José Álvarez'];
  await createOpenTasks(tenant, technician, subscriberNames);
  await page.clock.install();
  await app.signIn(technician);
  for (const name of subscriberNames) {
    await timeOutWrite(page, app, () => startTask(page, name));
    await getToast(page, name).waitFor();
    await app.restart();
  }
  await expect(page.getByText("We couldn't confirm 3 changes")).toBeVisible();
  await captureScreen(page, 'queue-home-many-unconfirmed');
});

test('process that a newer app stored', async ({ page, app, technician }) => {
  await createTask(technician, { status: 'open' });
  // The first launch stands for a later release, whose payloads have another version.
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace(/payloadVersion: ?1\b/g, 'payloadVersion:2'),
    });
  });
  await app.signIn(technician);
  await openTask(page);
  await app.goOffline();
  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').waitFor();
  await page.unroute('**/*.js');
  await app.restart();
  await openQueue(page);
  await expect(page.getByText('Change from a newer app')).toBeVisible();
  await captureScreen(page, 'queue-newer-app');
});

test('failed refresh', async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await page.getByTestId('next-task').waitFor();
  const problem = {
    title: 'Internal Server Error',
    status: 500,
    code: 'internal_error',
    detail: 'The sync failed.',
  };
  await page.route(/\/sync(\?|$)/, (route) =>
    route.fulfill({ status: 500, contentType: 'application/problem+json', json: problem }),
  );
  await app.restart();
  await expect(page.getByText("We couldn't refresh.")).toBeVisible();
  await captureScreen(page, 'queue-home-refresh-failed');
});
