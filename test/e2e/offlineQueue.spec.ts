import { createTask, getRow, listRows } from '../support/factories';
import { expect, test } from '../support/playwright';
import {
  completeWithNote,
  getMoreTab,
  getToast,
  openQueue,
  timeOutWrite,
} from '../support/playwright/queueSteps';
import { getButton, goBack, openTask } from '../support/playwright/screenSteps';

const NOTE = 'ONT is on the garage wall.';

test('acceptance check 5, on a task: a change made in airplane mode is counted by the badge and sent on reconnect', async ({
  page,
  app,
  technician,
}) => {
  const task = await createTask(technician, { status: 'open' });
  await app.signIn(technician);
  await openTask(page);

  await app.goOffline();
  await getButton(page, 'Start').click();
  await goBack(page);
  await expect(getMoreTab(page)).toHaveAccessibleName('More, 1 waiting to send');
  expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'open' });
  await app.goOnline();

  await expect(getMoreTab(page)).toHaveAccessibleName('More');
  expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'in_progress' });
});

test('acceptance check 6: a send that times out leaves the queue, is reverted and shows a toast', async ({
  page,
  app,
  technician,
}) => {
  await createTask(technician, { status: 'open' });
  await page.clock.install();
  await app.signIn(technician);
  await openTask(page);

  await timeOutWrite(page, app, async () => {
    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Complete')).toBeVisible();
  });

  await expect(getButton(getToast(page, 'so it was undone'), 'Redo')).toBeVisible();
  await expect(page.getByText('Open', { exact: true }).filter({ visible: true })).toBeVisible();
  await goBack(page);
  await expect(getMoreTab(page)).toHaveAccessibleName('More');
  await openQueue(page);
  await expect(page.getByText('Nothing in the queue')).toBeVisible();
  await expect(page.getByText('Everything is sent')).toHaveCount(0);
});

test('Redo after a lost response applies the change once', async ({ page, app, technician }) => {
  const task = await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  // Otherwise the outcome lookup could settle the change before Redo does.
  await page.route('**/idempotency-keys/*', (route) => route.abort());
  await app.setFault('drop-response');
  await completeWithNote(page, NOTE);
  await page.getByTestId('unconfirmed-change').waitFor();
  await app.setFault('none');

  const replay = page.waitForResponse((response) => 'idempotency-key' in response.request().headers());
  await getButton(getToast(page, 'so it was undone'), 'Redo').click();

  expect((await replay).status()).toBe(200);
  await expect(page.getByTestId('unconfirmed-change')).toBeHidden();
  expect(await listRows('notes', { taskId: task.id })).toMatchObject([{ body: NOTE }]);
});

test('a change whose response was lost is reported as saved, and its Redo toast is withdrawn', async ({
  page,
  app,
  technician,
}) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  await app.setFault('drop-response');
  await completeWithNote(page, NOTE);
  await getToast(page, 'so it was undone').waitFor();

  await app.goOffline();
  await app.goOnline();

  await expect(getToast(page, 'Your change for Dana Okafor was saved after all.')).toBeVisible();
  await expect(getToast(page, 'so it was undone')).toBeHidden({ timeout: 2_000 });
  await expect(page.getByTestId('unconfirmed-change')).toBeHidden();
});

test.describe('after a completion timed out', () => {
  test.beforeEach(async ({ page, app, technician }) => {
    await createTask(technician);
    await page.clock.install();
    await app.signIn(technician);
    await openTask(page);
    await timeOutWrite(page, app, () => completeWithNote(page, NOTE));
    await page.getByTestId('unconfirmed-change').waitFor();
    await app.setFault('none');
  });

  test('Home and the task show the change and its input after an offline restart', async ({ page, app }) => {
    await app.goOffline();

    await app.restart();

    await page.getByTestId('unconfirmed-changes').getByText('Dana Okafor').click();
    await expect(page.getByTestId('unconfirmed-change')).toContainText(NOTE);
  });

  test('Dismiss returns the input to the form and saves nothing', async ({ page, app, technician }) => {
    await app.restart();
    await openTask(page);

    await getButton(page, 'Dismiss').click();
    await getButton(page.getByRole('dialog'), 'Dismiss').click();

    await expect(page.getByRole('textbox', { name: /^Note/ })).toHaveValue(NOTE);
    expect(await getRow('tasks', { assigneeId: technician.id })).toMatchObject({ status: 'in_progress' });
  });

  test('Dismiss asks for a connection when offline', async ({ page, app }) => {
    await app.goOffline();
    await goBack(page);
    await page.getByText(/^Offline · /).waitFor();
    await openTask(page);

    await getButton(page, 'Dismiss').click();

    await expect(getToast(page, 'Dismiss needs a connection')).toBeVisible();
    await expect(page.getByTestId('unconfirmed-change')).toBeVisible();
  });
});
