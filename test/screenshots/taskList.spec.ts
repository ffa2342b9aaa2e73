import { insertRows, updateRow } from '../support/factories';
import { createNamedTask, getTenantDate, getTenantInstant } from '../support/factories/taskDay';
import { captureScreen, test } from '../support/playwright';

const DAY_PLAN = [
  ['Dana Okafor', '418 Alder Street, Unit 2', 'assign_hardware', 'in_progress', 0, '10:00'],
  ['Marcus Lindqvist', '77 Quarry Road', 'repair', 'open', -3, '15:30'],
  ['Priya Raman', '1290 Harbor View Drive', 'ont_swap', 'open', 0, '13:00'],
  ['José Álvarez', '9 Mill Pond Lane', 'install', 'open', 0, '15:30'],
  ['Helen Cho', '52 Birch Court', 'survey', 'completed', 0, '08:00'],
  ['Tom Abernathy', '301 Ridge Road', 'repair', 'completed', 0, '09:00'],
];

function createDay(technician) {
  return Promise.all(
    DAY_PLAN.map(([name, address, type, status, dayOffset, time]) =>
      createNamedTask(technician, name, { address, type, status, dueAt: getTenantInstant(dayOffset, time) }),
    ),
  );
}

async function showDate(page, app, dayOffset) {
  await page.getByRole('button', { name: /^Day:/ }).click();
  await page.getByRole('button', { name: 'Pick a date' }).click();
  await app.pickDate(getTenantDate(dayOffset));
}

test.beforeEach(({ page }) => page.clock.install({ time: getTenantInstant(0, '09:41') }));

test('task list', async ({ page, app, technician }) => {
  await createDay(technician);
  await app.signIn(technician);
  await page.getByTestId('next-task').waitFor();
  await captureScreen(page, 'task-list');

  await page.getByRole('radio', { name: 'Completed 2' }).click();
  await captureScreen(page, 'task-list-completed');

  await page.getByRole('button', { name: 'Day: Today' }).click();
  await captureScreen(page, 'task-list-date-filter');

  await page.getByRole('radio', { name: /^Tomorrow/ }).click();
  await captureScreen(page, 'task-list-empty-day');
});

test('task list offline', async ({ page, app, technician }) => {
  await createDay(technician);
  await app.signIn(technician);
  await page.getByRole('button', { name: /Marcus Lindqvist/ }).click();
  await app.goOffline();
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'task-list-offline');

  await showDate(page, app, -3);
  await captureScreen(page, 'task-list-offline-partial-day');

  await showDate(page, app, 20);
  await captureScreen(page, 'task-list-offline-day');
});

test('first sync', async ({ page, app, technician }) => {
  let releaseSync;
  const syncRelease = new Promise((resolve) => (releaseSync = resolve));
  await page.route('**/sync*', async (route) => {
    await syncRelease;
    const json = { title: 'Internal error', status: 500, code: 'internal_error', detail: 'Injected fault.' };
    await route.fulfill({ status: 500, json, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await app.signIn(technician);
  await captureScreen(page, 'task-list-loading');

  releaseSync();
  await page.getByText("We couldn't load your tasks").waitFor();
  await captureScreen(page, 'task-list-error');

  await app.goOffline();
  await page.getByText('Connect to get your tasks').waitFor();
  await captureScreen(page, 'task-list-first-sync-offline');
});

test('empty task list', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await page.getByText('No tasks assigned').waitFor();
  await captureScreen(page, 'task-list-empty');
});

test('finished day', async ({ page, app, technician }) => {
  await createNamedTask(technician, 'Helen Cho', {
    status: 'completed',
    dueAt: getTenantInstant(0, '08:00'),
  });
  await app.signIn(technician);
  await page.getByRole('button', { name: /Helen Cho/ }).waitFor();
  await captureScreen(page, 'task-list-finished');

  await page.getByRole('radio', { name: 'Open 0' }).click();
  await captureScreen(page, 'task-list-empty-status');
});

test('task list with long content', async ({ page, app, technician }) => {
  await createNamedTask(technician, 'Saint Bartholomew Regional Veterinary and Equine Hospital', {
    address: '14820 North Old Cedar Valley Turnpike, Building C, rear loading dock, Cedar Valley',
    dueAt: getTenantInstant(-40, '15:30'),
  });
  await app.signIn(technician);
  await page.getByTestId('next-task').waitFor();
  await captureScreen(page, 'task-list-long-content');
});

test('500 tasks', async ({ page, app, technician }) => {
  const [{ tenantId, assigneeId, subscriberId, templateId, type, dueAt }] = await createDay(technician);
  await insertRows('tasks', Array(494).fill({ tenantId, assigneeId, subscriberId, templateId, type, dueAt }));
  await app.signIn(technician);
  await page.getByText('All 500').waitFor();
  await captureScreen(page, 'task-list-500-tasks');
});

test('escalated task', async ({ page, app, technician }) => {
  await createDay(technician);
  await app.signIn(technician);
  await page.getByRole('button', { name: 'Continue' }).click();
  await app.goOffline();
  await page.getByRole('button', { name: "Can't finish this task?" }).click();
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await page.getByRole('button', { name: 'Tell the office' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Ticket raised', { exact: true }).waitFor();
  await captureScreen(page, 'task-list-escalated');
});

test('draft on a cancelled task', async ({ page, app, technician }) => {
  const [task] = await createDay(technician);
  await app.signIn(technician);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Left the ONT with the neighbour.');
  await page.getByRole('button', { name: 'Back' }).click();
  // The sign-out dialog counts a draft only once it is committed, which must precede the reload.
  await page.getByRole('tab', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('1 unfinished form').waitFor();
  await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
  await page.reload();
  await page.getByText('was cancelled').waitFor();
  await captureScreen(page, 'task-list-cancelled-draft');
});
