import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Finds and presses in one step: a button can unmount in between, and `fireEvent` then does nothing. */
export async function pressButton(name: string | RegExp) {
  const getButton = () => screen.getByRole('button', { name, disabled: false });
  await waitFor(getButton);
  fireEvent.press(getButton());
}

export function findTaskRow(subscriberName: string) {
  return screen.findByRole('button', { name: new RegExp(subscriberName) });
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

/** Starts the task and returns to the list. */
export async function startTask(subscriberName: string) {
  fireEvent.press(await findTaskRow(subscriberName));
  await pressButton(/^Start/);
  await screen.findByRole('button', { name: /^Complete/ });
  await pressButton('Back');
}

export async function signOut() {
  await openTab('More');
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('Work email');
}
