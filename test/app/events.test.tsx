import { setTimeout as delay } from 'node:timers/promises';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createSubscriber,
  createTask,
  createTenantWithTechnician,
  insertRows,
  updateRow,
} from '../support/factories';
import { buildEvent, createEvent, createGroup } from '../support/factories/events';
import { findTaskRow, openTab, pressButton } from '../support/homeSteps';
import { renderApp } from '../support/renderApp';

let tenant;
let technician;
let harbor;
beforeEach(async () => {
  ({ tenant, technician } = await createTenantWithTechnician());
  harbor = await createGroup(tenant, 'Harbor');
});

const findRow = (name) => screen.findByRole('button', { name });

function pushEvent(app, row) {
  const event = { ...row, groupName: 'Harbor', cleared: row.clearedAt !== null };
  act(() => app.services.pushService.messages.emit({ type: 'event', event }));
}

async function openEvents(options) {
  const app = await renderApp({ user: technician, ...options });
  await openTab('Events');
  return app;
}

describe('the feed', () => {
  it('says that there are no events', async () => {
    await openEvents();

    expect(await screen.findByText('No events for selected groups')).toBeOnTheScreen();
  });

  it('asks for a connection when nothing is stored', async () => {
    await openEvents({ isOffline: true });

    expect(await screen.findByText('Connect to see events')).toBeOnTheScreen();
  });

  it('shows the stored events after a restart with no signal', async () => {
    await createEvent(harbor);
    const app = await openEvents();
    await findRow(/^Outage, Critical, Harbor/);

    app.goOffline();
    app.restart();
    await openTab('Events');

    expect(await screen.findByText('Offline. These events may be out of date.')).toBeOnTheScreen();
    expect(await findRow(/^Outage, Critical, Harbor/)).toBeOnTheScreen();
  });

  it("shows an event's summary in its row", async () => {
    await createEvent(harbor, { summary: 'Feeder fiber cut at Quarry Road' });

    await openEvents();

    expect(await findRow(/^Outage/)).toHaveTextContent(/Feeder fiber cut at Quarry Road/);
  });

  it('narrows to the uncleared outages', async () => {
    await createEvent(harbor);
    await createEvent(harbor, { clearedAt: new Date().toISOString() });
    await createEvent(harbor, { kind: 'alarm' });
    await openEvents();
    await findRow(/^Alarm/);

    fireEvent.press(await screen.findByRole('checkbox', { name: '1 outage' }));

    expect(await findRow(/affected$/)).toHaveAccessibleName(/^Outage, Critical, Harbor/);
  });

  it('fetches again on focus', async () => {
    await openEvents();
    await screen.findByText('No events for selected groups');
    await openTab('Tasks');
    await createEvent(harbor);

    await openTab('Events');

    expect(await findRow(/^Outage/)).toBeOnTheScreen();
  });

  it('fills the gap and becomes live when the socket connects', async () => {
    const app = await openEvents();
    await screen.findByText('No events for selected groups');
    expect(screen.getByText('Last 7 days')).toBeOnTheScreen();
    await createEvent(harbor);

    act(() => app.services.pushService.isConnected.setValue(true));

    expect(await findRow(/^Outage/)).toBeOnTheScreen();
    expect(screen.getByText('Live · last 7 days')).toBeOnTheScreen();
  });

  it('withholds a new event until the finger leaves the list', async () => {
    await createEvent(harbor);
    const app = await openEvents();
    const row = await findRow(/^Outage/);
    fireEvent(row, 'touchStart');

    pushEvent(app, await createEvent(harbor, { kind: 'alarm' }));

    await findRow('1 new event');
    expect(screen.queryByText('Alarm')).toBeNull();
    fireEvent(row, 'touchEnd');
    expect(await findRow(/^Alarm/)).toBeOnTheScreen();
  });
});

describe('a pushed event', () => {
  const SEVERAL_BATCH_INTERVALS_MS = 300;
  const listEventRequests = (app) => app.requests.filter((request) => /^GET \/(events|groups)/.test(request));

  /** Holds the response of the next feed request, which has read the database, until its release. */
  function holdFeedResponse() {
    const originalFetch = globalThis.fetch;
    return new Promise((resolve) => {
      globalThis.fetch = async (url, options) => {
        const response = await originalFetch(url, options);
        if (!String(url).includes('/events?')) return response;
        globalThis.fetch = originalFetch;
        await new Promise((releaseResponse) => resolve(releaseResponse));
        return response;
      };
    });
  }

  it('joins a feed of several pages without a request', async () => {
    const occurredAt = new Date(Date.now() - 60_000).toISOString();
    await insertRows(
      'networkEvents',
      Array.from({ length: 51 }, () => buildEvent(harbor, { occurredAt })),
    );
    const app = await openEvents();
    // The list of this renderer is at its end from the start, so it loads the second page by itself.
    await waitFor(() => expect(app.requests).toContainEqual(expect.stringMatching(/^GET \/events.*cursor=/)));
    const expectedRequests = listEventRequests(app);

    pushEvent(app, await createEvent(harbor, { kind: 'alarm' }));

    await findRow(/^Alarm/);
    expect(listEventRequests(app)).toEqual(expectedRequests);
  });

  it('outlasts a running fetch that read before it', async () => {
    const app = await openEvents();
    await screen.findByText('No events for selected groups');
    await openTab('Tasks');
    await createEvent(harbor);
    const heldResponse = holdFeedResponse();
    await openTab('Events');
    const releaseResponse = await act(() => heldResponse);

    pushEvent(app, await createEvent(harbor, { kind: 'alarm' }));
    await act(() => delay(SEVERAL_BATCH_INTERVALS_MS));
    releaseResponse();

    await findRow(/^Outage/);
    expect(await findRow(/^Alarm/)).toBeOnTheScreen();
  });

  it('is counted when the filter opens', async () => {
    const app = await openEvents();
    await screen.findByText('No events for selected groups');
    pushEvent(app, await createEvent(harbor, { kind: 'alarm' }));

    await pressButton('Filter by group');

    expect(await findRow('Show 1 event')).toBeOnTheScreen();
  });
});

it('lists the groups in the order of their numbers', async () => {
  for (const number of [100, 10, 2]) await createGroup(tenant, `Cabinet ${number}`);
  await openEvents();

  await pressButton('Filter by group');

  const labels = await screen.findAllByText(/^Cabinet/);
  expect(labels.map(({ props }) => props.children)).toEqual(['Cabinet 2', 'Cabinet 10', 'Cabinet 100']);
});

it('finds a group beyond those that the filter lists by its name', async () => {
  await insertRows(
    'groups',
    Array.from({ length: 40 }, (_, index) => ({ tenantId: tenant.id, name: `Cabinet ${index}` })),
  );
  await openEvents();
  await pressButton('Filter by group');
  await screen.findByText(/^The first 30 of 41\./);

  fireEvent.changeText(screen.getByLabelText('Search groups'), 'harb');

  expect(screen.getByRole('checkbox')).toHaveTextContent('Harbor');
});

it('shows an old outage on a task after a restart with no signal, until it is cleared', async () => {
  const subscriber = await createSubscriber(tenant, { groupId: harbor.id });
  await createTask(technician, { subscriberId: subscriber.id });
  const outage = await createEvent(harbor, { occurredAt: '2020-01-06T11:30:00Z' });
  const app = await renderApp({ user: technician });
  fireEvent.press(await findTaskRow('Dana Okafor'));
  await screen.findByText(/^Outage in Harbor since Jan 6, 2020/);

  app.goOffline();
  app.restart();
  fireEvent.press(await findTaskRow('Dana Okafor'));
  await screen.findByText(/^Outage in Harbor/);
  await updateRow('networkEvents', outage, { clearedAt: new Date().toISOString() });
  app.goOnline();

  await waitFor(() => expect(screen.queryByText(/^Outage in Harbor/)).not.toBeOnTheScreen());
});

it('holds no push registration in the background', async () => {
  const app = await renderApp({ user: technician });
  const { pushService } = app.services;
  await waitFor(() => expect(pushService.registeredToken).toBeDefined());

  app.setAppState('background');
  const backgroundToken = pushService.registeredToken;
  app.setAppState('active');

  expect([backgroundToken, pushService.registeredToken]).toEqual([undefined, expect.any(String)]);
});
