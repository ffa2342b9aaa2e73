import { randomUUID } from 'node:crypto';
import { buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_SERIALS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('devices on the $name server', ({ seedServer }) => {
  let client;

  beforeEach(async () => {
    client = await signIn(await seedServer());
  });

  async function swapOnt(oldSerial, newSerial) {
    const task = await client.startTask(SEED_TASKS.openOntSwap);
    const oldDeviceId = oldSerial && (await client.getDevice(oldSerial)).id;
    const request = { id: randomUUID(), oldDeviceId, newDeviceIdentifiers: [newSerial] };
    return client.sendWrite(`/tasks/${task.id}/ont-swap`, request);
  }

  it('lists a serial match before a MAC address match', async () => {
    const ont = await client.getDevice(SEED_SERIALS.stockOnt);
    const identifiers = [ont.macAddress, SEED_SERIALS.installedOnt];

    const { body } = await client.sendRequest('POST', '/devices/lookup', { identifiers });

    expect(body.items).toMatchObject([
      { serial: SEED_SERIALS.installedOnt, accountNo: '100233' },
      { serial: SEED_SERIALS.stockOnt, accountNo: null },
    ]);
  });

  it('returns the old ONT and installs the new one in a swap', async () => {
    const { body } = await swapOnt(SEED_SERIALS.ontToSwap, SEED_SERIALS.stockOnt);

    expect(body).toMatchObject({
      status: 'in_progress',
      subscriberDevices: [{ serial: SEED_SERIALS.stockOnt }],
      assignedDevices: [{ serial: SEED_SERIALS.stockOnt }],
      swaps: [{ oldDevice: { state: 'returned', subscriberId: null }, newDevice: { state: 'installed' } }],
    });
  });

  it.each([
    ['current_ont_changed', 409, null, SEED_SERIALS.stockOnt, SEED_SERIALS.ontToSwap],
    ['current_ont_changed', 409, SEED_SERIALS.installedOnt, SEED_SERIALS.stockOnt, SEED_SERIALS.installedOnt],
    [
      'device_not_in_stock',
      409,
      SEED_SERIALS.ontToSwap,
      SEED_SERIALS.installedOnt,
      SEED_SERIALS.installedOnt,
    ],
    ['device_not_ont', 422, SEED_SERIALS.ontToSwap, SEED_SERIALS.stockRouter, SEED_SERIALS.stockRouter],
  ])('answers %s (%i) to a swap of %s for %s', async (code, status, oldSerial, newSerial, serial) => {
    const response = await swapOnt(oldSerial, newSerial);

    expect(response).toMatchObject(buildProblemResponse(status, code, { serial }));
  });

  it('starts a stock sync with a snapshot of the devices in stock', async () => {
    const stockPage = await client.sendRead('/devices?state=stock');

    const { body } = await client.sendRead('/sync/stock');

    expect(body).toMatchObject({ isReset: true, hasMore: false });
    expect(new Set(body.items)).toEqual(new Set(stockPage.body.items));
  });

  it('continues a stock sync with the devices that changed after the cursor', async () => {
    const snapshot = await client.sendRead('/sync/stock');
    await swapOnt(SEED_SERIALS.ontToSwap, SEED_SERIALS.stockOnt);

    const { body } = await client.sendRead(`/sync/stock?cursor=${snapshot.body.cursor}`);

    expect(body.isReset).toBe(false);
    expect(Object.fromEntries(body.items.map(({ serial, state }) => [serial, state]))).toEqual({
      [SEED_SERIALS.ontToSwap]: 'returned',
      [SEED_SERIALS.stockOnt]: 'installed',
    });
  });
});
