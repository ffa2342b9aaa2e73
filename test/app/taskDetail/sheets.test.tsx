import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRow, listRows } from '../../support/factories';
import { pressButton } from '../../support/homeSteps';
import { chooseOption, listNoteBodies, renderTaskDetail, typeText, waitUntilSent } from './taskDetailActions';

function tapTwice(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
}

describe('Add note', () => {
  it('adds a note, with its author, to a completed task', async () => {
    const { task } = await renderTaskDetail({ status: 'completed' });

    await pressButton('Add note');
    await typeText('Your note', 'Left the old router on the porch.');
    await pressButton('Save note');

    expect(await screen.findByText(/^Sam Whitaker · /)).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listNoteBodies({ taskId: task.id })).toEqual(['Left the old router on the porch.']),
    );
  });

  it('keeps the text when the sheet is closed', async () => {
    await renderTaskDetail();
    await pressButton('Add note');
    await typeText('Your note', 'Half a');

    await pressButton('Close');
    await pressButton('Add note');

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Half a');
  });

  it('keeps text that could not be stored when the user stays', async () => {
    const { app } = await renderTaskDetail();
    await pressButton('Add note');
    app.disk.isFull = true;
    await typeText('Your note', 'Half a');
    await screen.findByText(/^Your phone couldn't save what you entered/);

    await pressButton('Close');
    await pressButton('Stay');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a');
  });

  it('refuses a blank note', async () => {
    await renderTaskDetail();

    await pressButton('Add note');
    await pressButton('Save note');

    expect(await screen.findByText('Write a note first.')).toBeOnTheScreen();
  });

  it('saves one note on a double tap', async () => {
    const { task } = await renderTaskDetail();
    await pressButton('Add note');
    await typeText('Your note', 'Once.');

    tapTwice('Save note');

    await screen.findByText('Notes · 1');
    await waitUntilSent();
    expect(await listNoteBodies({ taskId: task.id })).toEqual(['Once.']);
  });
});

describe("Can't finish", () => {
  it('raises one linked ticket on a double tap, and the task keeps its status', async () => {
    const { task } = await renderTaskDetail();
    await pressButton("Can't finish this task?");
    await chooseOption('Nobody home');
    await typeText('Note for the office', 'Knocked and called twice.');

    tapTwice('Tell the office');

    await screen.findByText("Can't finish: nobody home");
    await waitUntilSent();
    const tickets = await listRows('tickets', { taskId: task.id });
    expect(tickets).toHaveLength(1);
    expect(await listNoteBodies({ ticketId: tickets[0].id })).toEqual(['Knocked and called twice.']);
    expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'in_progress' });
  });

  it('asks for a reason', async () => {
    await renderTaskDetail();

    await pressButton("Can't finish this task?");
    await pressButton('Tell the office');

    expect(await screen.findByText('Choose what stopped you.')).toBeOnTheScreen();
  });
});
