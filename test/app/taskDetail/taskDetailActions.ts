import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTask, createTenantWithTechnician, getRow, listRows, updateRow } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Taps the task's row, which follows the next-task card that repeats the subscriber's name. */
export async function openTask(subscriberName = 'Dana Okafor') {
  fireEvent.press((await screen.findAllByText(subscriberName)).at(-1));
  await screen.findByText(/^Due /);
  await screen.findByText(/ · Fiber /);
}

export async function renderTaskDetail(taskValues = {}) {
  const { tenant, technician } = await createTenantWithTechnician();
  const task = await createTask(technician, taskValues);
  const app = await renderApp({ user: technician });
  await openTask();
  return { app, tenant, technician, task };
}

/** Changes the task as the office does, and makes the app sync. */
export async function changeTaskOnServer(app, task, values) {
  await updateRow('tasks', task, values);
  app.setAppState('background');
  app.setAppState('active');
}

export function waitForTaskRow(task, expected) {
  return waitFor(async () => expect(await getRow('tasks', { id: task.id })).toMatchObject(expected));
}

export async function listNoteBodies(filter) {
  return (await listRows('notes', filter)).map((note) => note.body);
}

export function waitUntilSent() {
  return waitFor(() => expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen());
}
