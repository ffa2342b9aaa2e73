import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createOrder } from '../../support/factories';
import { createAccountScenario } from '../../support/factories/subscribers';
import { pressButton } from '../../support/homeSteps';
import { renderApp } from '../../support/renderApp';
import { openAccount, waitForSync } from '../../support/subscriberSteps';

async function renderAccount(values) {
  const scenario = await createAccountScenario(values);
  const app = await renderApp({ user: scenario.user });
  await waitForSync();
  await openAccount();
  await screen.findByText('Account 100482');
  return { ...scenario, app };
}

it('opens the whole account with one request', async () => {
  const { app, subscriber } = await renderAccount({ role: 'office' });

  await screen.findByText('$79.00');

  expect(screen.getByText('HWTC8A41F2C7')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /SO-10482/ })).toBeOnTheScreen();
  const accountRequests = app.requests.filter((request) => request.includes(subscriber.id));
  expect(accountRequests).toEqual([`GET /subscribers/${subscriber.id}`]);
});

it("shows a negative balance as a credit in the tenant's currency", async () => {
  await renderAccount({ role: 'office', tenant: { currency: 'JPY' }, subscriber: { balanceCents: -1250 } });

  expect(await screen.findByText('¥1,250')).toBeOnTheScreen();
  expect(screen.getByText('Credit')).toBeOnTheScreen();
});

it('does not mention the balance to a technician by default', async () => {
  await renderAccount();

  expect(screen.queryByText(/balance|payment/i)).toBeNull();
});

it('shows no balance after an offline restart, and says why', async () => {
  const { app } = await renderAccount({ role: 'office' });
  await screen.findByText('$79.00');
  await app.goOffline();

  app.restart();
  await openAccount();

  expect(await screen.findByText(/^Connect to see the balance/)).toBeOnTheScreen();
});

it('calls the subscriber', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderAccount();

  await pressButton('Call (202) 555-0143');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('tel:+12025550143'));
});

describe('an account with 8 orders', () => {
  async function openAccountWithOrders() {
    const { user, subscriber } = await createAccountScenario();
    for (let index = 0; index < 7; index++) await createOrder(subscriber, { number: `SO-2000${index}` });
    await renderApp({ user });
    await openAccount();
    await screen.findByText('Orders · 8');
  }

  it('lists the first 5', async () => {
    await openAccountWithOrders();

    expect(screen.getAllByRole('button', { name: /SO-/ })).toHaveLength(5);
  });

  it('opens one of the others from the whole list, which then covers nothing', async () => {
    await openAccountWithOrders();
    await pressButton('Show all 8: Orders');

    await pressButton(/SO-10482/);

    expect(await screen.findByText('Linked tasks · 1')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('account-row', { includeHiddenElements: true })).toEqual([]);
  });
});
