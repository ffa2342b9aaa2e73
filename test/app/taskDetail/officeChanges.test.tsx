import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser, getRow, listRows, updateRow } from '../../support/factories';
import { pressButton } from '../../support/homeSteps';
import {
  changeTaskOnServer,
  listNoteBodies,
  renderTaskDetail,
  typeText,
  waitForTaskRow,
} from './taskDetailActions';

const LEFTOVER_TITLE = "You entered this, and it wasn't sent";

async function reassignTask({ app, tenant, technician, task }) {
  const colleague = await createUser(tenant, { name: 'Lee Tran' });
  await changeTaskOnServer(app, task, { assigneeId: colleague.id, previousAssigneeIds: [technician.id] });
  await screen.findByText(/^Reassigned to Lee Tran/);
}

/** Completes a survey whose Hazards field the office changed while the phone was offline. */
async function causeFieldConflict() {
  const context = await renderTaskDetail({ type: 'survey', fields: { serviceability: 'serviceable' } });
  context.app.goOffline();
  await typeText('Hazards', 'Dog');
  await pressButton('Complete');
  await screen.findByText(/not sent to the office yet$/);
  await updateRow('tasks', context.task, { fields: { serviceability: 'serviceable', hazards: 'Wasps' } });
  context.app.goOnline();
  await screen.findByText("“Complete task” wasn't saved");
  return context;
}

describe('a change by the office while the task is open', () => {
  it('updates untouched fields and keeps touched ones', async () => {
    const { app, task } = await renderTaskDetail({ type: 'install' });
    await typeText('Download', '938');

    await changeTaskOnServer(app, task, { fields: { downloadMbps: '500', terminalPort: 'T4/2' } });

    await screen.findByDisplayValue('T4/2');
    expect(screen.getByLabelText('Download')).toHaveDisplayValue('938');
    expect(screen.getByText('The office has: 500 Mbps')).toBeOnTheScreen();
  });

  it("shows a new due time in the tenant's time zone and keeps the input", async () => {
    const { app, tenant, task } = await renderTaskDetail();
    await updateRow('tenants', tenant, { timezone: 'America/Chicago' });
    await typeText('Note', 'Half done.');

    await changeTaskOnServer(app, task, { dueAt: '2020-01-12T00:30:00Z' });

    expect(await screen.findByText(/^Rescheduled\. Due Jan 11, 2020, 6:30\sPM\.$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half done.');
  });

  it('lets the previous assignee complete a reassigned task', async () => {
    const context = await renderTaskDetail();
    await typeText('Note', 'Already done.');
    await reassignTask(context);

    await pressButton('Complete');

    await waitForTaskRow(context.task, { status: 'completed', completedBy: context.technician.id });
  });

  it('lets the previous assignee hand over their input', async () => {
    const context = await renderTaskDetail();
    await typeText('Note', 'Half done.');
    await reassignTask(context);

    await pressButton('Hand it over');

    expect(await screen.findByText('Note: Half done.')).toBeOnTheScreen();
  });

  it("takes only notes on another technician's task", async () => {
    const { app, tenant, task } = await renderTaskDetail();
    const colleague = await createUser(tenant, { name: 'Lee Tran' });

    await changeTaskOnServer(app, task, { assigneeId: colleague.id });

    await screen.findByText('Assigned to Lee Tran. You can read it and add a note.');
    expect(screen.queryByRole('button', { name: 'Complete' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
  });

  it('sends the input of all forms of a cancelled task to the office', async () => {
    const { app, task } = await renderTaskDetail({ type: 'install' });
    await typeText('Download', '938');
    await pressButton("Can't finish this task?");
    await typeText('Note for the office', 'Gate is locked.');
    await changeTaskOnServer(app, task, { cancelledAt: new Date().toISOString() });

    await pressButton('Send to office');

    const ticket = await waitFor(() => getRow('tickets', { taskId: task.id }));
    expect(await listNoteBodies({ ticketId: ticket.id })).toEqual([
      'Download: 938 Mbps\nNote: Gate is locked.',
    ]);
    expect(screen.queryByText(LEFTOVER_TITLE)).toBeNull();
  });

  it('clears the input of a task that someone else completed, after a confirmation', async () => {
    const { app, task } = await renderTaskDetail();
    await typeText('Note', 'Half done.');
    await changeTaskOnServer(app, task, {
      status: 'completed',
      completedAt: new Date().toISOString(),
      completedBy: task.assigneeId,
    });
    await screen.findByText('Note: Half done.');

    await pressButton('Clear');
    await pressButton('Clear it');

    await waitFor(() => expect(screen.queryByText(LEFTOVER_TITLE)).not.toBeOnTheScreen());
    expect(await listRows('tickets', { taskId: task.id })).toEqual([]);
  });
});

describe('a failed completion', () => {
  it("shows the server's state and takes no new write", async () => {
    await causeFieldConflict();

    expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  it("is edited and sent again with the server's value as its base", async () => {
    const { task } = await causeFieldConflict();

    await pressButton('Edit');
    await screen.findByDisplayValue('Dog');
    await typeText('Hazards', 'Dog and wasps');
    await pressButton('Complete');

    await waitForTaskRow(task, { status: 'completed', fields: { hazards: 'Dog and wasps' } });
  });

  it('stays failed when the edit is cancelled', async () => {
    await causeFieldConflict();

    await pressButton('Edit');
    await pressButton('Cancel');

    expect(await screen.findByText("“Complete task” wasn't saved")).toBeOnTheScreen();
  });

  it('returns its input to the form after Discard', async () => {
    await causeFieldConflict();

    await pressButton('Discard');
    await screen.findByText('Discard this change?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

    expect(await screen.findByLabelText('Hazards')).toHaveDisplayValue('Dog');
  });
});
