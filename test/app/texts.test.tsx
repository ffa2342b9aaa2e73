import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRows, updateRow } from '../support/factories';
import { createText, createTextHistory, createTextScenario } from '../support/factories/texts';
import { pressButton } from '../support/homeSteps';
import { renderApp } from '../support/renderApp';
import { openTask, typeText } from './taskDetail/taskDetailActions';

const DIALOG_TITLE = "This text will be sent from your company's messaging number";
const BODY = 'I am outside.';

async function openTextScreen({ technician }) {
  const app = await renderApp({ user: technician });
  await pressButton('Text subscriber');
  await screen.findByLabelText('Message');
  return app;
}

async function confirmDialog() {
  await screen.findByText(DIALOG_TITLE);
  fireEvent.press(screen.getAllByRole('button', { name: 'Send' }).at(-1));
}

async function submitText(body = BODY) {
  await typeText('Message', body);
  await pressButton('Send');
}

const listTexts = ({ subscriber }) => listRows('textMessages', { subscriberId: subscriber.id });
const expectBody = (body) => waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(body));

afterEach(() => jest.restoreAllMocks());

describe('the message box', () => {
  it('keeps input past the limit, names the excess and refuses to send', async () => {
    await openTextScreen(await createTextScenario(true));

    await submitText('😀'.repeat(482));

    await screen.findByText('Remove 2 characters to send it.');
    expect(screen.getByText('482 / 480 · 15 texts')).toBeOnTheScreen();
    expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
  });

  it('replaces one quick reply with another', async () => {
    await openTextScreen(await createTextScenario(true));
    await pressButton('On my way');

    await pressButton('Arrived');

    await expectBody('Hi Dana, this is Sam from Cedar Valley Fiber. I have arrived and am outside.');
  });

  it('appends a quick reply to what the user typed', async () => {
    await openTextScreen(await createTextScenario(true));
    await typeText('Message', 'Please open the gate.');

    await pressButton('Arrived');

    await expectBody(/^Please open the gate\. Hi Dana, this is Sam/);
  });

  it('restores the draft after a restart with no connection', async () => {
    const app = await openTextScreen(await createTextScenario(true));
    await submitText();
    await pressButton('Cancel');
    app.goOffline();

    app.restart();
    await pressButton('Text subscriber');

    await expectBody(BODY);
  });
});

describe('a service text', () => {
  it('is sent once after a double tap on the confirmation, and empties the box', async () => {
    const scenario = await createTextScenario(true);
    await openTextScreen(scenario);
    await submitText();
    await screen.findByText(DIALOG_TITLE);

    const sendButton = screen.getAllByRole('button', { name: 'Send' }).at(-1);
    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await screen.findByText('Sent');
    await expectBody('');
    expect(await listTexts(scenario)).toMatchObject([{ body: BODY, channel: 'service' }]);
  });

  it('needs a new confirmation when it expired offline', async () => {
    const scenario = await createTextScenario(true);
    const app = await openTextScreen(scenario);
    app.goOffline();
    await submitText();
    await confirmDialog();
    await screen.findByText('Waiting to send');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 16 * 60_000);
    app.goOnline();
    await screen.findByText(/waited more than 15 minutes/);
    clock.mockRestore();

    await pressButton('Retry');
    await screen.findByText(DIALOG_TITLE);
    const textsBeforeConfirmation = await listTexts(scenario);
    await confirmDialog();

    await screen.findByText('Sent');
    expect(textsBeforeConfirmation).toEqual([]);
    expect(await listTexts(scenario)).toMatchObject([{ body: BODY }]);
  });

  it('is announced as not sent when the server refuses it', async () => {
    const scenario = await createTextScenario(true);
    await openTextScreen(scenario);
    await updateRow('tenants', scenario.tenant, { messagingEnabled: false });
    await submitText();

    await confirmDialog();

    expect(await screen.findByText("Your text to Dana Okafor wasn't sent.")).toBeOnTheScreen();
    expect(await screen.findByText('Text not sent')).toBeOnTheScreen();
  });

  it('returns to the box when its refused process is discarded', async () => {
    const scenario = await createTextScenario(true);
    await openTextScreen(scenario);
    await updateRow('tenants', scenario.tenant, { messagingEnabled: false });
    await submitText();
    await confirmDialog();

    await pressButton('Discard');
    await screen.findByText('Discard this change?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

    await expectBody(BODY);
  });

  it('shows the reason when it fails while the screen is open, and can be written again', async () => {
    const scenario = await createTextScenario(true);
    const text = await createText(scenario.technician, scenario.subscriber, { status: 'queued' });
    await openTextScreen(scenario);
    await screen.findByText('Queued');

    await updateRow('textMessages', text, { status: 'failed', failureReason: 'gateway_not_configured' });

    await screen.findByText("Your company's messaging service isn't set up. Tell the office.");
    await pressButton('Write it again');
    await expectBody(text.body);
  });
});

describe("the phone's composer", () => {
  async function submitThroughComposer(result) {
    const scenario = await createTextScenario(false);
    const app = await openTextScreen(scenario);
    app.services.smsComposer.result = result;
    await submitText();
    return { ...scenario, app };
  }

  it('logs the text as "device" when it reports sent', async () => {
    const scenario = await submitThroughComposer('sent');

    await waitFor(async () => expect(await listTexts(scenario)).toMatchObject([{ channel: 'device' }]));
    expect(scenario.app.services.smsComposer.openedTexts).toEqual([{ phone: '+12025550143', body: BODY }]);
  });

  it.each([
    ['cancelled', 'Not sent. Your message is kept.'],
    ['unknown', "Your phone didn't confirm this text"],
    ['unavailable', "This phone can't send texts"],
    ['failed', "Your phone couldn't send this text"],
  ])('logs nothing and keeps the message when it reports %s', async (result, notice) => {
    const scenario = await submitThroughComposer(result);

    await screen.findByText(notice);
    await expectBody(BODY);
    expect(await listTexts(scenario)).toEqual([]);
  });

  it('logs a sent text when the log of an earlier text failed while it was open', async () => {
    const scenario = await createTextScenario(false);
    const app = await openTextScreen(scenario);
    app.goOffline();
    await submitText('First');
    await screen.findByTestId('text-message');
    await expectBody('');
    let resolveComposer;
    app.services.smsComposer.result = new Promise((resolve) => (resolveComposer = resolve));
    await submitText('Second');
    await app.setFault('conflict');
    app.goOnline();
    await screen.findByRole('button', { name: 'Retry' });
    await app.setFault('none');

    await act(async () => resolveComposer('sent'));
    await pressButton('Retry');

    await waitFor(async () =>
      expect((await listTexts(scenario)).map(({ body }) => body).sort()).toEqual(['First', 'Second']),
    );
  });

  it('adds an unconfirmed text to the task as a note', async () => {
    const { task } = await submitThroughComposer('unknown');

    await pressButton('Add as a note');

    await waitFor(async () =>
      expect(await listRows('notes', { taskId: task.id })).toMatchObject([
        { body: expect.stringContaining(BODY) },
      ]),
    );
    await expectBody('');
  });
});

it('loads the texts that precede the latest 20 on request', async () => {
  const scenario = await createTextScenario(true);
  await createTextHistory(scenario.technician, scenario.subscriber, 22);
  await openTextScreen(scenario);

  await pressButton('Show earlier messages');

  await screen.findByText('Text 0');
  expect(screen.getAllByTestId('text-message')).toHaveLength(22);
});

it.each([
  [{ status: 'cancelled' }, "This account is cancelled, so it can't get texts."],
  [{ phone: 'ask at the door' }, 'This account has no valid number to text.'],
])('disables Text on the task of a subscriber with %j, and says why', async (subscriberValues, reason) => {
  const { technician } = await createTextScenario(true, subscriberValues);
  await renderApp({ user: technician });

  await openTask();

  expect(screen.getByRole('button', { name: 'Text' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});
