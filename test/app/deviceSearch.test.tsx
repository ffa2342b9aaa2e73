import { act, screen, waitFor } from '@testing-library/react-native';
import { createDevice, createTask, createTenantWithTechnician } from '../support/factories';
import { typeSearch, typeWithWedge, waitForStockSync } from '../support/hardwareSteps';
import { pressButton } from '../support/homeSteps';
import { renderApp } from '../support/renderApp';
import { openTask } from './taskDetail/taskDetailActions';

const ONT_SERIAL = 'HWTC1A2B3C4D';
const ROUTER_SERIAL = 'RT77120045';

async function openStockSearch() {
  const { tenant, technician } = await createTenantWithTechnician();
  await createDevice(tenant, { serial: ROUTER_SERIAL, model: 'HG8-AX', kind: 'router' });
  await createDevice(tenant, { serial: ONT_SERIAL });
  await createTask(technician);
  const app = await renderApp({ user: technician });
  await waitForStockSync(app);
  await openTask('Dana Okafor');
  await pressButton('Search stock');
  return app;
}

/** Routes the app's requests to URLs that include `urlPart` through `handleRequest`. */
function interceptRequests(urlPart, handleRequest) {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (url, options) =>
    url.includes(urlPart)
      ? handleRequest(() => originalFetch(url, { ...options, signal: undefined }))
      : originalFetch(url, options);
}

it('adds a tapped result to the task', async () => {
  await openStockSearch();
  await typeSearch('hwtc');

  await pressButton(new RegExp(ONT_SERIAL));
  await pressButton('Done');

  expect(screen.getByRole('button', { name: `Remove ${ONT_SERIAL}` })).toBeOnTheScreen();
});

it('searches cached stock offline, ONTs first, and says so', async () => {
  const app = await openStockSearch();
  app.goOffline();

  await typeSearch('HG8');

  expect(await screen.findByText(/covers only the stock saved on this phone/)).toBeOnTheScreen();
  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /HG8/ });
  expect(firstRow).toHaveTextContent(new RegExp(ONT_SERIAL));
  expect(secondRow).toHaveTextContent(new RegExp(ROUTER_SERIAL));
});

it('keeps the newer results when an earlier response arrives late', async () => {
  await openStockSearch();
  let deliverResponse;
  interceptRequests('q=HWTC', async (sendRequest) => {
    const response = await sendRequest();
    return new Promise((resolve) => (deliverResponse = () => resolve(response)));
  });
  await typeSearch('HWTC');
  await waitFor(() => expect(deliverResponse).toBeDefined());
  await typeSearch('RT');
  await screen.findByText(ROUTER_SERIAL);

  await act(async () => deliverResponse());

  await expect(screen.findByText(ONT_SERIAL, {}, { timeout: 500 })).rejects.toThrow();
  expect(screen.getByText(ROUTER_SERIAL)).toBeOnTheScreen();
});

it('adds the exact match of each wedge scan, also after an unknown label', async () => {
  await openStockSearch();

  await typeWithWedge('3FE49331AAAB');
  await typeWithWedge('485754431A2B3C4D');
  await typeWithWedge(ROUTER_SERIAL);

  expect(await screen.findByText('2 devices on this task')).toBeOnTheScreen();
});

it('selects nothing on Enter after a prefix with one result', async () => {
  const app = await openStockSearch();

  await typeWithWedge('HWTC1A2B3C4');

  expect(await screen.findByText('In stock')).toBeOnTheScreen();
  expect(app.requests).toContain('POST /devices/lookup');
  expect(screen.getByText('Tap a device to add it')).toBeOnTheScreen();
});

it('drops every keystroke of a Wi-Fi payload from a wedge scanner', async () => {
  const app = await openStockSearch();

  await typeWithWedge('WIFI:T:WPA;S:Example;P:example-only;;');

  expect(await screen.findByText(/^We skipped a Wi-Fi code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search devices')).toHaveDisplayValue('');
  expect(app.requests).not.toContain('POST /devices/lookup');
});

it('accepts a wedge scan that follows a Wi-Fi payload', async () => {
  await openStockSearch();
  await typeWithWedge('WIFI:T:WPA;S:Example;P:example-only;;');

  await typeWithWedge(ONT_SERIAL);

  expect(await screen.findByText('1 device on this task')).toBeOnTheScreen();
});

it('names the limit for a query that is too long', async () => {
  await openStockSearch();

  await typeSearch('H'.repeat(101));

  expect(screen.getByText('Search with 100 characters or fewer.')).toBeOnTheScreen();
});

it("refuses a device past the tenant's limit", async () => {
  const app = await openStockSearch();
  interceptRequests('/sync?', async (sendRequest) => {
    const snapshot = await (await sendRequest()).json();
    snapshot.tenant.limits.devicesPerTask = 1;
    return Response.json(snapshot);
  });
  app.setAppState('active');
  await typeWithWedge(ONT_SERIAL);

  await typeSearch('RT');

  expect(await screen.findByRole('button', { name: /Task is full/ })).toBeDisabled();
});
