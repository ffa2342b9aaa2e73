import { PROVIDER_PASSWORD } from '../../../server/test/support/sign-on-browser';

/** Starts a sign-on from the Sign-in screen and returns the identity provider's window. */
export async function openProviderWindow(page, email) {
  await page.getByLabel('Work email').fill(email);
  const [providerWindow] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Use company sign-on' }).click(),
  ]);
  return providerWindow;
}

export async function submitProviderPassword(providerWindow) {
  await providerWindow.getByLabel('Password').fill(PROVIDER_PASSWORD);
  await providerWindow.getByRole('button', { name: 'Continue' }).click();
}
