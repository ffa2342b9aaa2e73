import { beforeEach, expect, it } from 'vitest';
import { devices, deviceStateChanges } from '../src/database/schema/index.js';
import { changeDeviceStates } from '../src/modules/devices/devices.repository.js';
import { upsertDevices } from '../src/modules/imports/device-upsert.service.js';
import { createDevice, createSubscriber, createTask, createTenant, createUser } from './support/factories.js';
import { getImportErrors, importCsv, listTenantRows } from './support/imports.js';
import { waitForBlockedQuery } from './support/locks.js';
import { createClient, database } from './support/test-server.js';

const HEADER = 'serial,model,kind,state,accountNo';
const STOCK_FILE = `${HEADER}\nHWTC1A2B3C4D,HG8245H,ONT,stock,`;

let tenant, subscriber;
beforeEach(async () => {
  tenant = await createTenant();
  subscriber = await createSubscriber(tenant, { accountNo: '100482' });
});

async function createDeviceInstalledByTechnician() {
  const device = await createDevice(tenant, { serial: 'HWTC1A2B3C4D' });
  const technician = await createUser(tenant);
  const task = await createTask(technician, { subscriberId: subscriber.id });
  const client = await createClient(technician);
  await client.post(`/tasks/${task.id}/complete`, { deviceIds: [device.id] }).expect(200);
}

it.each(['00:00:5e:00:53:a1', '00-00-5E-00-53-A1', '0000.5e00.53a1'])(
  'normalizes MAC address %s',
  async (macAddress) => {
    await importCsv(tenant, 'devices', `serial,model,kind,MAC\nS1,AX3000,Router,${macAddress}`);

    expect(await listTenantRows(tenant, devices)).toMatchObject([
      { macAddress: '00005E0053A1', state: 'stock' },
    ]);
  },
);

it('installs a device that has an account number and no state', async () => {
  await importCsv(tenant, 'devices', 'serial,model,kind,accountNo\nS1,HG8245H,ont,100482');

  expect(await listTenantRows(tenant, devices)).toMatchObject([
    { state: 'installed', subscriberId: subscriber.id },
  ]);
});

it.each([
  ['3.72099E+11,HG8245H,ONT,stock,', 'serial', 'A spreadsheet rounded'],
  ['S1,HG8245H,ONT,installed,', 'accountNo', 'required for state "installed"'],
  ['S1,HG8245H,ONT,stock,100482', 'accountNo', 'Expected no account number'],
  ['S1,HG8245H,ONT,installed,999', 'accountNo', 'No subscriber has account number "999"'],
])('refuses row %s', async (row, column, cause) => {
  const errors = await getImportErrors(tenant, 'devices', `${HEADER}\n${row}`);

  expect(errors).toEqual([{ row: 2, column, message: expect.stringContaining(cause) }]);
});

it("keeps a device that a technician installed, and reports the row of yesterday's stock file", async () => {
  await createDeviceInstalledByTechnician();

  const report = await importCsv(tenant, 'devices', STOCK_FILE);

  expect(report.skippedRows).toEqual([
    { row: 2, column: 'state', message: expect.stringContaining('installed by a technician') },
  ]);
  expect(await listTenantRows(tenant, devices)).toMatchObject([{ state: 'installed' }]);
});

it('does not move a device that a technician installed to another subscriber', async () => {
  await createDeviceInstalledByTechnician();
  await createSubscriber(tenant, { accountNo: '7' });

  await importCsv(tenant, 'devices', 'serial,accountNo\nHWTC1A2B3C4D,7');

  expect(await listTenantRows(tenant, devices)).toMatchObject([{ subscriberId: subscriber.id }]);
});

it('updates the model of a device that a technician installed', async () => {
  await createDeviceInstalledByTechnician();

  await importCsv(tenant, 'devices', 'serial,model\nHWTC1A2B3C4D,HG8010H');

  expect(await listTenantRows(tenant, devices)).toMatchObject([{ model: 'HG8010H', state: 'installed' }]);
});

it('does not restock a device that an earlier import installed', async () => {
  await importCsv(tenant, 'devices', `${HEADER}\nHWTC1A2B3C4D,HG8245H,ONT,installed,100482`);

  const report = await importCsv(tenant, 'devices', STOCK_FILE);

  expect(report.counts.skipped).toBe(1);
});

it('restocks on request and appends the change to the history', async () => {
  await createDeviceInstalledByTechnician();

  await importCsv(tenant, 'devices', STOCK_FILE, { allowRestock: true });

  expect(await listTenantRows(tenant, devices)).toMatchObject([{ state: 'stock', subscriberId: null }]);
  expect(await listTenantRows(tenant, deviceStateChanges)).toContainEqual(
    expect.objectContaining({
      fromState: 'installed',
      toState: 'stock',
      subscriberId: subscriber.id,
      userId: null,
    }),
  );
});

it('keeps an installation that commits while the import waits for the device', async () => {
  const device = await createDevice(tenant, { serial: 'S1' });
  const task = await createTask(await createUser(tenant));
  const change = {
    toState: 'installed',
    subscriberId: subscriber.id,
    taskId: task.id,
    userId: task.assigneeId,
    occurredAt: task.dueAt,
  };

  let pendingImport;
  await database.transaction(async (transaction) => {
    await changeDeviceStates(transaction, tenant.id, [device], change);
    pendingImport = importCsv(tenant, 'devices', 'serial,model\nS1,HG8010H');
    await waitForBlockedQuery();
  });
  await pendingImport;

  expect(await listTenantRows(tenant, devices)).toMatchObject([{ model: 'HG8010H', state: 'installed' }]);
});

it('does not lock a device that it leaves unchanged', async () => {
  await createDevice(tenant, { serial: 'S1' });

  const lockedRows = await database.transaction(async (transaction) => {
    await upsertDevices({ database: transaction, tenant }, [{ serial: 'S1', state: 'stock' }]);
    return listTenantRows(tenant, devices).for('update', { skipLocked: true });
  });

  expect(lockedRows).toHaveLength(1);
});
