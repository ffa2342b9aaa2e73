import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSubscriber, createTask, createTenantWithTechnician } from '../support/factories';
import { findTaskRow, pressButton } from '../support/homeSteps';
import { renderApp } from '../support/renderApp';

let app;
let tenant;
let technician;
let visibleTask;
beforeEach(async () => {
  ({ tenant, technician } = await createTenantWithTechnician());
  visibleTask = await createTask(technician);
  app = await renderApp({ user: technician });
  fireEvent.press(await findTaskRow('Dana Okafor'));
  await screen.findByRole('heading', { name: 'Assign hardware' });
});

function pushTaskChange(change, { id, type }) {
  const message = { type: 'task', change, taskId: id, taskType: type, subscriberName: 'Dana Okafor' };
  act(() => app.services.pushService.messages.emit(message));
}

it("opens a toast's task above the task in progress, to which Back returns", async () => {
  const subscriber = await createSubscriber(tenant, { name: 'Priya Raman' });
  pushTaskChange('assigned', await createTask(technician, { type: 'repair', subscriberId: subscriber.id }));

  await pressButton('Open');
  await screen.findByRole('heading', { name: 'Repair' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Assign hardware' })).toBeOnTheScreen();
});

it("returns to a toast's task that is below the visible screen", async () => {
  await pressButton(/^Dana Okafor/);
  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'Assign hardware' })).not.toBeOnTheScreen(),
  );
  pushTaskChange('rescheduled', visibleTask);

  await pressButton('Open');
  await screen.findByRole('heading', { name: 'Assign hardware' });
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: /^Tasks/ })).toBeOnTheScreen();
});

it("stays on a toast's task that is the visible screen", async () => {
  pushTaskChange('rescheduled', visibleTask);

  await pressButton('Open');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: /^Tasks/ })).toBeOnTheScreen();
});
