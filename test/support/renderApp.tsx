import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { App } from '@/App';
import { SessionManager } from '@/services/session/SessionManager';
import { createMemorySecureStorage } from '../fakes/createMemorySecureStorage';
import { emitAppState } from '../fakes/fakeAppState';
import { FakeDisk } from '../fakes/FakeDisk';
import { FakeFileStorage } from '../fakes/FakeFileStorage';
import { FakeMediaPicker } from '../fakes/FakeMediaPicker';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakePushService } from '../fakes/FakePushService';
import { FakeSignOnBrowser } from '../fakes/FakeSignOnBrowser';
import { FakeSmsComposer } from '../fakes/FakeSmsComposer';
import { FakeDatePicker, FakeViewfinder } from '../fakes/fakeViews';
import { createSession, TEST_PASSWORD } from './factories';
import { createFaultScope } from './testServer';

const cleanupFunctions = [];

afterEach(() => {
  for (const cleanUp of cleanupFunctions.splice(0).reverse()) cleanUp();
  // Toasts and their timers live in a global store, which outlasts the rendered app.
  toast.dismiss();
});

/**
 * Renders the real app against the test server. With `user`, it starts with that user's stored session and
 * an empty cache. `services` replaces individual platform services.
 */
export async function renderApp({ user, isOffline = false, services: serviceOverrides } = {}) {
  const { apiUrl, setFault } = createFaultScope();
  const disk = new FakeDisk();
  const network = new FakeNetwork(apiUrl);
  const camera = { isPermitted: true };
  const services = {
    apiUrl,
    generateId: randomUUID,
    openSqliteConnection: disk.openSqliteConnection,
    secureStorage: createMemorySecureStorage(),
    barcodeScanner: { requestPermission: async () => camera.isPermitted, Viewfinder: FakeViewfinder },
    smsComposer: new FakeSmsComposer(),
    mediaPicker: new FakeMediaPicker(),
    fileStorage: new FakeFileStorage(),
    signOnBrowser: new FakeSignOnBrowser(),
    pushService: new FakePushService(),
    DatePicker: FakeDatePicker,
    ...serviceOverrides,
  };

  let view;
  const launchApp = () => {
    emitAppState('active');
    view = render(<App services={services} />);
  };
  const killApp = () => {
    disk.killConnections();
    view?.unmount();
    network.abortRequests();
  };
  cleanupFunctions.push(() => {
    killApp();
    disk.removeFiles();
    network.restoreFetch();
  });

  if (user) {
    await new SessionManager(services).startSession(await createSession(user));
    disk.killConnections();
  }
  network.setConnected(!isOffline);
  launchApp();

  return {
    services,
    disk,
    camera,
    requests: network.requests,
    setFault,
    goOffline: () => act(() => network.setConnected(false)),
    goOnline: () => act(() => network.setConnected(true)),
    setAppState: (appState) => act(() => emitAppState(appState)),
    /** Kills the app and launches it again. Its files, secure storage and connectivity stay. */
    restart() {
      killApp();
      launchApp();
    },
  };
}

export async function signIn(user, password = TEST_PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('Work email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

export async function scanBarcode(payload) {
  fireEvent(await screen.findByTestId('viewfinder'), 'scan', payload);
}

export async function pickDate(date) {
  fireEvent(await screen.findByTestId('date-picker'), 'select', date);
}
