import { act, screen, waitFor } from '@testing-library/react-native';
import { createSubscriber } from '../../support/factories';
import { createAccountScenario } from '../../support/factories/subscribers';
import { openTab, pressButton } from '../../support/homeSteps';
import { renderApp } from '../../support/renderApp';
import { openAccount, searchSubscribers, waitForSync } from '../../support/subscriberSteps';

async function renderSearch() {
  const { tenant, user } = await createAccountScenario();
  await createSubscriber(tenant, { name: 'José Álvarez', phone: '+13125550188', address: '9 Mill Road' });
  const app = await renderApp({ user });
  await waitForSync();
  await openTab('Subscribers');
  return app;
}

/** Replaces the response to each request whose URL ends with `suffix`. `renderApp` restores `fetch`. */
function interceptRequest(suffix, buildResponse) {
  const appFetch = globalThis.fetch;
  globalThis.fetch = (url, options) =>
    String(url).endsWith(suffix)
      ? buildResponse(() => appFetch(url, { ...options, signal: undefined }))
      : appFetch(url, options);
}

it('highlights the match of a query without accents', async () => {
  await renderSearch();

  await searchSubscribers('alvarez');

  expect(await screen.findByText('Álvarez')).toBeOnTheScreen();
});

it('keeps the newer results when an earlier response arrives late', async () => {
  await renderSearch();
  let releaseResponse;
  interceptRequest('q=dana', async (sendRequest) => {
    const response = await sendRequest();
    await new Promise((resolve) => (releaseResponse = resolve));
    return response;
  });
  await searchSubscribers('dana');
  await waitFor(() => expect(releaseResponse).toBeDefined());
  await searchSubscribers('jose');
  await screen.findByRole('button', { name: /José Álvarez/ });

  await act(async () => releaseResponse());

  await expect(screen.findByRole('button', { name: /Dana Okafor/ }, { timeout: 500 })).rejects.toThrow();
  expect(screen.getByRole('button', { name: /José Álvarez/ })).toBeOnTheScreen();
});

it('shows no result of an unrelated search while the next one loads', async () => {
  await renderSearch();
  await searchSubscribers('jose');
  await screen.findByRole('button', { name: /José Álvarez/ });
  const holdResponse = jest.fn(() => new Promise(() => undefined));
  interceptRequest('q=mei', holdResponse);

  await searchSubscribers('mei');
  await waitFor(() => expect(holdResponse).toHaveBeenCalled());

  expect(screen.queryByRole('button', { name: /José Álvarez/ })).toBeNull();
});

it('searches the stored accounts offline and says so', async () => {
  const app = await renderSearch();
  await app.goOffline();

  await searchSubscribers('(202) 555-0143');

  expect(await screen.findByRole('button', { name: /Dana Okafor/ })).toBeOnTheScreen();
  expect(screen.getByText(/covers only the accounts saved on this phone/)).toBeOnTheScreen();
});

it('repeats an offline search on the server when the connection returns', async () => {
  const app = await renderSearch();
  await app.goOffline();
  await searchSubscribers('jose');
  await screen.findByText('No match on this phone');

  await app.goOnline();

  expect(await screen.findByRole('button', { name: /José Álvarez/ })).toBeOnTheScreen();
});

it('offers a retry when the server fails', async () => {
  await renderSearch();
  const problem = { status: 500, code: 'internal_error', detail: '' };
  interceptRequest('q=jose', async () => Response.json(problem, { status: 500 }));

  await searchSubscribers('jose');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('names the limit for a query that is too long', async () => {
  await renderSearch();

  await searchSubscribers('a'.repeat(101));

  expect(await screen.findByText('Search with 100 characters or fewer.')).toBeOnTheScreen();
});

it('opens a recent account after an offline restart', async () => {
  const app = await renderSearch();
  await openAccount('José Álvarez');
  await screen.findByText('Fiber 1 Gig');
  await app.goOffline();

  app.restart();
  await openTab('Subscribers');
  await pressButton(/José Álvarez/);

  expect(await screen.findByRole('button', { name: 'Call (312) 555-0188' })).toBeOnTheScreen();
});
