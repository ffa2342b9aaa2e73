import { createTask, insertRows, updateRow } from '../support/factories';
import { buildEvent, createEvent, createGroup } from '../support/factories/events';
import { expect, test } from '../support/playwright';
import { postRecord } from '../support/providerApi';

const OUTAGE = { externalId: 'NMS-1', group: 'Harbor', kind: 'outage', severity: 'critical' };

const openEvents = (page) => page.getByRole('tab', { name: 'Events' }).click();
const getRows = (page) => page.getByRole('button', { name: /affected$/ });

async function openLiveFeed(page, app, user) {
  await app.signIn(user);
  await openEvents(page);
  await page.getByText('Live · last 7 days').waitFor();
}

test('acceptance check 9: the group filter shows only its events, also after a restart', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  await createEvent(await createGroup(tenant, 'Group A'));
  await createEvent(await createGroup(tenant, 'Group B'));
  await app.signIn(technician);
  await openEvents(page);
  await expect(getRows(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Filter by group' }).click();
  await page.getByRole('checkbox', { name: /Group A/ }).click();
  await page.getByRole('button', { name: 'Show 1 event' }).click();

  await expect(getRows(page)).toHaveText([/Group A/]);
  await app.restart();
  await openEvents(page);
  await expect(page.getByText('Live · last 7 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Group A from the filter' })).toBeVisible();
  await expect(getRows(page)).toHaveText([/Group A/]);
});

test('the feed shows an event as the provider posts it', async ({ page, app, tenant, technician }) => {
  await openLiveFeed(page, app, technician);

  await postRecord(tenant, 'events', OUTAGE);

  await expect(getRows(page)).toHaveText([/Critical/]);
});

test('the feed fetches the changes that it missed while offline', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  await postRecord(tenant, 'events', OUTAGE);
  await openLiveFeed(page, app, technician);
  await app.goOffline();
  await page.getByText('Last 7 days', { exact: true }).waitFor();
  await postRecord(tenant, 'events', { ...OUTAGE, cleared: true });

  await app.goOnline();

  await expect(getRows(page)).toHaveText([/Critical · Cleared/]);
});

test('a scrolled feed loads older events and stays still when a new one arrives', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  const group = await createGroup(tenant, 'Harbor');
  const events = Array.from({ length: 55 }, (_, index) =>
    buildEvent(group, {
      kind: `fault_${index}`,
      occurredAt: new Date(Date.now() - (index + 1) * 1000).toISOString(),
    }),
  );
  await insertRows('networkEvents', events);
  await openLiveFeed(page, app, technician);
  const oldestRow = page.getByText('Fault 54', { exact: true });
  await expect(async () => {
    await page.getByTestId('event-list').hover();
    await page.mouse.wheel(0, 10_000);
    await expect(oldestRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldestRow.hover();
  const position = await oldestRow.boundingBox();

  await postRecord(tenant, 'events', OUTAGE);

  const newEventsButton = page.getByRole('button', { name: '1 new event' });
  await newEventsButton.waitFor();
  expect(await oldestRow.boundingBox()).toEqual(position);
  await newEventsButton.click();
  await expect(page.getByText('Outage', { exact: true })).toBeInViewport();
});

test('the toast of a newly assigned task opens it', async ({ page, app, technician }) => {
  await openLiveFeed(page, app, technician);

  await createTask(technician, { type: 'repair', status: 'open' });
  await page.getByText('New task: Repair for Dana Okafor').waitFor();
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Repair' })).toBeVisible();
});

test('a cancelled task is announced and leaves the list', async ({ page, app, technician }) => {
  const task = await createTask(technician, { type: 'repair', status: 'open' });
  await openLiveFeed(page, app, technician);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByTestId('next-task').waitFor();

  await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });

  await expect(page.getByText('Repair for Dana Okafor was cancelled')).toBeVisible();
  await expect(page.getByText('No tasks assigned')).toBeVisible();
});

test('deactivating the user signs the open app out', async ({ page, app, tenant, technician }) => {
  await openLiveFeed(page, app, technician);

  await postRecord(tenant, 'users', { email: technician.email, isActive: false });

  await expect(page.getByLabel('Work email')).toBeVisible();
});
