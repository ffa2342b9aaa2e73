import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';
import { createTenantWithTechnician, insertRows, updateRow } from '../support/factories';
import { createNamedTask, getTenantDate, getTenantInstant } from '../support/factories/taskDay';
import { findTaskRow, pressButton, startTask } from '../support/homeSteps';
import { pickDate, renderApp } from '../support/renderApp';

let technician;

beforeEach(async () => {
  ({ technician } = await createTenantWithTechnician());
});

async function renderSyncedApp() {
  const app = await renderApp({ user: technician });
  await screen.findByText(/No tasks assigned|\d of \d done|tasks are done/);
  return app;
}

async function showDate(dayOffset) {
  await pressButton(/^Day:/);
  await pressButton('Pick a date');
  await pickDate(getTenantDate(dayOffset));
}

async function escalateTask(subscriberName) {
  fireEvent.press(await findTaskRow(subscriberName));
  await pressButton("Can't finish this task?");
  fireEvent.press(await screen.findByRole('radio', { name: 'Nobody home' }));
  await pressButton('Tell the office');
  await screen.findByText("Can't finish: nobody home");
  await pressButton('Back');
}

function pullToRefresh() {
  act(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());
}

describe('today', () => {
  it("lists overdue tasks as overdue, and omits tomorrow's", async () => {
    await createNamedTask(technician, 'Marcus Lindqvist', { dueAt: getTenantInstant(-1, '15:30') });
    await createNamedTask(technician, 'Priya Raman', { dueAt: getTenantInstant(1) });

    await renderSyncedApp();

    expect(await findTaskRow('Marcus Lindqvist')).toHaveTextContent(/Overdue · Yesterday 3:30\sPM/);
    expect(screen.queryByText('Priya Raman')).not.toBeOnTheScreen();
  });

  it('offers to show all tasks when the status filter matches none', async () => {
    await createNamedTask(technician, 'Dana Okafor');
    await renderSyncedApp();

    fireEvent.press(screen.getByRole('radio', { name: 'Completed 0' }));
    await screen.findByText('No completed tasks');
    await pressButton('Show all tasks');

    expect(await findTaskRow('Dana Okafor')).toBeOnTheScreen();
  });

  it('shows a newly assigned task after a pull to refresh', async () => {
    await renderSyncedApp();
    await createNamedTask(technician, 'Dana Okafor');

    pullToRefresh();

    expect(await findTaskRow('Dana Okafor')).toBeOnTheScreen();
  });

  it("marks a task that the user can't finish", async () => {
    await createNamedTask(technician, 'Dana Okafor');
    await renderSyncedApp();

    await escalateTask('Dana Okafor');

    await waitFor(async () => expect(await findTaskRow('Dana Okafor')).toHaveTextContent(/Ticket raised/));
  });

  it('keeps a cancelled task that has a draft reachable', async () => {
    const task = await createNamedTask(technician, 'Dana Okafor', { status: 'in_progress' });
    const app = await renderSyncedApp();
    await pressButton('Continue');
    fireEvent.changeText(await screen.findByLabelText(/^Note/), 'Left the ONT with the neighbour.');
    await pressButton('Back');
    await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
    app.setAppState('active');

    await pressButton(/The task for Dana Okafor was cancelled/);

    expect(await screen.findByText(/Left the ONT with the neighbour\./)).toBeOnTheScreen();
  });
});

describe('the next task', () => {
  it("shows the task in progress with the day's progress", async () => {
    await createNamedTask(technician, 'Marcus Lindqvist', { status: 'completed' });
    await createNamedTask(technician, 'Priya Raman');
    await createNamedTask(technician, 'Dana Okafor', { status: 'in_progress' });

    await renderSyncedApp();

    expect(screen.getByTestId('next-task')).toHaveTextContent(/In progress · 1 of 3 doneDana Okafor/);
  });

  it("moves on from a task that the user can't finish", async () => {
    await createNamedTask(technician, 'Dana Okafor', { status: 'in_progress' });
    await createNamedTask(technician, 'Priya Raman');
    await renderSyncedApp();

    await escalateTask('Dana Okafor');

    await waitFor(() => expect(screen.getByTestId('next-task')).toHaveTextContent(/Priya Raman/));
  });

  it.each([
    ['Call', /^tel:\+12025550143$/],
    ['Directions', /=418%20Alder%20Street%2C%20Unit%202$/],
  ])('opens the app for %s', async (name, expectedUrl) => {
    await createNamedTask(technician, 'Dana Okafor');
    await renderSyncedApp();

    fireEvent.press(within(screen.getByTestId('next-task')).getByRole('button', { name }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
  });
});

describe('with no network', () => {
  it("shows the day's tasks after a cold start", async () => {
    await createNamedTask(technician, 'Dana Okafor');
    const app = await renderSyncedApp();
    app.goOffline();

    app.restart();

    expect(await findTaskRow('Dana Okafor')).toBeOnTheScreen();
    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  });

  it('asks for a connection before the first sync, and loads once there is one', async () => {
    await createNamedTask(technician, 'Dana Okafor');
    const app = await renderApp({ user: technician, isOffline: true });
    await screen.findByText('Connect to get your tasks');

    app.goOnline();

    expect(await findTaskRow('Dana Okafor')).toBeOnTheScreen();
  });

  it('marks a task whose change waits to be sent', async () => {
    await createNamedTask(technician, 'Dana Okafor');
    const app = await renderSyncedApp();
    app.goOffline();

    await startTask('Dana Okafor');

    await waitFor(async () =>
      expect(await findTaskRow('Dana Okafor')).toHaveTextContent(/In progress.*Waiting to send/),
    );
  });
});

describe('the date filter', () => {
  it('clears the status filter', async () => {
    await createNamedTask(technician, 'Priya Raman', { dueAt: getTenantInstant(1) });
    await renderSyncedApp();
    fireEvent.press(screen.getByRole('radio', { name: 'Completed' }));

    await showDate(1);

    expect(await findTaskRow('Priya Raman')).toBeOnTheScreen();
  });

  it('shows the seventh day ahead offline', async () => {
    await createNamedTask(technician, 'Priya Raman', { dueAt: getTenantInstant(7, '23:59') });
    const app = await renderSyncedApp();
    app.goOffline();

    await showDate(7);

    expect(await findTaskRow('Priya Raman')).toBeOnTheScreen();
  });

  it('fetches every page of a day outside the synced days', async () => {
    const task = await createNamedTask(technician, 'Priya Raman', { dueAt: getTenantInstant(8) });
    const { tenantId, assigneeId, subscriberId, templateId, type, dueAt } = task;
    await insertRows(
      'tasks',
      Array(100).fill({ tenantId, assigneeId, subscriberId, templateId, type, dueAt }),
    );
    await renderSyncedApp();

    await showDate(8);

    expect(await screen.findByText('All 101')).toBeOnTheScreen();
  });

  it('asks for a connection outside the synced days, and loads once there is one', async () => {
    await createNamedTask(technician, 'Priya Raman', { dueAt: getTenantInstant(20) });
    const app = await renderSyncedApp();
    app.goOffline();
    await showDate(20);
    await screen.findByText('Connect to see this day');

    app.goOnline();

    expect(await findTaskRow('Priya Raman')).toBeOnTheScreen();
  });

  it('says that a past day may be incomplete offline', async () => {
    await createNamedTask(technician, 'Marcus Lindqvist', { dueAt: getTenantInstant(-1) });
    const app = await renderSyncedApp();
    app.goOffline();

    await pressButton('Day: Today');
    fireEvent.press(screen.getByRole('radio', { name: /Yesterday/ }));

    expect(await screen.findByText(/Showing only the tasks saved on this phone/)).toBeOnTheScreen();
    expect(await findTaskRow('Marcus Lindqvist')).toBeOnTheScreen();
  });
});
