import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDevice,
  createSubscriber,
  createTask,
  createTenantWithTechnician,
  getRow,
  listRows,
} from '../../support/factories';
import { pressButton } from '../../support/homeSteps';
import { renderApp, scanBarcode } from '../../support/renderApp';
import {
  chooseOption,
  listNoteBodies,
  openTask,
  renderTaskDetail,
  typeText,
  waitForTaskRow,
} from './taskDetailActions';

const DEVICE_OR_NOTE_ERROR = 'Add a device or write a note to complete this task.';

describe('acceptance checks', () => {
  it('check 1: completes Assign Hardware with a note and no device, and saves the note', async () => {
    const { task } = await renderTaskDetail();

    await typeText('Note', 'Subscriber is keeping their own router.');
    await pressButton('Complete');

    await screen.findByText(/^Completed at .* · saved to the office$/);
    await waitForTaskRow(task, { status: 'completed' });
    expect(await listNoteBodies({ taskId: task.id })).toEqual(['Subscriber is keeping their own router.']);
  });

  it('check 2: asks for a device or a note when Assign Hardware has neither', async () => {
    const { app } = await renderTaskDetail();

    await typeText('Note', '   ');
    await pressButton('Complete');

    expect(await screen.findByText(DEVICE_OR_NOTE_ERROR)).toBeOnTheScreen();
    expect(app.requests.filter((request) => request.endsWith('/complete'))).toEqual([]);
  });

  it('check 3: shows every field of a completed task with no control to edit it', async () => {
    const fields = {
      opticalPowerDbm: '-19.4',
      downloadMbps: '938',
      dropType: 'buried',
      ontLocation: 'Garage',
    };

    await renderTaskDetail({ type: 'install', status: 'completed', fields });

    for (const value of ['-19.4 dBm', '938 Mbps', 'Buried', 'Garage'])
      expect(screen.getByText(value)).toBeOnTheScreen();
    expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Scan barcode' })).toBeNull();
  });
});

describe('completing offline', () => {
  it.each([
    {
      type: 'install',
      texts: {
        'Light level at the ONT': '-19,4',
        Download: '938',
        Upload: '921',
        'ONT location': ' Garage ',
      },
      options: ['Buried'],
      fields: {
        opticalPowerDbm: '-19.4',
        downloadMbps: '938',
        uploadMbps: '921',
        dropType: 'buried',
        ontLocation: 'Garage',
      },
    },
    {
      type: 'repair',
      texts: { 'Work done': 'Respliced the drop.', 'Light level after': '\u221219.4' },
      options: ['Drop cut', 'Yes'],
      fields: {
        rootCause: 'drop_cut',
        resolution: 'Respliced the drop.',
        serviceRestored: 'yes',
        opticalPowerDbm: '-19.4',
      },
    },
    {
      type: 'survey',
      texts: { 'Estimated drop length': '42,5', Hazards: 'Dog' },
      options: ['Needs construction'],
      fields: { serviceability: 'needs_construction', dropLengthMeters: '42.5', hazards: 'Dog' },
    },
    { type: 'ont_swap', texts: { Reason: 'No power' }, options: [], fields: { swapReason: 'No power' } },
    { type: 'assign_hardware', texts: {}, options: [], fields: {} },
  ])('delivers a whole $type task after reconnecting', async ({ type, texts, options, fields }) => {
    const { app, task } = await renderTaskDetail({ type, status: 'open' });
    app.goOffline();

    await pressButton('Start');
    for (const [label, text] of Object.entries(texts)) await typeText(label, text);
    for (const option of options) await chooseOption(option);
    await typeText('Note', 'Tested with the subscriber.');
    await pressButton('Complete');
    await screen.findByText(/not sent to the office yet$/);
    app.goOnline();

    await waitForTaskRow(task, { status: 'completed' });
    expect((await getRow('tasks', { id: task.id })).fields).toEqual(fields);
    expect(await listNoteBodies({ taskId: task.id })).toEqual(['Tested with the subscriber.']);
  });
});

describe('Complete', () => {
  it('installs a scanned device', async () => {
    const { tenant, task } = await renderTaskDetail();
    const device = await createDevice(tenant);

    await pressButton('Scan barcode');
    await scanBarcode(device.serial);
    await screen.findByText('Added');
    await pressButton('Done');
    await pressButton('Complete');

    await waitForTaskRow(task, { status: 'completed' });
    expect(await getRow('devices', { id: device.id })).toMatchObject({ state: 'installed' });
  });

  it('names the required fields that are missing', async () => {
    await renderTaskDetail({ type: 'install', fields: { downloadMbps: '938' } });

    await chooseOption('Aerial');
    await pressButton('Complete');

    expect(await screen.findByText('Still needed: Light level at the ONT, ONT location')).toBeOnTheScreen();
    expect(screen.getByText('2 of 4 required')).toBeOnTheScreen();
  });

  it('asks for a swap or a note on an ONT swap task', async () => {
    await renderTaskDetail({ type: 'ont_swap' });

    await pressButton('Complete');

    expect(await screen.findByText('Swap the ONT or write a note to complete this task.')).toBeOnTheScreen();
  });

  it('accepts a note that was added after Start instead of the note box', async () => {
    const { task } = await renderTaskDetail();

    await pressButton('Add note');
    await typeText('Your note', 'No hardware needed.');
    await pressButton('Save note');
    await screen.findByText('Notes · 1');
    await pressButton('Complete');

    await waitForTaskRow(task, { status: 'completed' });
  });

  it('does not accept a note that was added before Start', async () => {
    await renderTaskDetail({ status: 'open' });

    await pressButton('Add note');
    await typeText('Your note', 'On my way.');
    await pressButton('Save note');
    await screen.findByText('Notes · 1');
    await pressButton('Start');
    await pressButton('Complete');

    expect(await screen.findByText(DEVICE_OR_NOTE_ERROR)).toBeOnTheScreen();
  });

  it('names the limit of a note that is too long', async () => {
    await renderTaskDetail();

    await typeText('Note', 'a'.repeat(10_001));
    await pressButton('Complete');

    expect(await screen.findByText('Use at most 10000 characters. This has 10001.')).toBeOnTheScreen();
  });

  it('makes one process of a double tap', async () => {
    const { app, task } = await renderTaskDetail();
    await typeText('Note', 'Done.');
    const button = screen.getByRole('button', { name: 'Complete' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText(/saved to the office$/);
    expect(app.requests.filter((request) => request.endsWith('/complete'))).toHaveLength(1);
    expect(await listRows('notes', { taskId: task.id })).toHaveLength(1);
  });

  it('offers the next task afterwards', async () => {
    const { tenant, technician } = await createTenantWithTechnician();
    const subscriber = await createSubscriber(tenant, {
      name: 'Priya Raman',
      address: '1290 Harbor View Drive',
    });
    await createTask(technician);
    await createTask(technician, { type: 'survey', status: 'open', subscriberId: subscriber.id });
    await renderApp({ user: technician });
    await openTask();

    await typeText('Note', 'Done.');
    await pressButton('Complete');
    await pressButton('Next task');

    expect(await screen.findByText('1290 Harbor View Drive · Fiber 1 Gig')).toBeOnTheScreen();
  });
});
