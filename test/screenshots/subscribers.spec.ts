import { createOrder, createSubscriber, createTask, insertRow, updateRow } from '../support/factories';
import { buildPastInstant, createAccountScenario } from '../support/factories/subscribers';
import { createText } from '../support/factories/texts';
import { captureScreen, expect, test } from '../support/playwright';
import { failRequests, holdRequests } from '../support/playwright/requestSteps';
import { getButton, openTask } from '../support/playwright/screenSteps';
import { injectSqliteFault } from '../support/playwright/sqliteFaults';
import { getListRow, searchOrders, searchSubscribers } from '../support/playwright/subscriberSteps';

test('subscriber search', async ({ page, app }) => {
  const { tenant, user } = await createAccountScenario();
  await createSubscriber(tenant, { name: 'Tomas Alderman', address: '12 Birch Court', status: 'suspended' });
  await createSubscriber(tenant, { name: 'Mei Chen', address: '90 Alder Street', status: 'cancelled' });
  await app.signIn(user);
  await searchSubscribers(page, '');
  await captureScreen(page, 'subscriber-search-prompt');

  await searchSubscribers(page, 'alder');
  await getListRow(page, 'Tomas Alderman').waitFor();
  await captureScreen(page, 'subscriber-search');

  await getListRow(page, 'Mei Chen').click();
  await page.getByText('No devices installed').waitFor();
  await captureScreen(page, 'subscriber-account-cancelled');

  await getButton(page, 'Back').click();
  await searchSubscribers(page, 'zzyzx');
  await page.getByText('No subscribers match').waitFor();
  await captureScreen(page, 'subscriber-search-no-match');

  await app.goOffline();
  await searchSubscribers(page, '');
  await page.getByText(/saved on this phone/).waitFor();
  await captureScreen(page, 'subscriber-search-recent-offline');
});

test('an account for an office user', async ({ page, app }) => {
  const { tenant, user, subscriber } = await createAccountScenario({
    role: 'office',
    subscriber: { lastPaymentAt: buildPastInstant(27), email: 'dana.okafor@example.com' },
  });
  await createText(user, subscriber);
  await insertRow('tickets', {
    tenantId: tenant.id,
    subscriberId: subscriber.id,
    subject: 'Wi-Fi drops in the back bedroom',
    createdBy: user.id,
    createdAt: buildPastInstant(1),
  });
  await app.signIn(user);
  await searchSubscribers(page, 'dana');
  await getListRow(page, '100482').click();
  await page.getByText('$79.00').waitFor();
  await captureScreen(page, 'subscriber-account');

  await page.getByTestId('text-message').scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscriber-account-records');

  await updateRow('subscribers', subscriber, {
    name: 'Maximiliana Featherstonehaugh-Álvarez',
    address: '12884 North Saint Bartholomew Reservoir Road, Building C, Apartment 1204',
    plan: 'Business Fiber 10 Gig with static addresses',
    phone: '',
    status: 'suspended',
    balanceCents: -1_234_567_890,
  });
  await getButton(page, 'Back').click();
  await getListRow(page, '100482').click();
  await page.getByText('Credit').waitFor();
  await captureScreen(page, 'subscriber-account-long');

  await getButton(page, 'Back').click();
  await app.goOffline();
  await searchSubscribers(page, 'maxi');
  await getListRow(page, '100482').click();
  await page.getByText(/^Connect to see the balance/).waitFor();
  await captureScreen(page, 'subscriber-account-offline');
});

test('subscriber search without a usable result', async ({ page, app, tenant, technician }) => {
  for (let index = 0; index < 21; index++) await createSubscriber(tenant, { name: `Mei Chen ${index}` });
  await app.signIn(technician);
  await holdRequests(page, /q=dana/);
  await searchSubscribers(page, 'dana');
  await page.getByText('No match on this phone').waitFor();
  await captureScreen(page, 'subscriber-search-timeout');

  await failRequests(page, /q=jose/);
  await searchSubscribers(page, 'jose');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'subscriber-search-error');

  await searchSubscribers(page, 'chen');
  await page.getByText(/^These are the first 20/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscriber-search-limit');
});

test('subscriber search in progress', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await holdRequests(page, /q=dana/);
  // After its timeout, the search falls back to the stored records.
  await injectSqliteFault(page, 'stall', /^select .* from "records"/);
  await searchSubscribers(page, 'dana');
  await captureScreen(page, 'subscriber-search-loading');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('an account that is not stored', async ({ page, app, tenant, technician }) => {
  const subscriber = await createSubscriber(tenant, { phone: '+442079460958' });
  for (let index = 0; index < 40; index++) await createOrder(subscriber, { number: `SO-${20_000 + index}` });
  const accountUrl = new RegExp(`/subscribers/${subscriber.id}$`);
  await app.signIn(technician);
  await searchSubscribers(page, 'dana');
  await holdRequests(page, accountUrl);
  await getListRow(page, 'Dana Okafor').click();
  await captureScreen(page, 'subscriber-account-loading');

  await app.restart();
  await searchSubscribers(page, 'dana');
  await failRequests(page, accountUrl);
  await getListRow(page, 'Dana Okafor').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'subscriber-account-error');

  await page.unroute(accountUrl);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Show all 40: Orders').scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscriber-account-many-orders');

  await getButton(page, 'Show all 40: Orders').click();
  await captureScreen(page, 'subscriber-account-all-orders');
});

test('a cancelled order', async ({ page, app, tenant, technician }) => {
  await createOrder(await createSubscriber(tenant), {
    number: 'SO-10490',
    status: 'cancelled',
    history: [
      { status: 'new', at: buildPastInstant(9) },
      { status: 'cancelled', at: buildPastInstant(2) },
    ],
  });
  await app.signIn(technician);
  await searchOrders(page, '');
  await captureScreen(page, 'order-search-prompt');

  await page.getByRole('searchbox', { name: 'Search orders' }).fill('10490');
  await getListRow(page, 'SO-10490').click();
  await page.getByText('No tasks are linked to this order').waitFor();
  await captureScreen(page, 'order-cancelled');
});

test('orders', async ({ page, app }) => {
  const { tenant, user, subscriber, order } = await createAccountScenario();
  const link = { subscriberId: subscriber.id, orderId: order.id };
  const surveyTime = buildPastInstant(5);
  await createTask(user, {
    ...link,
    type: 'survey',
    status: 'completed',
    dueAt: surveyTime,
    completedAt: surveyTime,
  });
  await createOrder(await createSubscriber(tenant, { name: 'Mei Chen' }), {
    number: 'SO-10489',
    type: 'Move',
  });
  await app.signIn(user);
  await openTask(page);
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('button', { name: /^Complete/ }).waitFor();
  await captureScreen(page, 'task-order-link');

  await getButton(page, 'Order SO-10482').click();
  await expect(page.getByLabel(/^Now: In progress/)).toBeVisible();
  await captureScreen(page, 'order-status');

  await app.restart();
  await page.getByRole('tab', { name: /^More/ }).click();
  await getListRow(page, 'Find an order').click();
  await page.getByRole('searchbox').fill('1048');
  await getListRow(page, 'SO-10489').waitFor();
  await captureScreen(page, 'order-search');

  await app.setFault('stall');
  await getListRow(page, 'SO-10489').click();
  await captureScreen(page, 'order-loading');

  await getButton(page, 'Back').click();
  await app.setFault('offline');
  await getListRow(page, 'SO-10489').click();
  await page.getByText("This order isn't on your phone").waitFor();
  await captureScreen(page, 'order-unavailable');
});
