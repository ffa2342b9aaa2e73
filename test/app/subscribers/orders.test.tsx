import { fireEvent, screen } from '@testing-library/react-native';
import { createOrder, createSubscriber } from '../../support/factories';
import { createAccountScenario } from '../../support/factories/subscribers';
import { openTab, pressButton } from '../../support/homeSteps';
import { renderApp } from '../../support/renderApp';
import { waitForSync } from '../../support/subscriberSteps';

async function renderTask() {
  const { user } = await createAccountScenario();
  const app = await renderApp({ user });
  fireEvent.press(await waitForSync());
  return app;
}

it("opens a task's order offline", async () => {
  const app = await renderTask();
  await app.goOffline();

  await pressButton('Order SO-10482');

  expect(await screen.findByLabelText(/^Now: Scheduled/)).toBeOnTheScreen();
  expect(screen.getByText('Linked tasks · 1')).toBeOnTheScreen();
});

it("opens a task's account offline", async () => {
  const app = await renderTask();
  await app.goOffline();

  await pressButton(/Dana Okafor/);

  expect(await screen.findByText('Account 100482')).toBeOnTheScreen();
});

it('shows the order in progress while the start of its task waits to be sent', async () => {
  const app = await renderTask();
  await app.goOffline();
  await pressButton(/^Start/);
  await screen.findByRole('button', { name: /^Complete/ });

  await pressButton('Order SO-10482');

  expect(await screen.findByLabelText(/^Now: In progress/)).toBeOnTheScreen();
});

it('returns to the open task instead of opening its form twice', async () => {
  await renderTask();
  await pressButton('Order SO-10482');

  await pressButton(/Assign hardware/i);

  expect(await screen.findAllByText('Order SO-10482', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.queryByText('Linked tasks · 1', { includeHiddenElements: true })).toBeNull();
});

it('finds an order that is not stored by its number, from More', async () => {
  const { tenant, user } = await createAccountScenario();
  await createOrder(await createSubscriber(tenant, { name: 'Mei Chen' }), { number: 'SO-77120' });
  await renderApp({ user });
  await openTab('More');
  await pressButton(/^Find an order/);

  fireEvent.changeText(await screen.findByLabelText('Search orders'), '7712');
  await pressButton(/SO-77120/);

  expect(await screen.findByText('No tasks are linked to this order')).toBeOnTheScreen();
});

it('opens the order search from the Subscribers tab', async () => {
  const { user } = await createAccountScenario({ role: 'office' });
  await renderApp({ user });
  await openTab('Subscribers');

  await pressButton('Look up an order');

  expect(await screen.findByLabelText('Search orders')).toBeOnTheScreen();
});
