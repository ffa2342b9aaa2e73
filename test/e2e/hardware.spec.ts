import { createDevice, createTask, getRow } from '../support/factories';
import { createSwapTask, NEW_ONT_SERIAL } from '../support/factories/swapTasks';
import { expect, test } from '../support/playwright';
import { openTaskWithStock, searchReplacement } from '../support/playwright/hardwareSteps';
import { pressButton } from '../support/playwright/screenSteps';

const getDeviceState = async ({ id }) => (await getRow('devices', { id })).state;

test('acceptance check 4: an ONT swap search for "HG8" lists the ONTs above the routers', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  await createDevice(tenant, { serial: 'HG80000001', model: 'HG8', kind: 'router' });
  await createDevice(tenant, { serial: 'HWTC19D07B33', model: 'HG8010H' });
  await createSwapTask(tenant, technician);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');

  await searchReplacement(page, 'HG8');

  await expect(page.getByRole('button', { name: 'HG8' })).toContainText([
    'HWTC19D07B33',
    NEW_ONT_SERIAL,
    'HG80000001',
  ]);
});

test('a full swap returns the old ONT, installs the new one and lets the task complete', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  const { task, oldOnts, newOnt } = await createSwapTask(tenant, technician);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');

  await searchReplacement(page, 'HG8');
  await pressButton(page, new RegExp(NEW_ONT_SERIAL));
  await pressButton(page, 'Swap ONT');
  await expect(page.getByText('Swap saved')).toBeVisible();
  await pressButton(page, 'Back to task');
  await pressButton(page, 'Complete');

  await expect.poll(() => getRow('tasks', { id: task.id })).toMatchObject({ status: 'completed' });
  expect(await getDeviceState(oldOnts[0])).toBe('returned');
  expect(await getRow('devices', { id: newOnt.id })).toMatchObject({
    state: 'installed',
    subscriberId: task.subscriberId,
  });
});

test('an offline swap waits on the task and is sent on reconnection', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  const { newOnt } = await createSwapTask(tenant, technician);
  await openTaskWithStock({ page, app, technician }, 'Priya Raman');
  await app.goOffline();

  await searchReplacement(page, 'HG8');
  await pressButton(page, new RegExp(NEW_ONT_SERIAL));
  await pressButton(page, 'Swap ONT');
  await expect(page.getByText('Swap queued')).toBeVisible();
  await pressButton(page, 'Back to task');
  await expect(
    page.getByText('Waiting to send', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
  expect(await getDeviceState(newOnt)).toBe('stock');
  await app.goOnline();

  await expect(page.getByText('Done', { exact: true })).toBeVisible();
  expect(await getDeviceState(newOnt)).toBe('installed');
});

test('a double tap on Done does not complete the task', async ({ page, app, tenant, technician }) => {
  const device = await createDevice(tenant);
  await createTask(technician);
  await openTaskWithStock({ page, app, technician }, 'Dana Okafor');
  await pressButton(page, 'Scan barcode');
  await app.scanBarcode(device.serial);

  await page.getByRole('button', { name: 'Done' }).dblclick();

  await pressButton(page, `Remove ${device.serial}`);
  await expect(page.getByText('No hardware yet')).toBeVisible();
});

test('a keyboard-wedge scanner adds each serial and drops a Wi-Fi code', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  const devices = [await createDevice(tenant), await createDevice(tenant)];
  await createTask(technician);
  await openTaskWithStock({ page, app, technician }, 'Dana Okafor');
  const requestTexts = [];
  page.on('request', (request) => requestTexts.push(request.url() + request.postData()));
  await pressButton(page, 'Search stock');
  await expect(page.getByRole('searchbox')).toBeFocused();

  for (const payload of [
    devices[0].serial,
    'WIFI:T:WPA;S:Example;P:example-only;;',
    '3FE49331AAAB',
    devices[1].serial,
  ]) {
    await page.keyboard.type(`${payload}\n`);
  }

  await expect(page.getByText('2 devices on this task')).toBeVisible();
  expect(requestTexts.join()).not.toMatch(/example-only/);
});
