import { createNamedTask, getTenantDate, getTenantInstant } from '../support/factories/taskDay';
import { expect, test } from '../support/playwright';

test("a cold start with no network shows the day's tasks", async ({ page, app, technician }) => {
  await createNamedTask(technician, 'Dana Okafor');
  await app.signIn(technician);
  const row = page.getByRole('button', { name: /Dana Okafor/ });
  await row.waitFor();
  await app.goOffline();

  await app.restart();

  await expect(row).toBeVisible();
});

test('the session ends offline after 12 hours', async ({ page, app, technician }) => {
  await page.clock.install();
  await app.signIn(technician);
  await page.getByText('No tasks assigned').waitFor();
  await app.goOffline();

  await page.clock.fastForward('12:00:00');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('Work email')).toHaveValue(technician.email);
});

test("the list moves on at the tenant's midnight", async ({ page, app, technician }) => {
  await createNamedTask(technician, 'Priya Raman', { dueAt: getTenantInstant(1) });
  await page.clock.install({ time: getTenantInstant(0, '23:50') });
  await app.signIn(technician);
  await page.getByText('No tasks assigned').waitFor();

  await page.clock.fastForward('11:00');

  await expect(page.getByRole('button', { name: /Priya Raman/ })).toBeVisible();
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("a task is listed on its day and at its time in the tenant's zone", async ({
    page,
    app,
    technician,
  }) => {
    await createNamedTask(technician, 'Priya Raman', { dueAt: getTenantInstant(20, '18:30') });
    await app.signIn(technician);

    await page.getByRole('button', { name: 'Day: Today' }).click();
    await page.getByRole('button', { name: 'Pick a date' }).click();
    await app.pickDate(getTenantDate(20));

    await expect(page.getByRole('button', { name: /Priya Raman/ })).toContainText(/6:30\sPM/);
  });
});
