import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateRow } from '../../support/factories';
import { pressButton } from '../../support/homeSteps';
import { changeTaskOnServer, renderTaskDetail, typeText } from './taskDetailActions';

const HOME_BANNER = /^The task for Dana Okafor was cancelled/;

it('shows the input of a completion that is discarded on a cancelled task', async () => {
  const { app, task } = await renderTaskDetail();
  app.goOffline();
  await typeText('Note', 'Half done.');
  await pressButton('Complete');
  await screen.findByText(/not sent to the office yet$/);
  await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
  app.goOnline();
  await screen.findByText(/^The office cancelled this task/);

  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText("You entered this, and it wasn't sent")).toBeOnTheScreen();
  expect(screen.getByText('Note: Half done.')).toBeOnTheScreen();
});

it("removes Home's banner for a draft that holds nothing to send once the task is opened", async () => {
  const { app, task } = await renderTaskDetail();
  await typeText('Note', ' ');
  await pressButton('Back');
  await changeTaskOnServer(app, task, { cancelledAt: new Date().toISOString() });

  fireEvent.press(await screen.findByText(HOME_BANNER));
  await screen.findByRole('button', { name: 'Back to tasks' });
  await pressButton('Back');

  await screen.findByText('No tasks assigned');
  await waitFor(() => expect(screen.queryByText(HOME_BANNER)).not.toBeOnTheScreen());
});

it('closes the form of a covered task that is cancelled, so that leaving it sends no edit', async () => {
  const { app, task } = await renderTaskDetail({ type: 'survey' });
  await typeText('Hazards', 'Dog');
  await pressButton(/^Dana Okafor/);
  await changeTaskOnServer(app, task, { cancelledAt: new Date().toISOString() });
  await waitFor(() =>
    expect(screen.queryByDisplayValue('Dog', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );

  act(() => app.services.pushService.messages.emit({ type: 'task', change: 'several' }));
  await pressButton('View');

  expect(await screen.findByText(HOME_BANNER)).toBeOnTheScreen();
  expect(app.requests).not.toContain(`PATCH /tasks/${task.id}`);
});

it('offers to finish a note draft that is the only input left on a completed task', async () => {
  await renderTaskDetail({ status: 'completed' });
  await pressButton('Add note');
  await typeText('Your note', 'Half a');
  await pressButton('Close');

  await pressButton(/^You started a note/);

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Half a');
});
