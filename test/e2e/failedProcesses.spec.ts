import { createDevice, createTask, getRow, listRows, updateRow } from '../support/factories';
import { expect, test } from '../support/playwright';
import {
  completeWithNote,
  exhaustAttempts,
  getToast,
  openQueue,
  scanDevice,
} from '../support/playwright/queueSteps';
import { getButton, goBack, openTask } from '../support/playwright/screenSteps';

const NOTE = 'ONT is on the garage wall.';

test.describe('a completion whose device left the stock', () => {
  const SERIAL = 'HWTC8A41F2C7';

  test.beforeEach(async ({ page, app, tenant, technician }) => {
    await createTask(technician);
    const device = await createDevice(tenant, { serial: SERIAL });
    await app.signIn(technician);
    await openTask(page);
    await scanDevice(page, app, SERIAL);
    await updateRow('devices', device, { state: 'returned' });
    await completeWithNote(page, NOTE);
    await page.getByTestId('failed-process-record').waitFor();
    await goBack(page);
    await openQueue(page);
  });

  test('is edited and resent with another device', async ({ page, app, tenant, technician }) => {
    const replacement = await createDevice(tenant);
    await expect(page.getByText(`${SERIAL} is no longer in stock.`)).toBeVisible();

    await getButton(page, 'Edit').click();
    await getButton(page, `Remove ${SERIAL}`).click();
    await scanDevice(page, app, replacement.serial);
    await getButton(page, 'Complete').click();

    await expect.poll(() => getRow('devices', { id: replacement.id })).toMatchObject({ state: 'installed' });
    expect(await listRows('notes', { authorId: technician.id })).toMatchObject([{ body: NOTE }]);
  });

  test('offers only Copy and Discard after three attempts', async ({ page }) => {
    await exhaustAttempts(page);

    const card = page.getByTestId('failed-process-queue');
    await expect(card.getByRole('button')).toHaveText([/^Assign hardware/, 'Copy', 'Discard']);
    await expect(card).toContainText(NOTE);
  });

  test('copies its input after three attempts', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await exhaustAttempts(page);

    await getButton(page, 'Copy').click();

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(`Assign hardware for Dana Okafor\nDevice: ${SERIAL}\nNote: ${NOTE}`);
  });
});

test("a field conflict shows both values, and Retry saves the technician's", async ({
  page,
  app,
  technician,
}) => {
  const task = await createTask(technician, { type: 'repair' });
  await app.signIn(technician);
  await openTask(page);
  await app.goOffline();
  await page.getByRole('textbox', { name: /^Work done/ }).fill('Respliced the drop');
  await goBack(page);
  await updateRow('tasks', task, { fields: { resolution: 'Rebooted remotely' } });
  await openQueue(page);

  await app.goOnline();
  await expect(page.getByTestId('conflict-submittedValue')).toContainText('Respliced the drop');
  await expect(page.getByTestId('conflict-serverValue')).toContainText('Rebooted remotely');
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
  expect((await getRow('tasks', { id: task.id })).fields).toEqual({ resolution: 'Respliced the drop' });
});

test('discarding a Start lists and discards its completion, whose note returns to the form', async ({
  page,
  app,
  technician,
}) => {
  const task = await createTask(technician, { status: 'open' });
  await app.signIn(technician);
  await openTask(page);
  await app.goOffline();
  await getButton(page, 'Start').click();
  await completeWithNote(page, NOTE);
  await page.getByText('not sent to the office yet').waitFor();
  await app.setFault('conflict', { code: 'write_failed' });
  await app.goOnline();

  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText(/Start task.*These depend on it.*Assign hardware/);
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await app.setFault('none');
  await getButton(page, 'Start').click();

  await expect(page.getByRole('textbox', { name: /^Note/ })).toHaveValue(NOTE);
  expect(await listRows('notes', { taskId: task.id })).toEqual([]);
});

test('work on a task that was cancelled meanwhile is sent to the office as a ticket', async ({
  page,
  app,
  technician,
}) => {
  const task = await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  await app.goOffline();
  await completeWithNote(page, NOTE);
  await page.getByText('not sent to the office yet').waitFor();
  await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
  await goBack(page);
  await app.goOnline();

  await getButton(getToast(page, "“Assign hardware” for Dana Okafor wasn't saved."), 'Open').click();
  await getButton(page, 'Send to office').click();

  await expect.poll(() => listRows('tickets', { taskId: task.id })).toHaveLength(1);
  const ticket = await getRow('tickets', { taskId: task.id });
  expect((await getRow('notes', { ticketId: ticket.id })).body).toContain(NOTE);
});
