import { createUser } from '../support/factories';
import { createSignOnUser } from '../support/factories/signOn';
import { expect, test } from '../support/playwright';
import { openProviderWindow, submitProviderPassword } from '../support/playwright/signOnSteps';

test('single sign-on through oidc-provider gives a session whose token is in no URL', async ({
  page,
  context,
  app,
  tenant,
}) => {
  const { email } = await createSignOnUser(tenant);
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  await app.open();
  const exchangeResponse = page.waitForResponse('**/auth/sso/exchange');

  await submitProviderPassword(await openProviderWindow(page, email));

  await expect(page.getByText('No tasks assigned')).toBeVisible();
  const { token } = await (await exchangeResponse).json();
  expect(requestedUrls.filter((url) => url.includes(token))).toEqual([]);
});

test("the next user of the phone logs in at the provider despite the previous user's cookie", async ({
  page,
  app,
  tenant,
}) => {
  const previousUser = await createSignOnUser(tenant);
  const { email } = await createUser(tenant, {
    name: 'Rosa Delgado',
    email: previousUser.email.replace('sam', 'rosa'),
  });
  await app.open();
  await submitProviderPassword(await openProviderWindow(page, previousUser.email));
  await page.getByRole('tab', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).nth(1).click();

  await submitProviderPassword(await openProviderWindow(page, email));

  await page.getByRole('tab', { name: /^More/ }).click();
  await expect(page.getByText('Rosa Delgado')).toBeVisible();
});
