import { fireEvent, screen } from '@testing-library/react-native';
import { findTaskRow, openTab, pressButton } from './homeSteps';

/** Waits for the first sync, which stores the task's account. */
export function waitForSync() {
  return findTaskRow('Dana Okafor');
}

export async function searchSubscribers(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search subscribers'), query);
}

export async function openAccount(name = 'Dana Okafor') {
  await openTab('Subscribers');
  await searchSubscribers(name);
  await pressButton(new RegExp(name));
}
