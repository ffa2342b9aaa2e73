import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TaskDetailScreen } from '@/screens/tasks/TaskDetailScreen';
import { getRow } from '../../support/factories';
import { pressButton } from '../../support/homeSteps';
import { openTask, renderTaskDetail, typeText, waitForTaskRow } from './taskDetailActions';

const STORAGE_ERROR = /^Your phone couldn't save what you entered/;

/** Lets the draft writes that have been issued reach the disk. They take no timer and no network. */
function flushDraftWrites() {
  return act(() => new Promise((resolve) => setImmediate(resolve)));
}

describe('the form draft', () => {
  it('restores every keystroke after an app kill', async () => {
    const { app } = await renderTaskDetail({ type: 'install' });
    await typeText('Light level at the ONT', '-19,');
    await typeText('Note', 'Half a sent');
    await flushDraftWrites();

    app.restart();
    await openTask();

    expect(await screen.findByLabelText('Light level at the ONT')).toHaveDisplayValue('-19,');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a sent');
  });

  it('shows what was typed on a second screen of the same task', async () => {
    const { task } = await renderTaskDetail();
    await typeText('Note', 'First screen.');
    const { navigation } = screen.UNSAFE_getByType(TaskDetailScreen).props;
    act(() => navigation.push('TaskDetail', { taskId: task.id }));
    await screen.findByDisplayValue('First screen.');
    await typeText('Note', 'First screen. Second screen.');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('First screen. Second screen.')).toBeOnTheScreen();
  });

  it('restores typed values after a kill while the camera is open', async () => {
    const { app } = await renderTaskDetail();
    await typeText('Note', 'Typed before scanning.');
    await pressButton('Scan barcode');
    await screen.findByTestId('viewfinder');

    app.restart();
    await openTask();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Typed before scanning.');
  });

  it('queues the valid fields on leaving and keeps the rest', async () => {
    const { task } = await renderTaskDetail({ type: 'install' });
    await typeText('Download', '938');
    await typeText('Light level at the ONT', '194');
    await typeText('Note', 'Back after lunch.');

    await pressButton('Back');
    await waitForTaskRow(task, { fields: { downloadMbps: '938' } });
    await openTask();

    expect((await getRow('tasks', { id: task.id })).fields).toEqual({ downloadMbps: '938' });
    expect(await screen.findByLabelText('Light level at the ONT')).toHaveDisplayValue('194');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Back after lunch.');
  });

  it('queues nothing on leaving when a change was undone', async () => {
    const { app } = await renderTaskDetail({ type: 'install', fields: { downloadMbps: '938' } });
    app.goOffline();
    await typeText('Download', '93');
    await typeText('Download', '938');

    await pressButton('Back');
    await openTask();

    expect(screen.queryAllByText('Waiting to send')).toEqual([]);
  });

  it('is not written again by a keystroke that follows Complete', async () => {
    await renderTaskDetail();
    await typeText('Note', 'Done');
    const noteBox = screen.getByLabelText('Note');

    fireEvent.press(screen.getByRole('button', { name: 'Complete' }));
    for (let tickCount = 0; tickCount < 20; tickCount++) await Promise.resolve();
    fireEvent.changeText(noteBox, 'Done.');

    await screen.findByText(/saved to the office$/);
    expect(screen.queryByText("You entered this, and it wasn't sent")).toBeNull();
  });
});

describe('a full disk', () => {
  it('keeps the form when Complete cannot be stored, and completes once there is space', async () => {
    const { app, task } = await renderTaskDetail();
    app.disk.isFull = true;
    await typeText('Note', 'Checked the link.');

    await pressButton('Complete');
    await screen.findByText(/^We couldn't save that on this phone/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Checked the link.');
    app.disk.isFull = false;
    await pressButton('Complete');

    await waitForTaskRow(task, { status: 'completed' });
  });

  it('asks before leaving input that could not be stored', async () => {
    const { app } = await renderTaskDetail();
    await screen.findByLabelText('Note');
    app.disk.isFull = true;
    await typeText('Note', 'Checked the link.');
    await screen.findByText(STORAGE_ERROR);

    await pressButton('Back');
    await pressButton('Stay');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Checked the link.');
  });

  it('leaves once the user accepts the loss', async () => {
    const { app } = await renderTaskDetail();
    app.disk.isFull = true;
    await typeText('Note', 'Checked the link.');
    await screen.findByText(STORAGE_ERROR);

    await pressButton('Back');
    await pressButton('Leave');

    await waitFor(() => expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen());
  });
});
