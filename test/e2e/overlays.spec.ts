import { TEST_PASSWORD } from '../support/factories';
import { expect, test } from '../support/playwright';

/** Shorter than the time for which a toast stays by itself. */
const DISMISS_TIMEOUT_MS = 2_500;

test('a tap dismisses a toast', async ({ page, app, technician }) => {
  await page.clock.install();
  await app.signIn(technician);
  await page.getByText('No tasks assigned').waitFor();
  await page.clock.fastForward('10:30:00');
  await page.getByRole('button', { name: /Your session ends/ }).click();
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in again', exact: true }).click();
  const toast = page.getByText("You're signed in for a new session.");

  await toast.click();

  await expect(toast).toBeHidden({ timeout: DISMISS_TIMEOUT_MS });
});

test('a tap outside a sheet closes it', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await page.getByRole('tab', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 100 } });

  await expect(page.getByText('Sign out?')).toBeHidden();
});
