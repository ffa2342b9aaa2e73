import { searchStock } from '@/database/stockQueries';
import { ApiClient } from '@/services/api/ApiClient';
import { ConnectionMonitor } from '@/services/api/ConnectionMonitor';
import { ConnectivityError } from '@/services/api/errors';
import { lookUpDevice, searchDevices } from '@/services/devices/deviceQueries';
import { SendGuard } from '@/services/sync/SendGuard';
import { syncStock } from '@/services/sync/syncStock';
import { createDevice, createSession, createTenantWithTechnician, updateRow } from '../support/factories';
import { createInstalledDevice } from '../support/factories/swapTasks';
import { buildDevice, openStockCache } from '../support/stockCache';
import { createFaultScope } from '../support/testServer';

async function setUpPhone(cachedDevices = []) {
  const { tenant, technician } = await createTenantWithTechnician();
  const { token } = await createSession(technician);
  const { apiUrl, setFault } = createFaultScope();
  const api = new ApiClient(apiUrl, { getToken: () => token, onTokenRejected: jest.fn() });
  const database = await openStockCache(cachedDevices);
  return {
    tenant,
    setFault,
    sources: { api, database, connection: new ConnectionMonitor(api) },
    runSync: () => syncStock(api, database),
    listCachedSerials: async () =>
      (await database.read((sql) => searchStock(sql, 'HG8', 20))).map((device) => device.serial),
  };
}

describe('stock sync', () => {
  it('replaces the cache with the devices in stock on the first sync', async () => {
    const { tenant, runSync, listCachedSerials } = await setUpPhone([buildDevice({ serial: 'STALE' })]);
    await createDevice(tenant, { serial: 'A' });
    await createInstalledDevice(tenant);

    await runSync();

    expect(await listCachedSerials()).toEqual(['A']);
  });

  it('removes a device that a send took from stock while the sync was running', async () => {
    const { tenant, sources, runSync, listCachedSerials } = await setUpPhone();
    const device = await createDevice(tenant, { serial: 'A' });
    const sendGuard = new SendGuard(sources.database);
    const sync = jest.fn(runSync).mockImplementationOnce(async () => {
      await runSync();
      await sendGuard.runSend(() => updateRow('devices', device, { state: 'returned' }));
    });

    await sendGuard.runIncrementalSync(sync);

    expect(await listCachedSerials()).toEqual([]);
  });

  it('adds new stock and removes the devices that left it', async () => {
    const { tenant, runSync, listCachedSerials } = await setUpPhone();
    const device = await createDevice(tenant, { serial: 'A' });
    await createDevice(tenant, { serial: 'B' });
    await runSync();
    await updateRow('devices', device, { state: 'returned' });
    await createDevice(tenant, { serial: 'C' });

    await runSync();

    expect(await listCachedSerials()).toEqual(['B', 'C']);
  });

  it('keeps the cache when a sync fails', async () => {
    const { setFault, runSync, listCachedSerials } = await setUpPhone([buildDevice({ serial: 'A' })]);
    await setFault('offline');

    await expect(runSync()).rejects.toThrow(ConnectivityError);

    expect(await listCachedSerials()).toEqual(['A']);
  });
});

describe('lookup', () => {
  it('finds a cached serial without the server', async () => {
    const device = buildDevice({ serial: 'ONLY-CACHED' });
    const { sources } = await setUpPhone([device]);

    expect(await lookUpDevice(sources, ['only-cached'])).toEqual({ status: 'found', device });
  });

  it("prefers the server's serial match to a cached MAC address match", async () => {
    const { tenant, sources } = await setUpPhone([buildDevice({ macAddress: '372099000123' })]);
    const device = await createInstalledDevice(tenant, { serial: '372099000123' });

    expect(await lookUpDevice(sources, ['372099000123'])).toMatchObject({ device: { id: device.id } });
  });

  it('uses a cached MAC address match when the request fails', async () => {
    const device = buildDevice({ macAddress: '00005E0053A1' });
    const { setFault, sources } = await setUpPhone([device]);
    await setFault('offline');

    expect(await lookUpDevice(sources, ['00005E0053A1'])).toEqual({ status: 'found', device });
  });

  it('reports an identifier that the server does not have as unknown', async () => {
    const { sources } = await setUpPhone();

    expect(await lookUpDevice(sources, ['3FE49331AAAB'])).toEqual({ status: 'unknown' });
  });

  it('reports an uncached identifier as unverified when the request times out', async () => {
    const { setFault, sources } = await setUpPhone();
    await setFault('stall');

    expect(await lookUpDevice(sources, ['3FE49331AAAB'])).toEqual({ status: 'unverified' });
  });
});

it('searches the cache when the search request fails', async () => {
  const device = buildDevice({ serial: 'A' });
  const { setFault, sources } = await setUpPhone([device]);
  await setFault('offline');

  const result = await searchDevices(sources, { query: 'HG8', isStockOnly: false });

  expect(result).toEqual({ query: 'HG8', devices: [device], isFromCache: true });
});
