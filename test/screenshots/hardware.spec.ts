import { createDevice, createTask } from '../support/factories';
import { createInstalledDevice } from '../support/factories/swapTasks';
import { captureScreen, expect, test } from '../support/playwright';
import { openTaskWithStock, pressButton } from '../support/playwright/hardwareSteps';

test.beforeEach(async ({ page, app, tenant, technician }) => {
  await createDevice(tenant, { serial: 'HWTC8A41F2C7' });
  await createDevice(tenant, { serial: 'HWTC19D07B33', model: 'HG8010H' });
  await createDevice(tenant, { serial: 'GGC1UC0B71420', model: 'HG8-AX3000', kind: 'router' });
  await createInstalledDevice(tenant, { serial: 'GGC1UC0B55017', model: 'AX3000', kind: 'router' });
  await createTask(technician);
  await openTaskWithStock({ page, app, technician }, 'Dana Okafor');
});

test('scanner', async ({ page, app }) => {
  await pressButton(page, 'Scan barcode');
  await app.scanBarcode('3FE49331AAAB');
  await app.scanBarcode('GGC1UC0B55017');
  await expect(page.getByText('In use at another address')).toBeVisible();
  await app.scanBarcode('HWTC8A41F2C7');
  await expect(page.getByText('Added')).toBeVisible();
  await captureScreen(page, 'scanner');
});

test('scanner offline', async ({ page, app }) => {
  await app.goOffline();
  await pressButton(page, 'Scan barcode');
  await pressButton(page, 'Turn the flashlight on');
  await app.scanBarcode('ZTEG00112233');
  await app.scanBarcode('WIFI:T:WPA;S:Example;P:example-only;;');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
  await captureScreen(page, 'scanner-offline');

  await pressButton(page, 'Keep');
  await app.scanBarcode('HWTC8A41F2C7');
  await app.scanBarcode('GGC1UC0B71420');
  await pressButton(page, 'Done');
  await captureScreen(page, 'hardware-selected');
});

test('scanner with camera access denied', async ({ page, app }) => {
  await app.setCameraPermission('denied');
  await pressButton(page, 'Scan barcode');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'scanner-denied');
});

test('stock search', async ({ page }) => {
  await pressButton(page, 'Search stock');
  await captureScreen(page, 'stock-search-empty');

  await page.getByRole('searchbox').fill('hg8');
  await pressButton(page, /HWTC8A41F2C7/);
  await captureScreen(page, 'stock-search-results');
});

test('stock search offline with no match', async ({ page, app }) => {
  await app.goOffline();
  await pressButton(page, 'Search stock');
  await page.getByRole('searchbox').fill('ZTEG00112233');
  await expect(page.getByText('No match in stock')).toBeVisible();
  await captureScreen(page, 'stock-search-offline-no-match');
});
