import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTenantWithTechnician, createUser, getRow, TEST_PASSWORD } from '../support/factories';
import { createNamedTask } from '../support/factories/taskDay';
import { findTaskRow, openTab, pressButton, signOut, startTask } from '../support/homeSteps';
import { renderApp, signIn } from '../support/renderApp';

const HOUR_MS = 3_600_000;
const RENEWAL_BANNER = /Your session ends at/;
const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

/** Moves the clock without running timers, as when the phone sleeps. */
function resumeAfter(app, durationMs) {
  app.setAppState('background');
  Date.now = () => getRealTime() + durationMs;
  app.setAppState('active');
}

async function renderWithTask() {
  const { tenant, technician } = await createTenantWithTechnician();
  const task = await createNamedTask(technician, 'Dana Okafor');
  const app = await renderApp({ user: technician });
  await findTaskRow('Dana Okafor');
  return { app, tenant, technician, task };
}

describe('expiry', () => {
  it('returns to Sign-in with the email filled in when the app resumes offline after 12 hours', async () => {
    const { app, technician } = await renderWithTask();
    app.goOffline();

    resumeAfter(app, 12 * HOUR_MS);

    expect(await screen.findByText(/Any unsent work is kept/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(technician.email);
  });

  it('ends the session while the app stays in the foreground', async () => {
    const { app } = await renderWithTask();
    const { expiryTime } = JSON.parse(await app.services.secureStorage.getItem('session'));
    app.goOffline();

    resumeAfter(app, expiryTime - Date.now() - 1_000);

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });

  it('sends the work that was queued before the expiry after the next sign-in', async () => {
    const { app, technician, task } = await renderWithTask();
    app.goOffline();
    await startTask('Dana Okafor');
    resumeAfter(app, 12 * HOUR_MS);
    await screen.findByText('Your session has ended');
    app.goOnline();

    await signIn(technician);

    await waitFor(async () =>
      expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'in_progress' }),
    );
  });
});

describe('renewal', () => {
  async function submitRenewal(password) {
    await pressButton(RENEWAL_BANNER);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Sign in again');
  }

  it('is not offered with more than two hours left', async () => {
    const { app } = await renderWithTask();

    resumeAfter(app, 9.9 * HOUR_MS);

    expect(screen.queryByText(RENEWAL_BANNER)).not.toBeOnTheScreen();
  });

  it('outlasts the first session and leaves the screen as it is', async () => {
    const { app } = await renderWithTask();
    fireEvent.press(screen.getByRole('radio', { name: 'Open 1' }));
    resumeAfter(app, 10.5 * HOUR_MS);

    await submitRenewal(TEST_PASSWORD);
    await screen.findByText("You're signed in for a new session.");
    resumeAfter(app, 13 * HOUR_MS);

    expect(screen.queryByText(RENEWAL_BANNER)).not.toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeChecked();
  });

  it('keeps the session after a wrong password', async () => {
    const { app } = await renderWithTask();
    resumeAfter(app, 10.5 * HOUR_MS);

    await submitRenewal('wrong password');

    expect(await screen.findByText('That email or password is not right.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Work email')).not.toBeOnTheScreen();
  });
});

describe('two users on one phone', () => {
  async function queueTwoChanges() {
    const { tenant, technician } = await createTenantWithTechnician();
    await createNamedTask(technician, 'Dana Okafor');
    await createNamedTask(technician, 'Priya Raman');
    const app = await renderApp({ user: technician });
    await findTaskRow('Dana Okafor');
    app.goOffline();
    await startTask('Dana Okafor');
    await startTask('Priya Raman');
    return { app, technician, colleague: await createUser(tenant, { name: 'Rosa Delgado' }) };
  }

  it('says at sign-out how much is unsent and whom it is kept for', async () => {
    await queueTwoChanges();

    await openTab('More');
    await pressButton('Sign out');

    expect(await screen.findByText(/2 unsent changes.*only for Sam Whitaker/)).toBeOnTheScreen();
  });

  it("neither shows nor sends the first user's changes to the second", async () => {
    const { app, colleague } = await queueTwoChanges();
    await signOut();
    app.goOnline();

    await signIn(colleague);
    await screen.findByText('No tasks assigned');
    await openTab('More');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(app.requests.filter((request) => request.startsWith('POST /tasks'))).toEqual([]);
  });

  it('returns both changes to the first user', async () => {
    const { app, technician, colleague } = await queueTwoChanges();
    await signOut();
    app.goOnline();
    await signIn(colleague);
    await signOut();
    await app.setFault('stall-write');

    await signIn(technician);

    expect(await screen.findByRole('tab', { name: 'More, 2 waiting to send' })).toBeOnTheScreen();
  });
});
