import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTask(subscriberName) {
  const rows = await screen.findAllByRole('button', { name: new RegExp(subscriberName) });
  fireEvent.press(rows.at(-1));
}

export async function typeSearch(text) {
  fireEvent.changeText(await screen.findByLabelText('Search devices'), text);
}

/** Types like a keyboard-wedge scanner: one change per character, then Enter. */
export async function typeWithWedge(payload) {
  const input = await screen.findByLabelText('Search devices');
  for (const character of payload) {
    const { value, selection } = input.props;
    fireEvent.changeText(input, (selection ? '' : value) + character);
  }
  fireEvent(input, 'submitEditing');
}

/** Waits until the first stock sync has been stored. Its second request starts only after that. */
export async function waitForStockSync(app) {
  await waitFor(
    () => {
      app.setAppState('active');
      expect(app.requests).toContainEqual(expect.stringContaining('/sync/stock?cursor='));
    },
    { interval: 500 },
  );
}
