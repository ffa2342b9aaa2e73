import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRow, listRows, updateRow } from '../../support/factories';
import { pressButton } from '../../support/homeSteps';
import {
  chooseOption,
  listNoteBodies,
  openTask,
  renderTaskDetail,
  typeText,
  waitForTaskRow,
} from './taskDetailActions';

/** Makes the server refuse the write of the button named `buttonName`, then opens its editor. */
async function refuseAndEdit(app, buttonName) {
  await app.setFault('conflict', { code: 'validation_failed' });
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Edit' });
  await app.setFault('none');
  await pressButton('Edit');
}

it('replaces a failed note with its edited text', async () => {
  const { app, task } = await renderTaskDetail();
  await pressButton('Add note');
  await typeText('Your note', 'Gate is locked.');
  await refuseAndEdit(app, 'Save note');
  await screen.findByDisplayValue('Gate is locked.');

  await typeText('Your note', 'Side gate is locked.');
  await pressButton('Save note');

  await waitFor(async () =>
    expect(await listNoteBodies({ taskId: task.id })).toEqual(['Side gate is locked.']),
  );
});

it('replaces a failed escalation with its edited reason and keeps its note', async () => {
  const { app, task } = await renderTaskDetail();
  await pressButton("Can't finish this task?");
  await chooseOption('Nobody home');
  await typeText('Note for the office', 'Gate is locked.');
  await refuseAndEdit(app, 'Tell the office');

  await chooseOption('No access');
  await pressButton('Tell the office');

  const ticket = await waitFor(() => getRow('tickets', { taskId: task.id }));
  expect(await listRows('tickets', { taskId: task.id })).toMatchObject([
    { subject: "Can't finish: no access" },
  ]);
  expect(await listNoteBodies({ ticketId: ticket.id })).toEqual(['Gate is locked.']);
});

it('offers to continue an unsent edit in place of Retry', async () => {
  const { app } = await renderTaskDetail();
  await typeText('Note', 'Link is up.');
  await refuseAndEdit(app, 'Complete');
  await screen.findByDisplayValue('Link is up.');
  await typeText('Note', 'Link is up at 940 Mbps.');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Continue editing' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

describe('Discard after an edit that was not sent', () => {
  async function discardChange() {
    await pressButton('Discard');
    await screen.findByText('Discard this change?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  }

  it("returns the edited completion to the task's form", async () => {
    const { app } = await renderTaskDetail();
    await typeText('Note', 'Link is up.');
    await refuseAndEdit(app, 'Complete');
    await screen.findByDisplayValue('Link is up.');
    await typeText('Note', 'Link is up at 940 Mbps.');
    await pressButton('Cancel');

    await discardChange();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Link is up at 940 Mbps.');
  });

  it('returns the edited note to its sheet', async () => {
    const { app } = await renderTaskDetail();
    await pressButton('Add note');
    await typeText('Your note', 'Gate is locked.');
    await refuseAndEdit(app, 'Save note');
    await typeText('Your note', 'Side gate is locked.');
    await pressButton('Close');

    await discardChange();

    await pressButton('Add note');
    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Side gate is locked.');
  });
});

describe('a field update that conflicts', () => {
  async function editConflictingUpdate() {
    const { app, task } = await renderTaskDetail({ type: 'survey' });
    app.goOffline();
    await typeText('Hazards', 'Dog');
    await pressButton('Back');
    await screen.findByText('Waiting to send');
    await updateRow('tasks', task, { fields: { hazards: 'Wasps' } });
    await openTask();
    app.goOnline();
    await pressButton('Edit');
    await screen.findByText('The office has: Wasps');
    return task;
  }

  it('is saved with the edited value, without the fields that Complete requires', async () => {
    const task = await editConflictingUpdate();

    await typeText('Hazards', 'Dog and wasps');
    await pressButton('Save changes');

    await waitForTaskRow(task, { status: 'in_progress', fields: { hazards: 'Dog and wasps' } });
  });

  it("unblocks the task when the edit adopts the office's value", async () => {
    await editConflictingUpdate();

    await typeText('Hazards', 'Wasps');
    await pressButton('Save changes');

    await screen.findByRole('button', { name: 'Complete' });
    await waitFor(() => expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Hazards')).toHaveDisplayValue('Wasps');
  });
});
