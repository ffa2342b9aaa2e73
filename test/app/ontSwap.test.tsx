import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createDevice, createTenantWithTechnician, getRow, listRows, updateRow } from '../support/factories';
import {
  createInstalledDevice,
  createSwapTask,
  NEW_ONT_SERIAL,
  OLD_ONT_SERIAL,
} from '../support/factories/swapTasks';
import { typeSearch, waitForStockSync } from '../support/hardwareSteps';
import { pressButton } from '../support/homeSteps';
import { renderApp, scanBarcode } from '../support/renderApp';
import { openTask } from './taskDetail/taskDetailActions';

async function openSwapTask(oldSerials?) {
  const { tenant, technician } = await createTenantWithTechnician();
  const records = await createSwapTask(tenant, technician, oldSerials);
  const app = await renderApp({ user: technician });
  await waitForStockSync(app);
  await openTask('Priya Raman');
  return { app, tenant, ...records };
}

async function openReplacementStep() {
  await pressButton('Start swap');
  await pressButton('Choose replacement');
}

async function chooseReplacement(serial = NEW_ONT_SERIAL) {
  await typeSearch(serial);
  await pressButton(serial);
}

async function queueSwapOffline(app) {
  app.goOffline();
  await openReplacementStep();
  await chooseReplacement();
  fireEvent.changeText(await screen.findByPlaceholderText(/^Why is it being swapped/), 'No power.');
  await pressButton('Swap ONT');
  await screen.findByText('Swap queued');
  await pressButton('Back to task');
}

const getDeviceState = async ({ id }) => (await getRow('devices', { id })).state;

it('returns the old ONT and installs the scanned one', async () => {
  const { oldOnts, newOnt } = await openSwapTask();
  await openReplacementStep();

  await pressButton('Scan barcode');
  await scanBarcode(NEW_ONT_SERIAL);
  await pressButton('Swap ONT');

  expect(await screen.findByText('Swap saved')).toBeOnTheScreen();
  expect(await getDeviceState(oldOnts[0])).toBe('returned');
  expect(await getDeviceState(newOnt)).toBe('installed');
});

it('disables the results that are not ONTs in stock, with the reason', async () => {
  const { tenant } = await openSwapTask();
  await createDevice(tenant, { model: 'HG8-AX', kind: 'router' });
  await createInstalledDevice(tenant, { serial: 'HWTC8A41E771' });
  await openReplacementStep();

  await typeSearch('HG8');

  expect(await screen.findByRole('button', { name: /Not an ONT/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'HWTC8A41E771', disabled: true })).toHaveTextContent(/Installed/);
});

it('hides installed devices with "In stock only"', async () => {
  const { tenant } = await openSwapTask();
  const installedOnt = await createInstalledDevice(tenant);
  await openReplacementStep();
  await typeSearch('HG8');
  await screen.findByText(installedOnt.serial);

  fireEvent.press(screen.getByRole('checkbox', { name: 'In stock only' }));

  await waitFor(() => expect(screen.queryByText(installedOnt.serial)).not.toBeOnTheScreen());
  expect(screen.getByText(NEW_ONT_SERIAL)).toBeOnTheScreen();
});

it('makes one process of a double tap', async () => {
  const { app } = await openSwapTask();
  await openReplacementStep();
  await chooseReplacement();
  const button = await screen.findByRole('button', { name: 'Swap ONT', disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Swap saved');
  expect(app.requests.filter((request) => request.endsWith('/ont-swap'))).toHaveLength(1);
});

it('offers no second swap while one is unsent', async () => {
  const { app } = await openSwapTask();

  await queueSwapOffline(app);

  expect(await screen.findByText('Returned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start swap|Swap again/ })).toBeNull();
});

it('resumes at the confirmation, with its note, after an app kill', async () => {
  const { app } = await openSwapTask();
  await openReplacementStep();
  await chooseReplacement();
  fireEvent.changeText(await screen.findByPlaceholderText(/^Why is it being swapped/), 'No power.');
  await waitForStockSync(app);

  app.restart();
  await openTask('Priya Raman');
  await pressButton('Continue swap');

  expect(await screen.findByDisplayValue('No power.')).toBeOnTheScreen();
  expect(screen.getByText(NEW_ONT_SERIAL)).toBeOnTheScreen();
});

it('leaves no unfinished form when it is abandoned before a replacement is chosen', async () => {
  const { app } = await openSwapTask();
  await openReplacementStep();
  await screen.findByText('Find a device');

  app.restart();
  fireEvent.press(await screen.findByRole('tab', { name: /^More/ }));
  await screen.findByText('Everything is sent');
  await pressButton('Sign out');

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

it('asks before leaving a swap that could not be stored', async () => {
  const { app } = await openSwapTask();
  await openReplacementStep();
  await typeSearch(NEW_ONT_SERIAL);
  app.disk.isFull = true;
  await pressButton(NEW_ONT_SERIAL);
  await screen.findByText(/^Your phone couldn't save what you entered/);
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Close');

  expect(await screen.findByText('Leave and lose what you entered?')).toBeOnTheScreen();
});

it('assigns an ONT to a subscriber who has none', async () => {
  const { newOnt } = await openSwapTask([]);
  await pressButton('Assign an ONT');
  await screen.findByText(/^There is nothing to take out/);

  await pressButton('Assign an ONT');
  await chooseReplacement();
  await pressButton('Assign ONT');

  await waitFor(async () => expect(await getDeviceState(newOnt)).toBe('installed'));
});

it('asks which of several ONTs is coming out', async () => {
  await openSwapTask([OLD_ONT_SERIAL, 'ALCLB2F41A77']);

  await openReplacementStep();

  expect(screen.getByText('Pick the ONT that is coming out.')).toBeOnTheScreen();
});

it('returns only the ONT that the user picked', async () => {
  const { oldOnts } = await openSwapTask([OLD_ONT_SERIAL, 'ALCLB2F41A77']);
  await pressButton('Start swap');

  fireEvent.press(await screen.findByRole('radio', { name: /ALCLB2F41A77/ }));
  await pressButton('Choose replacement');
  await chooseReplacement();
  await pressButton('Swap ONT');

  await screen.findByText('Swap saved');
  expect(await Promise.all(oldOnts.map(getDeviceState))).toEqual(['installed', 'returned']);
});

it('saves the serial of a different unit on the wall in the note', async () => {
  const { task } = await openSwapTask();
  await pressButton('Start swap');

  await pressButton('Different unit on the wall?');
  fireEvent.changeText(screen.getByLabelText('Serial on the unit'), 'ZTEG00112233');
  await pressButton('Add to note');
  await pressButton('Choose replacement');
  await chooseReplacement();
  await pressButton('Swap ONT');

  await screen.findByText('Swap saved');
  expect(await listRows('notes', { taskId: task.id })).toMatchObject([
    { body: 'The unit on the wall was ZTEG00112233.' },
  ]);
});

it("adds an unknown replacement serial to the task's notes", async () => {
  const { task } = await openSwapTask();
  await openReplacementStep();
  await typeSearch('ZTEG00112233');

  await pressButton('Look up this label');
  await pressButton('Add to note');

  await waitFor(async () =>
    expect(await listRows('notes', { taskId: task.id })).toMatchObject([
      { body: 'Serial not in inventory: ZTEG00112233' },
    ]),
  );
});

it('resends with another ONT, and the same note, after the replacement was taken', async () => {
  const { app, tenant, task, newOnt } = await openSwapTask();
  await queueSwapOffline(app);
  await updateRow('devices', newOnt, { state: 'returned' });
  const otherOnt = await createDevice(tenant);
  app.goOnline();

  await pressButton('Edit');
  await screen.findByText(`${NEW_ONT_SERIAL} can't be used. Pick another ONT.`);
  await chooseReplacement(otherOnt.serial);
  await pressButton('Swap ONT');

  await screen.findByText('Swap saved');
  expect(await getDeviceState(otherOnt)).toBe('installed');
  expect(await listRows('notes', { taskId: task.id })).toMatchObject([{ body: 'No power.' }]);
});

it("resends against the subscriber's present ONT after the old one was changed", async () => {
  const { app, tenant, subscriber, oldOnts } = await openSwapTask();
  await queueSwapOffline(app);
  await updateRow('devices', oldOnts[0], { state: 'returned', subscriberId: null });
  const presentOnt = await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });
  app.goOnline();

  await pressButton('Edit');
  await screen.findByText(/^The ONT on this account has changed/);
  await pressButton('Choose replacement');
  await pressButton(`Continue with ${NEW_ONT_SERIAL}`);
  await pressButton('Swap ONT');

  await screen.findByText('Swap saved');
  expect(await getDeviceState(presentOnt)).toBe('returned');
});

it('stops the flow when the task is cancelled', async () => {
  const { app, task } = await openSwapTask();
  await openReplacementStep();

  await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
  app.setAppState('active');

  expect(await screen.findByText('This task is closed')).toBeOnTheScreen();
});

it("goes one step back on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSwapTask();
  await openReplacementStep();
  await chooseReplacement();
  await screen.findByText('Confirm swap');

  act(() => addListener.mock.calls.toReversed().some(([, listener]) => listener()));

  expect(await screen.findByText('Step 2 of 4 · Priya Raman')).toBeOnTheScreen();
});
