import { createUser, updateRow } from '../support/factories';
import { createNamedTask } from '../support/factories/taskDay';
import { captureScreen, test } from '../support/playwright';

async function submitPassword(page, email, password) {
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('sign-in', async ({ page, app, technician }) => {
  await app.open();
  await page.getByLabel('Work email').waitFor();
  await captureScreen(page, 'sign-in');

  await submitPassword(page, '', '');
  await captureScreen(page, 'sign-in-missing-fields');

  await submitPassword(page, technician.email, 'wrong password');
  await page.getByText('That email or password is not right.').waitFor();
  await captureScreen(page, 'sign-in-bad-credentials');

  const data = { email: technician.email, password: 'wrong password' };
  await Promise.all(
    Array.from({ length: 10 }, () => page.request.post(`${app.apiUrl}/auth/login`, { data })),
  );
  await submitPassword(page, technician.email, 'wrong password');
  await page.getByText('Too many tries').waitFor();
  await captureScreen(page, 'sign-in-rate-limited');

  await app.goOffline();
  await page.getByText('Connect to sign in').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('session renewal and expiry', async ({ page, app, technician }) => {
  await createNamedTask(technician, 'Dana Okafor');
  await page.clock.install();
  await app.signIn(technician);
  await page.getByTestId('next-task').waitFor();
  await page.clock.fastForward('10:30:00');
  const banner = page.getByRole('button', { name: /Your session ends/ });
  await banner.waitFor();
  await captureScreen(page, 'session-ending');

  await banner.click();
  await captureScreen(page, 'session-renewal');

  await page.clock.fastForward('02:00:00');
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('restore failure', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await page.evaluate(() => {
    const [key] = Object.entries(localStorage).find(([, value]) => value.includes('expiryTime'));
    localStorage.setItem(key, '{');
  });
  await page.reload();
  await page.getByText("We couldn't open your saved work").waitFor();
  await captureScreen(page, 'restore-failed');
});

test('rendering error', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await page.getByText('No tasks assigned').waitFor();
  await page.route('**/sync*', async (route) => {
    const response = await route.fetch();
    const snapshot = await response.json();
    await route.fulfill({
      response,
      json: { ...snapshot, tenant: { ...snapshot.tenant, timezone: 'Invalid/Zone' } },
    });
  });
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'rendering-error');
});

test('more', async ({ page, app, technician }) => {
  await createNamedTask(technician, 'Dana Okafor');
  await app.signIn(technician);
  await page.getByTestId('next-task').waitFor();
  await page.getByRole('tab', { name: /^More/ }).click();
  await captureScreen(page, 'more');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out');
});

test('sign-out with unsent work', async ({ page, app, technician }) => {
  await createNamedTask(technician, 'Dana Okafor');
  await app.signIn(technician);
  await page.getByRole('button', { name: /Dana Okafor/ }).click();
  await app.goOffline();
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Left the ONT with the neighbour.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out-unsent-work');
});

test('more with long names', async ({ page, app, tenant }) => {
  await updateRow('tenants', tenant, { name: 'Upper Cedar Valley Rural Telephone and Fiber Cooperative' });
  const email = `maria.fernandez-wojciechowski.${tenant.id.slice(0, 4)}@uppercedarvalley.example`;
  await app.signIn(
    await createUser(tenant, { name: 'María de los Ángeles Fernández-Wojciechowski', email, role: 'admin' }),
  );
  await page.getByRole('tab', { name: /^More/ }).click();
  await captureScreen(page, 'more-long-content');
});
