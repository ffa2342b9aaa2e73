import { expect, test } from '../support/playwright';

test('stays signed in across a restart with no network', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await app.goOffline();

  await app.restart();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});
