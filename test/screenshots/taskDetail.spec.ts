import type { Route } from '@playwright/test';
import {
  createOrder,
  createSubscriber,
  createTask,
  createTaskNote,
  createUser,
  updateRow,
} from '../support/factories';
import { captureScreen, expect, test } from '../support/playwright';
import { getButton, getTextbox, openTask } from '../support/playwright/screenSteps';

const INSTRUCTIONS = 'Side gate code is on the work order. Dog in the back yard.';

async function changeTaskOnServer(app, task, values) {
  await app.goOffline();
  await updateRow('tasks', task, values);
  await app.goOnline();
}

test('Assign Hardware from open to completed', async ({ page, app, tenant, technician }) => {
  const subscriber = await createSubscriber(tenant);
  const order = await createOrder(subscriber, { number: 'SO-10482' });
  const nextSubscriber = await createSubscriber(tenant, { name: 'José Álvarez' });
  await createTask(technician, {
    status: 'open',
    subscriberId: subscriber.id,
    orderId: order.id,
    instructions: INSTRUCTIONS,
  });
  await createTask(technician, { type: 'install', status: 'open', subscriberId: nextSubscriber.id });
  await app.signIn(technician);
  await openTask(page);
  await captureScreen(page, 'task-open');

  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').click();
  await captureScreen(page, 'task-device-or-note-required');

  await app.goOffline();
  await getTextbox(page, 'Note').fill('Subscriber is keeping their own router. Checked the link at the ONT.');
  await getButton(page, 'Complete').click();
  await expect(getButton(page, 'Next task')).toBeEnabled();
  await captureScreen(page, 'task-completed-offline');

  await app.goOnline();
  await expect(page.getByText(/saved to the office$/)).toBeVisible();
  await captureScreen(page, 'task-completed');
});

test('install', async ({ page, app, technician }) => {
  await createTask(technician, { type: 'install' });
  await app.signIn(technician);
  await openTask(page);
  await getTextbox(page, 'Light level at the ONT').fill('19.4');
  await captureScreen(page, 'task-install-sign-question');

  await getButton(page, 'Use \u221219.4').click();
  await getTextbox(page, 'Download').fill('938');
  await getTextbox(page, 'Upload').fill('921');
  await page.getByRole('radio', { name: 'Buried' }).click();
  await captureScreen(page, 'task-install');

  await getButton(page, 'Complete').click();
  await captureScreen(page, 'task-install-missing-field');

  await getTextbox(page, 'ONT location').fill('Garage');
  await getButton(page, 'Complete').click();
  await expect(getButton(page, 'Back to tasks')).toBeEnabled();
  await captureScreen(page, 'task-install-completed');
});

test('repair, with its notes and tickets', async ({ page, app, tenant, technician }) => {
  const task = await createTask(technician, {
    type: 'repair',
    fields: { rootCause: 'splice', opticalPowerDbm: '-28.3' },
  });
  const dispatcher = await createUser(tenant, { name: 'Morgan Ellis', role: 'office' });
  await createTaskNote(task, { authorId: dispatcher.id, body: 'Light has been dropping since the storm.' });
  await app.signIn(technician);
  await openTask(page);
  await captureScreen(page, 'task-repair');

  await getButton(page, 'Add note').click();
  await getTextbox(page, 'Your note').fill('Water in the splice closure at the pole.');
  await captureScreen(page, 'task-add-note');

  await getButton(page, 'Save note').click();
  await getButton(page, "Can't finish this task?").click();
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await getTextbox(page, 'Note for the office').fill('Knocked and called twice at 10:05.');
  await captureScreen(page, 'task-cannot-finish');

  await getButton(page, 'Tell the office').click();
  await expect(page.getByText("Can't finish: nobody home")).toBeVisible();
  await getButton(page, "Can't finish this task?").scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-notes-and-tickets');
});

test('long content', async ({ page, app, tenant, technician }) => {
  const name = 'Maximiliana Featherstonehaugh-Wojciechowski';
  const subscriber = await createSubscriber(tenant, {
    name,
    address: '12844 North Old Cottonwood Creek Frontage Road, Building C, Apartment 1204',
  });
  await createTask(technician, {
    type: 'survey',
    subscriberId: subscriber.id,
    instructions: `${INSTRUCTIONS} `.repeat(3),
  });
  await app.signIn(technician);
  await openTask(page, name);
  await captureScreen(page, 'task-survey-long-content');
});

test('changes by the office', async ({ page, app, tenant, technician }) => {
  const task = await createTask(technician, { type: 'ont_swap' });
  const colleague = await createUser(tenant, { name: 'Lee Tran' });
  await app.signIn(technician);
  await openTask(page);
  await getTextbox(page, 'Light level at the ONT').fill('-26.1');
  await getTextbox(page, 'Note').fill('Old unit would not power on after the storm.');
  await captureScreen(page, 'task-ont-swap-form');

  const dueAt = new Date(Date.now() + 86_400_000).toISOString();
  await changeTaskOnServer(app, task, {
    dueAt,
    assigneeId: colleague.id,
    previousAssigneeIds: [technician.id],
  });
  await getButton(page, 'Hand it over').scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-reassigned');

  await changeTaskOnServer(app, task, { cancelledAt: new Date().toISOString() });
  await expect(getButton(page, 'Send to office')).toBeVisible();
  await captureScreen(page, 'task-cancelled');
});

test('a failed completion', async ({ page, app, technician }) => {
  const task = await createTask(technician, { type: 'survey', fields: { serviceability: 'serviceable' } });
  await app.signIn(technician);
  await openTask(page);
  await app.goOffline();
  await getTextbox(page, 'Hazards').fill('Dog in the yard');
  await getButton(page, 'Complete').click();
  await changeTaskOnServer(app, task, { fields: { serviceability: 'serviceable', hazards: 'Wasp nest' } });
  await expect(getButton(page, 'Edit')).toBeVisible();
  await captureScreen(page, 'task-blocked');

  await getButton(page, 'Edit').click();
  await expect(getTextbox(page, 'Hazards')).toBeVisible();
  await captureScreen(page, 'task-editing');
});

test('a task that is not stored on the phone', async ({ page, app, technician }) => {
  const dueAt = '2020-01-15T11:30:00Z';
  const task = await createTask(technician, {
    status: 'completed',
    dueAt,
    startedAt: dueAt,
    completedAt: dueAt,
  });
  const taskUrl = `${app.apiUrl}/tasks/${task.id}`;
  const failRequest = (status, code) =>
    page.route(taskUrl, (route) =>
      route.fulfill({
        status,
        contentType: 'application/problem+json',
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { status, code, title: code, detail: code },
      }),
    );
  await app.signIn(technician);
  await page.getByRole('button', { name: /^Day: / }).click();
  await getButton(page, 'Pick a date').click();
  await app.pickDate('2020-01-15');

  const pendingRoute = new Promise<Route>((resolve) => void page.route(taskUrl, resolve));
  await page.getByText('Dana Okafor').click();
  await captureScreen(page, 'task-loading');

  await (await pendingRoute).abort();
  await expect(page.getByText("This task isn't on your phone")).toBeVisible();
  await captureScreen(page, 'task-offline');

  await failRequest(500, 'internal_error');
  await getButton(page, 'Try again').click();
  await expect(page.getByText("We couldn't load this")).toBeVisible();
  await captureScreen(page, 'task-error');

  await failRequest(404, 'not_found');
  await getButton(page, 'Try again').click();
  await expect(page.getByText("We can't find this task")).toBeVisible();
  await captureScreen(page, 'task-not-found');
});
