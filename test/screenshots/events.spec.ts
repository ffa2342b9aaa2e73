import { createSubscriber, createTask, insertRows } from '../support/factories';
import { buildEvent, createEvent, createGroup } from '../support/factories/events';
import { getTenantInstant } from '../support/factories/taskDay';
import { captureScreen, test } from '../support/playwright';
import { holdRequests } from '../support/playwright/requestSteps';
import { postRecord } from '../support/providerApi';

const LONG_GROUP_NAME = 'Old Mill Industrial Park and the eastern lake shore';
const SUMMARY = 'Feeder fiber cut at Quarry Road. The splice crew is on its way.';

const EVENTS = [
  ['North ring', 'outage', 'critical', 412, 0, '09:32'],
  ['Harbor', 'alarm', 'major', 38, 0, '08:05'],
  ['Harbor', 'device_offline', 'minor', 1, 0, '07:48'],
  ['North ring', 'outage', 'major', 96, -1, '16:10', '17:52'],
  ['Harbor', 'alarm', 'info', 0, -1, '11:26', '11:58'],
  [LONG_GROUP_NAME, 'planned_maintenance_of_the_backbone', 'info', 12_600, -4, '02:00', '02:25'],
];

async function createFeed(tenant) {
  const groups = {};
  for (const name of ['North ring', 'Harbor', 'Downtown', LONG_GROUP_NAME])
    groups[name] = await createGroup(tenant, name);
  const rows = EVENTS.map(([group, kind, severity, affectedCount, dayOffset, time, clearedTime]) =>
    buildEvent(groups[group], {
      kind,
      severity,
      affectedCount,
      summary: severity === 'critical' ? SUMMARY : null,
      occurredAt: getTenantInstant(dayOffset, time),
      clearedAt: clearedTime ? getTenantInstant(dayOffset, clearedTime) : null,
    }),
  );
  await insertRows('networkEvents', rows);
}

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test.beforeEach(({ page }) => page.clock.install({ time: getTenantInstant(0, '09:41') }));

test('event feed', async ({ page, app, tenant, technician }) => {
  await createFeed(tenant);
  await app.signIn(technician);
  await openTab(page, 'Events');
  await page.getByText('Live · last 7 days').waitFor();
  await captureScreen(page, 'events');

  await pressButton(page, /^Outage, Critical/);
  await captureScreen(page, 'events-details');

  await pressButton(page, 'Done');
  await pressButton(page, 'Filter by group');
  await page.getByRole('checkbox', { name: /North ring/ }).click();
  await page.getByRole('checkbox', { name: /Harbor/ }).click();
  await captureScreen(page, 'events-filter');

  await pressButton(page, 'Show 5 events');
  await app.goOffline();
  await page.getByText(/^Offline. These events/).waitFor();
  await captureScreen(page, 'events-offline');
});

test('event feed without events', async ({ page, app, technician }) => {
  const eventsUrl = /\/events\?/;
  await app.signIn(technician);
  await holdRequests(page, eventsUrl);
  await openTab(page, 'Events');
  await captureScreen(page, 'events-loading');

  await page.route(eventsUrl, (route) => route.abort());
  await page.clock.fastForward(30_000);
  await page.getByText("We couldn't load this").waitFor();
  await captureScreen(page, 'events-error');

  await page.unroute(eventsUrl);
  await pressButton(page, 'Try again');
  await page.getByText('No events for selected groups').waitFor();
  await captureScreen(page, 'events-empty');
});

test('500 groups, and no stored events', async ({ page, app, tenant, technician }) => {
  await insertRows(
    'groups',
    Array.from({ length: 500 }, (_, index) => ({ tenantId: tenant.id, name: `Cabinet ${index}` })),
  );
  await app.signIn(technician);
  await openTab(page, 'Events');
  await pressButton(page, 'Filter by group');
  await page.getByText(/^The first 30 of 500/).waitFor();
  await captureScreen(page, 'events-filter-many');

  await pressButton(page, 'Apply filter');
  await app.goOffline();
  await page.getByText('Connect to see events').waitFor();
  await captureScreen(page, 'events-offline-empty');
});

test('pushed event and task', async ({ page, app, tenant, technician }) => {
  const group = await createGroup(tenant, 'North ring');
  for (let minute = 10; minute < 24; minute++)
    await createEvent(group, { summary: SUMMARY, occurredAt: getTenantInstant(-1, `16:${minute}`) });
  const subscriber = await createSubscriber(tenant, { groupId: group.id });
  await app.signIn(technician);
  await openTab(page, 'Events');
  await page.getByText('Live · last 7 days').waitFor();
  await page.getByTestId('event-list').hover();
  await page.mouse.wheel(0, 120);
  await postRecord(tenant, 'events', {
    externalId: 'NMS-1',
    group: group.name,
    kind: 'alarm',
    severity: 'major',
  });
  await createTask(technician, { type: 'install', subscriberId: subscriber.id });
  await page.getByText(/^New task/).waitFor();
  await captureScreen(page, 'events-pushed');

  await openTab(page, 'Tasks');
  await pressButton(page, /^Install/);
  await page.getByText(/^Outage in North ring/).waitFor();
  await captureScreen(page, 'task-outage');
});
