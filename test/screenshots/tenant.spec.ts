import { createUser, updateRow } from '../support/factories';
import { createSignOnUser, createStaffedTenant } from '../support/factories/signOn';
import { captureScreen, test } from '../support/playwright';
import { openProviderWindow, submitProviderPassword } from '../support/playwright/signOnSteps';

async function openPanel(page) {
  await page.getByRole('tab', { name: /^More/ }).click();
  await page.getByRole('button', { name: /^Tenant/ }).click();
}

test('company sign-on', async ({ page, app, tenant }) => {
  const { email } = await createSignOnUser(tenant, 'unverified');
  await app.open();
  const providerWindow = await openProviderWindow(page, email);
  await captureScreen(page, 'sign-on-waiting');

  await providerWindow.close();
  await page.getByText('Company sign-on was cancelled.').waitFor();
  await captureScreen(page, 'sign-on-cancelled');

  await submitProviderPassword(await openProviderWindow(page, email));
  await page.getByText("hasn't verified this email").waitFor();
  await captureScreen(page, 'sign-on-refused');
});

test('tenant panel', async ({ page, app }) => {
  await app.signIn(await createStaffedTenant());
  await openPanel(page);
  await page.getByText('Noor Khalil').waitFor();
  await captureScreen(page, 'tenant');
});

test('tenant panel with 500 users', async ({ page, app }) => {
  await app.signIn(await createStaffedTenant(497));
  await openPanel(page);
  await page.getByText('Deactivated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tenant-many-users');

  await page.getByRole('searchbox').fill('nobody');
  await page.getByRole('button', { name: 'Show all users' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tenant-no-match');
});

test('tenant panel while loading, offline and without groups', async ({ page, app, tenant }) => {
  await app.signIn(await createUser(tenant, { name: 'Robin Adeyemi', role: 'admin' }));
  const pendingRoutes = [];
  await page.route('**/tenant', (route) => pendingRoutes.push(route), { times: 1 });
  await openPanel(page);
  await captureScreen(page, 'tenant-loading');

  await app.goOffline();
  await pendingRoutes[0].abort();
  await page.getByText('Connect to see').waitFor();
  await captureScreen(page, 'tenant-offline');

  await app.goOnline();
  await page.getByText('No groups yet.').waitFor();
  await captureScreen(page, 'tenant-no-groups');
});

test('tenant panel after a server error and after a change of role', async ({ page, app, tenant }) => {
  await updateRow('tenants', tenant, { name: 'Upper Cedar Valley Rural Telephone and Fiber Cooperative' });
  const admin = await createUser(tenant, { role: 'admin' });
  await app.signIn(admin);
  const json = { status: 500, code: 'internal_error', detail: 'The request failed.' };
  await page.route('**/tenant', (route) => route.fulfill({ status: 500, json }), { times: 1 });
  await openPanel(page);
  await page.getByText("We couldn't load this").waitFor();
  await captureScreen(page, 'tenant-error');

  await updateRow('users', admin, { role: 'office' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('For administrators only').waitFor();
  await captureScreen(page, 'tenant-forbidden');
});
