import { listRows } from '../support/factories';
import { createTextHistory, createTextScenario } from '../support/factories/texts';
import { expect, test } from '../support/playwright';
import { getButton, openTask } from '../support/playwright/screenSteps';
import { answerComposer, confirmText, openTextScreen, submitText } from '../support/playwright/textSteps';

const BODY = 'I am on my way.';

const listTexts = (subscriber) => listRows('textMessages', { subscriberId: subscriber.id });

test('acceptance check 7: a confirmed text appears in the history with channel service', async ({
  page,
  app,
}) => {
  const { technician, subscriber } = await createTextScenario(true);
  await app.signIn(technician);
  await openTask(page);
  await getButton(page, 'Text').click();

  await submitText(page, BODY);
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(
    "This text will be sent from your company's messaging number",
  );
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Cancel' })).toBeVisible();
  await confirmText(page);

  await expect(page.getByTestId('text-message')).toHaveText(/I am on my way\..*Company number.*Sent/);
  expect(await listTexts(subscriber)).toMatchObject([{ body: BODY, channel: 'service', status: 'sent' }]);
});

test("acceptance check 8: with no messaging service the phone's composer opens with the body", async ({
  page,
  app,
}) => {
  const { technician, subscriber } = await createTextScenario(false);
  await app.signIn(technician);
  await openTextScreen(page);

  const [composerContent] = await Promise.all([answerComposer(page, 'sent'), submitText(page, BODY)]);

  expect(composerContent).toContain(`SMS to +12025550143\n${BODY}`);
  await expect(page.getByTestId('text-message')).toContainText('From phone');
  await expect.poll(() => listTexts(subscriber)).toMatchObject([{ body: BODY, channel: 'device' }]);
});

test('Redo after a lost response leaves one row and one SMS', async ({ page, app }) => {
  const { technician, subscriber } = await createTextScenario(true);
  await page.clock.install();
  await app.signIn(technician);
  await openTextScreen(page);
  await app.setFault('stall-response');
  await submitText(page, BODY);
  await confirmText(page);
  await expect.poll(() => listTexts(subscriber)).toMatchObject([{ status: 'sent' }]);
  const submittedTexts = await listTexts(subscriber);
  await app.goOffline();
  await page.clock.fastForward(30_000);
  await app.setFault('none');

  await page.getByTestId('unconfirmed-change').getByRole('button', { name: /^Redo/ }).click();
  await app.goOnline();

  await expect(page.getByTestId('text-message')).toHaveText(/Sent$/);
  // A second submission would have replaced `reportTokenHash`.
  expect(await listTexts(subscriber)).toEqual(submittedTexts);
});

test('a long history opens on its latest text and mounts only the visible ones', async ({ page, app }) => {
  const { technician, subscriber } = await createTextScenario(true);
  await createTextHistory(technician, subscriber, 150);
  await app.signIn(technician);
  await openTextScreen(page);
  await expect(page.getByText('Text 149', { exact: true })).toBeInViewport();
  const earlierButton = getButton(page, 'Show earlier messages');

  await expect(async () => {
    if (await earlierButton.isVisible()) await earlierButton.click({ timeout: 1000 });
    await page.getByTestId('text-list').hover();
    await page.mouse.wheel(0, -20_000);
    await expect(page.getByText('Text 0', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByTestId('text-message').count()).toBeLessThan(40);
});

test('a new text scrolls into view from an earlier part of the history', async ({ page, app }) => {
  const { technician, subscriber } = await createTextScenario(true);
  await createTextHistory(technician, subscriber, 20);
  await app.signIn(technician);
  await openTextScreen(page);
  await getButton(page, 'Show earlier messages').scrollIntoViewIfNeeded();

  await submitText(page, BODY);
  await confirmText(page);

  await expect(page.getByTestId('text-message').filter({ hasText: BODY })).toBeInViewport({ ratio: 1 });
});
