import { createSubscriber, createTask, createTaskNote, insertRows } from '../support/factories';
import { captureScreen, expect, test } from '../support/playwright';
import { getButton, getTextbox, openTask } from '../support/playwright/screenSteps';
import { injectSqliteFault } from '../support/playwright/sqliteFaults';

test('an empty install for a suspended account', async ({ page, app, tenant, technician }) => {
  const subscriber = await createSubscriber(tenant, { status: 'suspended' });
  await createTask(technician, { type: 'install', subscriberId: subscriber.id });
  await app.signIn(technician);
  await openTask(page);
  await captureScreen(page, 'task-suspended-account');

  await getButton(page, 'Complete').click();
  await captureScreen(page, 'task-install-all-missing');
});

test('a full disk', async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  await injectSqliteFault(page, 'error', /^insert into "form_drafts"/);
  await getTextbox(page, 'Note').fill('Checked the link.');
  await expect(page.getByText(/^Your phone couldn't save what you entered/)).toBeVisible();
  await captureScreen(page, 'task-storage-failed');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'task-leave-unstored-input');
});

test('500 notes', async ({ page, app, technician }) => {
  const task = await createTask(technician);
  const { tenantId, taskId, authorId, body, createdAt } = await createTaskNote(task);
  await insertRows('notes', Array(499).fill({ tenantId, taskId, authorId, body, createdAt }));
  await app.signIn(technician);
  await openTask(page);
  await getButton(page, 'Show all notes').click();
  await page.getByTestId('note').first().waitFor();
  await captureScreen(page, 'task-all-notes');
});
