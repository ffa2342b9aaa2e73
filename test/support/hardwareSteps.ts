import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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
