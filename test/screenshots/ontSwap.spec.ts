import { createDevice, updateRow } from '../support/factories';
import {
  createInstalledDevice,
  createSwapTask,
  NEW_ONT_SERIAL,
  OLD_ONT_SERIAL,
} from '../support/factories/swapTasks';
import { captureScreen, expect, test } from '../support/playwright';
import { openTaskWithStock, searchReplacement } from '../support/playwright/hardwareSteps';
import { pressButton } from '../support/playwright/screenSteps';

test('the four steps', async ({ page, app, tenant, technician }) => {
  await createSwapTask(tenant, technician);
  await createDevice(tenant, { serial: 'HWTC19D07B33', model: 'HG8010H' });
  await createDevice(tenant, { serial: 'RT77120045', model: 'HG8-AX', kind: 'router' });
  await createInstalledDevice(tenant, { serial: 'HWTC8A41E771' });
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await captureScreen(page, 'swap-entry');

  await pressButton(page, 'Start swap');
  await captureScreen(page, 'swap-1-current');

  await pressButton(page, 'Choose replacement');
  await page.getByRole('searchbox').fill('HG8');
  await expect(page.getByText('Not an ONT')).toBeVisible();
  await captureScreen(page, 'swap-2-replacement');

  await pressButton(page, new RegExp(NEW_ONT_SERIAL));
  await captureScreen(page, 'swap-3-confirm');

  await pressButton(page, 'Swap ONT');
  await expect(page.getByText('Swap saved')).toBeVisible();
  await captureScreen(page, 'swap-4-saved');
});

test('a swap that waits, then fails', async ({ page, app, tenant, technician }) => {
  const { newOnt } = await createSwapTask(tenant, technician);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await app.goOffline();
  await searchReplacement(page, 'HG8');
  await pressButton(page, new RegExp(NEW_ONT_SERIAL));
  await pressButton(page, 'Swap ONT');
  await expect(page.getByText('Swap queued')).toBeVisible();
  await captureScreen(page, 'swap-4-queued');

  await pressButton(page, 'Back to task');
  await captureScreen(page, 'swap-outcome-waiting');

  await updateRow('devices', newOnt, { state: 'returned' });
  await app.goOnline();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await captureScreen(page, 'swap-outcome-failed');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'swap-edit-replacement');
});

test('a subscriber with no ONT', async ({ page, app, tenant, technician }) => {
  await createSwapTask(tenant, technician, []);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await pressButton(page, 'Assign an ONT');
  await captureScreen(page, 'swap-1-no-ont');
});

test('a subscriber with several ONTs and a different unit on the wall', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  await createSwapTask(tenant, technician, [OLD_ONT_SERIAL, '414C434CB2F41A77']);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await pressButton(page, 'Start swap');
  await page.getByRole('radio', { name: OLD_ONT_SERIAL }).click();
  await pressButton(page, 'Different unit on the wall?');
  await page.getByLabel('Serial on the unit').fill('ZTEG00112233');
  await captureScreen(page, 'swap-wall-unit');

  await pressButton(page, 'Add to note');
  await captureScreen(page, 'swap-1-several-onts');
});

test('changes by the office during the flow', async ({ page, app, tenant, technician }) => {
  const { task, subscriber, oldOnts } = await createSwapTask(tenant, technician);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await searchReplacement(page, 'HG8');
  await createDevice(tenant, { serial: '414C434CB2F41A77', state: 'installed', subscriberId: subscriber.id });
  await app.goOffline();
  await updateRow('devices', oldOnts[0], { state: 'returned', subscriberId: null });
  await app.goOnline();
  await expect(page.getByText(/^The ONT on this account has changed/)).toBeVisible();
  await captureScreen(page, 'swap-1-ont-changed');

  await app.goOffline();
  await updateRow('tasks', task, { cancelledAt: new Date().toISOString() });
  await app.goOnline();
  await expect(page.getByText('This task is closed')).toBeVisible();
  await captureScreen(page, 'swap-closed');
});

test('an earlier change that fails during the flow', async ({ page, app, tenant, technician }) => {
  await createSwapTask(tenant, technician);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await app.goOffline();
  await pressButton(page, 'Add note');
  await page.getByLabel('Your note').fill('Old unit has no power.');
  await pressButton(page, 'Save note');
  await pressButton(page, 'Start swap');
  await app.setFault('conflict', { code: 'write_failed' });
  await app.goOnline();
  await expect(page.getByText('This task needs attention')).toBeVisible();
  await captureScreen(page, 'swap-blocked');
});

test('a swap that the server refuses at once', async ({ page, app, tenant, technician }) => {
  await createSwapTask(tenant, technician);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await searchReplacement(page, 'HG8');
  await pressButton(page, new RegExp(NEW_ONT_SERIAL));
  await app.setFault('conflict', { code: 'write_failed' });
  await pressButton(page, 'Swap ONT');
  await expect(page.getByText("The swap wasn't saved")).toBeVisible();
  await captureScreen(page, 'swap-4-failed');
});
