import { expect, test } from '../support/playwright';

test('stays signed in across a restart with no network', async ({ page, app, technician }) => {
  await app.signIn(technician);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await app.goOffline();

  await app.restart();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test("does not run NetInfo's reachability check, which calls a third party on a phone", async ({
  page,
  app,
  technician,
}) => {
  const requestMethods = [];
  page.on('request', (request) => requestMethods.push(request.method()));

  await app.signIn(technician);

  // The check is the only HEAD request of a user who uploads nothing.
  expect(requestMethods).not.toContain('HEAD');
});
