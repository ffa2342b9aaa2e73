import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { THEMES } from '@/constants/theme';
import { createMemorySecureStorage } from '../fakes/createMemorySecureStorage';
import { createTenantWithTechnician, createUser, getRow } from '../support/factories';
import { createNamedTask } from '../support/factories/taskDay';
import { findTaskRow, openTab, pressButton, signOut, startTask } from '../support/homeSteps';
import { renderApp, signIn } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

describe('launch', () => {
  it('holds the splash screen until the session is restored', async () => {
    const getItem = jest.fn(() => new Promise((resolve) => (getItem.resolve = resolve)));
    await renderApp({ services: { secureStorage: { ...createMemorySecureStorage(), getItem } } });
    await waitFor(() => expect(setBackgroundColorAsync).toHaveBeenCalled());
    expect(hideSplashScreen).not.toHaveBeenCalled();

    getItem.resolve(null);

    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  });

  it('restores the session on a retry after the keychain failed', async () => {
    const { technician } = await createTenantWithTechnician();
    const secureStorage = createMemorySecureStorage();
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked.'));
    await renderApp({ user: technician, services: { secureStorage } });

    await pressButton('Try again');

    expect(await screen.findByText('No tasks assigned')).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  let errorLog;
  beforeEach(() => {
    errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => errorLog.mockRestore());

  function DatePicker() {
    throw new Error('DatePicker failed to render.');
  }

  async function openFailingDatePicker() {
    await pressButton('Day: Today');
    await pressButton('Pick a date');
  }

  it('says that unsent work is kept and offers to reload', async () => {
    const { technician } = await createTenantWithTechnician();
    await renderApp({ user: technician, services: { DatePicker } });

    await openFailingDatePicker();

    expect(await screen.findByText(/Your unsent work is kept/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reload' })).toBeOnTheScreen();
  });

  it('keeps a queued change, which is sent after the reload', async () => {
    const { technician } = await createTenantWithTechnician();
    const task = await createNamedTask(technician, 'Dana Okafor');
    const app = await renderApp({ user: technician, services: { DatePicker } });
    await findTaskRow('Dana Okafor');
    app.goOffline();
    await startTask('Dana Okafor');
    await openFailingDatePicker();
    await screen.findByText('Something went wrong');

    app.restart();
    app.goOnline();

    await waitFor(async () =>
      expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'in_progress' }),
    );
  });
});

describe('appearance', () => {
  async function renderInDarkAppearance() {
    const { tenant, technician } = await createTenantWithTechnician();
    const app = await renderApp({ user: technician });
    await openTab('More');
    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    await screen.findByRole('radio', { name: 'Dark', checked: true });
    return { app, tenant };
  }

  it('applies to the first screen and the root view after a restart', async () => {
    const { app } = await renderInDarkAppearance();

    app.restart();

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toHaveStyle({
      color: THEMES.dark.colors.text,
    });
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(THEMES.dark.colors.background);
  });

  it('does not apply to another user', async () => {
    const { tenant } = await renderInDarkAppearance();
    await signOut();

    await signIn(await createUser(tenant));

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toHaveStyle({
      color: THEMES.light.colors.text,
    });
  });
});
