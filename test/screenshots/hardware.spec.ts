import { createDevice, createTask } from '../support/factories';
import { createInstalledDevice } from '../support/factories/swapTasks';
import { captureScreen, expect, test } from '../support/playwright';
import { openTaskWithStock } from '../support/playwright/hardwareSteps';
import { pressButton } from '../support/playwright/screenSteps';
import { injectSqliteFault } from '../support/playwright/sqliteFaults';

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

test('scanner whose camera does not start', async ({ page, app }) => {
  await app.setCameraPermission('failed');
  await pressButton(page, 'Scan barcode');
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await captureScreen(page, 'scanner-error');
});

test('completed task with long serials', async ({ page, app, tenant }) => {
  const serials = ['414C434CB2F41A77', '2102351NPE10K9000123-REFURBISHED-B'];
  await pressButton(page, 'Scan barcode');
  for (const serial of serials) {
    await createDevice(tenant, { serial });
    await app.scanBarcode(serial);
  }
  await expect(page.getByText('Added')).toHaveCount(serials.length);
  await captureScreen(page, 'scanner-long-serials');

  await pressButton(page, 'Done');
  await pressButton(page, 'Complete');
  await expect(page.getByText(/saved to the office$/)).toBeVisible();
  await captureScreen(page, 'hardware-completed');
});

test('stock search that cannot read the cache', async ({ page, app }) => {
  await app.goOffline();
  await pressButton(page, 'Search stock');
  await injectSqliteFault(page, 'error', /"stock_devices"/);
  await page.getByRole('searchbox').fill('HG8');
  await expect(page.getByText("We couldn't load this")).toBeVisible();
  await captureScreen(page, 'stock-search-error');

  await injectSqliteFault(page, 'stall', /"stock_devices"/);
  await page.getByRole('searchbox').fill('HWTC');
  await captureScreen(page, 'stock-search-loading');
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
