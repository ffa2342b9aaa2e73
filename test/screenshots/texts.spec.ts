import { createUser, updateRow } from '../support/factories';
import { createText, createTextHistory, createTextScenario } from '../support/factories/texts';
import { captureScreen, expect, test } from '../support/playwright';
import { failRequests } from '../support/playwright/requestSteps';
import { getButton, getTextbox } from '../support/playwright/screenSteps';
import { answerComposer, confirmText, openTextScreen, submitText } from '../support/playwright/textSteps';

test('a service text that waits offline and expires', async ({ page, app }) => {
  const { tenant, technician, subscriber } = await createTextScenario(true);
  const dispatcher = await createUser(tenant, { name: 'Noor Khalil', role: 'office' });
  await createText(dispatcher, subscriber, {
    createdAt: new Date(Date.now() - 2 * 86_400_000).toISOString(),
  });
  await createText(technician, subscriber, {
    body: 'Is the side gate open?',
    status: 'failed',
    failureReason: 'undelivered',
  });
  await page.clock.install();
  await app.signIn(technician);
  await openTextScreen(page);
  await getButton(page, 'On my way').click();
  await captureScreen(page, 'text-history');

  await getButton(page, 'Send').click();
  await captureScreen(page, 'text-dialog');

  await app.goOffline();
  await confirmText(page);
  await expect(page.getByTestId('text-message').last()).toContainText('Waiting to send');
  await captureScreen(page, 'text-offline');

  await page.clock.fastForward(16 * 60_000);
  await app.goOnline();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'text-expired');

  await getButton(page, 'Retry').click();
  await captureScreen(page, 'text-retry');
});

test("the phone's composer", async ({ page, app }) => {
  const { technician } = await createTextScenario(false, { name: 'Maximiliana Featherstonehaugh-Álvarez' });
  await app.signIn(technician);
  await openTextScreen(page);
  await captureScreen(page, 'text-empty');

  await getTextbox(page, 'Message').fill('We’ll splice the drop at the pedestal first. '.repeat(11));
  await captureScreen(page, 'text-too-long');

  await Promise.all([answerComposer(page, 'unknown'), submitText(page, 'I am outside.')]);
  await captureScreen(page, 'text-unconfirmed');

  await getButton(page, 'Keep message').click();
  await Promise.all([answerComposer(page, 'unavailable'), getButton(page, 'Send').click()]);
  await captureScreen(page, 'text-no-composer');
});

test('a subscriber who was cancelled since the last sync', async ({ page, app }) => {
  const { technician, subscriber } = await createTextScenario(true);
  await createText(technician, subscriber);
  await app.signIn(technician);
  await getButton(page, 'Text subscriber').waitFor();
  await updateRow('subscribers', subscriber, { status: 'cancelled' });

  await getButton(page, 'Text subscriber').click();

  await expect(page.getByText(/This account is cancelled/)).toBeVisible();
  await captureScreen(page, 'text-cancelled');
});

test('a long history', async ({ page, app }) => {
  const { technician, subscriber } = await createTextScenario(true);
  await createTextHistory(technician, subscriber, 500);
  await app.signIn(technician);
  await openTextScreen(page);
  await captureScreen(page, 'text-long-history');

  await failRequests(page, /\/texts/);
  await getButton(page, 'Show earlier messages').click();
  await page.getByText(/^We couldn't load earlier messages/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'text-earlier-failed');
});

test('an account that the database has not returned', async ({ page, app }) => {
  const { technician } = await createTextScenario(true);
  await app.signIn(technician);
  await getButton(page, 'Text subscriber').waitFor();
  // The preview runs SQLite in a worker. Its calls now wait, and fail once the page dispatches "fail".
  await page.evaluate(() => {
    const failure = new Promise((resolve) => window.addEventListener('fail', resolve));
    Worker.prototype.postMessage = function ({ id }) {
      const data = { id, error: 'The database cannot be read.' };
      void failure.then(() => this.dispatchEvent(new MessageEvent('message', { data })));
    };
  });
  await getButton(page, 'Text subscriber').click();
  await captureScreen(page, 'text-loading');

  await page.evaluate(() => window.dispatchEvent(new Event('fail')));
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'text-error');
});
