import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import {
  createDevice,
  createSubscriber,
  createTask,
  createTenantWithTechnician,
  getRow,
} from '../support/factories';
import { createInstalledDevice } from '../support/factories/swapTasks';
import { waitForStockSync } from '../support/hardwareSteps';
import { pressButton } from '../support/homeSteps';
import { renderApp, scanBarcode } from '../support/renderApp';
import { openTask } from './taskDetail/taskDetailActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const SERIAL = 'HWTC1A2B3C4D';

async function openHardwareTask() {
  const { tenant, technician } = await createTenantWithTechnician();
  const device = await createDevice(tenant, { serial: SERIAL, macAddress: '00005E0053A1' });
  const task = await createTask(technician);
  await createTask(technician, {
    subscriberId: (await createSubscriber(tenant, { name: 'Noor Khalil' })).id,
  });
  const app = await renderApp({ user: technician });
  await waitForStockSync(app);
  await openTask('Dana Okafor');
  return { app, tenant, task, device };
}

async function scanLabels(...payloads) {
  await pressButton('Scan barcode');
  for (const payload of payloads) await scanBarcode(payload);
}

const listRemoveButtons = () => screen.queryAllByRole('button', { name: /^Remove / });

it('adds one device for a truncated read, repeated frames and a second barcode of the label', async () => {
  await openHardwareTask();

  await scanLabels('HWTC1A2B3C4', SERIAL, SERIAL, '00:00:5e:00:53:a1');
  await pressButton('Done');

  expect(listRemoveButtons()).toHaveLength(1);
});

it('keeps scanning after a part number, and looks it up once', async () => {
  const { app } = await openHardwareTask();

  await scanLabels('3FE49331AAAB', '3FE49331AAAB', SERIAL);

  expect(await screen.findByText('Added')).toBeOnTheScreen();
  expect(await screen.findByText(/^Not in inventory/)).toBeOnTheScreen();
  expect(app.requests.filter((request) => request === 'POST /devices/lookup')).toHaveLength(1);
});

it('confirms an added device with haptics', async () => {
  await openHardwareTask();
  notificationAsync.mockClear();

  await scanLabels(SERIAL);

  await waitFor(() => expect(notificationAsync).toHaveBeenCalledWith('success'));
});

it('neither shows nor sends a Wi-Fi payload', async () => {
  const { app } = await openHardwareTask();

  await scanLabels('WIFI:T:WPA;S:Example;P:example-only;;');

  expect(await screen.findByText(/^We skipped a Wi-Fi code/)).toBeOnTheScreen();
  expect(screen.queryByText(/example-only/)).toBeNull();
  expect(app.requests).not.toContain('POST /devices/lookup');
});

it('does not ask for the serial when the Wi-Fi code follows it', async () => {
  await openHardwareTask();
  await scanLabels(SERIAL);
  await screen.findByText('Added');

  await scanBarcode('WIFI:T:WPA;S:Example;P:example-only;;');

  expect(screen.queryByText(/^We skipped a Wi-Fi code/)).toBeNull();
});

it('says why an installed device is not added', async () => {
  const { tenant } = await openHardwareTask();
  const device = await createInstalledDevice(tenant);

  await scanLabels(device.serial);

  expect(await screen.findByText('In use at another address')).toBeOnTheScreen();
  expect(listRemoveButtons()).toHaveLength(0);
});

it('adds an unknown serial to the note', async () => {
  await openHardwareTask();
  await scanLabels('ZTEG00112233');

  await pressButton('Add to note');
  await pressButton('Done');

  expect(screen.getByDisplayValue('Serial not in inventory: ZTEG00112233')).toBeOnTheScreen();
});

it('lets the server resolve a label that was kept offline', async () => {
  const { app, tenant, task } = await openHardwareTask();
  app.goOffline();
  const device = await createDevice(tenant, { serial: '5A54454700112233' });
  await scanLabels('ZTEG00112233');

  await pressButton('Keep');
  await pressButton('Done');
  await pressButton('Complete');
  await screen.findByText(/not sent to the office yet/);
  app.goOnline();

  await waitFor(async () =>
    expect(await getRow('devices', { id: device.id })).toMatchObject({ subscriberId: task.subscriberId }),
  );
});

it("refuses a device that another task's queued completion holds", async () => {
  const { app } = await openHardwareTask();
  app.goOffline();
  await scanLabels(SERIAL);
  await pressButton('Done');
  await pressButton('Complete');
  await pressButton('Next task');

  await scanLabels(SERIAL);

  expect(await screen.findByText('You picked it for another task')).toBeOnTheScreen();
});

it('removes one of several devices', async () => {
  const { tenant } = await openHardwareTask();
  const router = await createDevice(tenant, { kind: 'router' });
  await scanLabels(SERIAL, router.serial);
  await pressButton('Done');

  await pressButton(`Remove ${SERIAL}`);

  expect(screen.queryByText(SERIAL)).toBeNull();
  expect(screen.getByText(router.serial)).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await openHardwareTask();
  await pressButton('Scan barcode');

  await pressButton('Turn the flashlight on');

  expect(await screen.findByTestId('viewfinder')).toHaveProp('isTorchOn', true);
});

it('offers manual entry when camera access is denied', async () => {
  const { app } = await openHardwareTask();
  app.camera.isPermitted = false;
  await pressButton('Scan barcode');
  await screen.findByText('Camera access is off');

  await pressButton('Type serial');

  expect(screen.getByLabelText('Search devices')).toBeOnTheScreen();
});

it('starts the camera on return from Settings with access allowed', async () => {
  const { app } = await openHardwareTask();
  app.camera.isPermitted = false;
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
    app.camera.isPermitted = true;
  });
  await pressButton('Scan barcode');

  await pressButton('Open Settings');
  app.setAppState('background');
  app.setAppState('active');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

it('restarts the camera after an error', async () => {
  await openHardwareTask();
  await pressButton('Scan barcode');
  fireEvent(await screen.findByTestId('viewfinder'), 'error');
  await screen.findByText("The camera didn't start");

  await pressButton('Try again');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});
