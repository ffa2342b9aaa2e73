import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createTask, createTenantWithTechnician, getRow, listRows, updateRow } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { restartWithUnsentChanges } from '../support/restartWithUnsentChanges';
import { openTask } from './taskDetail/taskDetailActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const NOTE = 'ONT is on the garage wall.';

function buildCompletion(values = {}) {
  const payload = { fields: {}, baseFields: {}, devices: [], note: { id: randomUUID(), body: NOTE } };
  return { kind: 'assign_hardware', payload, ...values };
}

function buildFailure(code, attempts = 1) {
  return { state: 'failed', attempts, lastError: { status: 409, code } };
}

/** Launches the app offline, with one synced task that has `changes`. */
async function launchOffline(changes, taskValues = {}) {
  const { technician } = await createTenantWithTechnician();
  const task = await createTask(technician, taskValues);
  const app = await renderApp({ user: technician });
  await screen.findAllByText('Dana Okafor');
  app.goOffline();
  await restartWithUnsentChanges(
    app,
    technician,
    changes.map((change) => ({ recordId: task.id, ...change })),
  );
  await screen.findByText(/^Offline · /);
  return { app, task };
}

async function pressLastButton(name) {
  // A dialog's button follows the button of the same name that opened it.
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function openQueue() {
  fireEvent.press(await screen.findByRole('tab', { name: /^More/ }));
  fireEvent.press(await screen.findByText('Offline queue'));
}

describe('a pending process', () => {
  it('is counted on Home with the time of the last sync', async () => {
    await launchOffline([buildCompletion()]);

    expect(await screen.findByText(/^Offline · 1 change waiting to send\s+Last synced \d/)).toBeOnTheScreen();
  });

  it('offers no Discard', async () => {
    await launchOffline([buildCompletion()]);

    await openQueue();

    expect(await screen.findByTestId('waiting-process')).toHaveTextContent(
      /Assign hardware.*Dana Okafor.*Pending/,
    );
    expect(screen.queryByText('Discard')).toBeNull();
  });

  it('is sent on reconnect', async () => {
    const { app, task } = await launchOffline([buildCompletion()]);
    await openQueue();

    app.goOnline();

    await screen.findByText('Everything is sent');
    expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'completed' });
  });

  it('says that it is on hold behind a failed process', async () => {
    await launchOffline([{ kind: 'task_start', ...buildFailure('write_failed') }, buildCompletion()]);

    await openQueue();

    expect(await screen.findByTestId('waiting-process')).toHaveTextContent(/On hold/);
  });

  it('asks for a newer app if its kind and record type are unknown', async () => {
    await launchOffline([{ kind: 'permit_request', recordType: 'permit', recordId: randomUUID() }]);

    await openQueue();

    expect(await screen.findByTestId('waiting-process')).toHaveTextContent(/^Change from a newer app/);
  });

  it('is rendered only near the viewport in a queue of 500', async () => {
    const notes = Array.from({ length: 500 }, () => ({
      kind: 'task_note',
      payload: { id: randomUUID(), body: NOTE },
    }));
    await launchOffline(notes);

    await openQueue();

    await screen.findByText('Pending · 500');
    expect(screen.getAllByTestId('waiting-process').length).toBeLessThan(100);
  });
});

describe('a failed process', () => {
  it.each([
    ['device_not_in_stock', 1, ['Edit', 'Retry', 'Discard']],
    ['write_failed', 1, ['Retry', 'Discard']],
    ['task_cancelled', 1, ['Send to office', 'Retry', 'Discard']],
    ['device_not_in_stock', 3, ['Copy', 'Discard']],
    ['task_cancelled', 3, ['Send to office', 'Copy', 'Discard']],
  ])('with code %s after %i attempts offers %j', async (code, attempts, expectedLabels) => {
    await launchOffline([buildCompletion(buildFailure(code, attempts))]);

    await openQueue();

    const buttons = within(await screen.findByTestId('failed-process-queue')).getAllByLabelText(/./);
    expect(buttons.map((button) => button.props['aria-label'] ?? button.props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  });

  it('counts an attempt when Retry is rejected', async () => {
    const { app } = await launchOffline([buildCompletion(buildFailure('write_failed'))]);
    await app.setFault('conflict', { code: 'write_failed' });
    await openQueue();
    app.goOnline();

    await pressLastButton('Retry');

    expect(await screen.findByText(/attempt 2 of 3/)).toBeOnTheScreen();
  });

  it('copies its input after three attempts', async () => {
    await launchOffline([buildCompletion(buildFailure('write_failed', 3))]);
    await openQueue();

    await pressLastButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(`Assign hardware for Dana Okafor\nNote: ${NOTE}`);
  });

  it('shows both values of a field conflict', async () => {
    const payload = { fields: { rootCause: 'splice' }, baseFields: { rootCause: '' } };
    const { app, task } = await launchOffline([{ kind: 'task_update', payload }], { type: 'repair' });
    await updateRow('tasks', task, { fields: { rootCause: 'drop_cut' } });
    await openQueue();

    app.goOnline();

    expect(await screen.findByTestId('conflict-submittedValue')).toHaveTextContent(/Splice$/);
    expect(screen.getByTestId('conflict-serverValue')).toHaveTextContent(/Drop cut$/);
  });

  it('opens the form on its input with Edit', async () => {
    await launchOffline([buildCompletion(buildFailure('device_not_in_stock'))]);
    await openQueue();

    await pressLastButton('Edit');

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('is discarded with its dependents after a confirmation', async () => {
    await launchOffline([{ kind: 'task_start', ...buildFailure('write_failed') }, buildCompletion()]);
    await openQueue();

    await pressLastButton('Discard');
    await screen.findByText('These depend on it and go with it');
    await pressLastButton('Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('stays, with a clear error, when the disk is full', async () => {
    const { app } = await launchOffline([buildCompletion(buildFailure('write_failed'))]);
    await openQueue();
    app.disk.isFull = true;

    await pressLastButton('Retry');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByTestId('failed-process-queue')).toBeOnTheScreen();
  });

  it('becomes a ticket with Send to office after a cancellation', async () => {
    const { app, task } = await launchOffline([buildCompletion()]);
    await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
    await openQueue();
    app.goOnline();

    await pressLastButton('Send to office');

    await screen.findByText('Everything is sent');
    const ticket = await getRow('tickets', { taskId: task.id });
    expect((await getRow('notes', { ticketId: ticket.id })).body).toContain(NOTE);
  });
});

describe('an unconfirmed change', () => {
  it('is announced by a toast, and Redo applies it once', async () => {
    const { app, task } = await launchOffline([buildCompletion()]);
    await app.setFault('drop-response');
    app.goOnline();
    await screen.findByText(/for Dana Okafor, so it was undone/);
    await app.setFault('none');

    await pressLastButton(/^Redo$/);

    await openQueue();
    await screen.findByText('Everything is sent');
    expect(await listRows('notes', { taskId: task.id })).toHaveLength(1);
  });

  it('is redone offline from Home after a restart', async () => {
    await launchOffline([buildCompletion({ state: 'unconfirmed' })]);

    await pressLastButton('Redo: Assign hardware for Dana Okafor');

    expect(await screen.findByRole('tab', { name: 'More, 1 waiting to send' })).toBeOnTheScreen();
  });

  it("keeps More's row from saying that everything is sent", async () => {
    await launchOffline([buildCompletion({ state: 'unconfirmed' })]);

    fireEvent.press(screen.getByRole('tab', { name: 'More' }));

    expect(await screen.findByText('1 needs attention')).toBeOnTheScreen();
  });

  it('is not listed in the queue, which does not say that everything is sent', async () => {
    await launchOffline([buildCompletion({ state: 'unconfirmed' })]);

    await openQueue();

    expect(await screen.findByText('Nothing in the queue')).toBeOnTheScreen();
    expect(screen.queryByText('Everything is sent')).toBeNull();
  });

  it('releases the later processes of its record when dismissed', async () => {
    const laterNote = { kind: 'task_note', payload: { id: randomUUID(), body: 'Gate was locked.' } };
    const { app, task } = await launchOffline([buildCompletion({ state: 'unconfirmed' }), laterNote]);
    app.goOnline();
    await waitFor(() => expect(screen.queryByText(/^Offline · /)).not.toBeOnTheScreen());
    await openTask();

    await pressLastButton('Dismiss');
    await screen.findByText('Dismiss this change?');
    await pressLastButton('Dismiss');

    await waitFor(async () =>
      expect(await listRows('notes', { taskId: task.id })).toMatchObject([{ body: 'Gate was locked.' }]),
    );
  });
});
