import { expect, it } from 'vitest';
import { createDevice, createTenant, createUser } from './support/factories.js';
import { createClient } from './support/test-server.js';

const tenant = await createTenant();
const client = await createClient(await createUser(tenant));

async function lookUpIds(identifiers) {
  const response = await client.post('/devices/lookup', { identifiers }).unset('Idempotency-Key');
  return response.body.items.map((device) => device.id);
}

it.each([
  ['serial', 'HWTC1A2B3C4D'],
  ['ponSerial', 'ALCLB0C1D2E3'],
  ['macAddress', '00005E0053A1'],
])('finds a device by %s, ignoring case', async (field, value) => {
  const device = await createDevice(tenant, { [field]: value });

  expect(await lookUpIds(['3FE49331AAAB', value.toLowerCase()])).toEqual([device.id]);
});

it('lists a serial match before a MAC address match', async () => {
  const macAddressMatch = await createDevice(tenant, { serial: '1', macAddress: '372099000123' });
  const serialMatch = await createDevice(tenant, { serial: '372099000123' });

  expect(await lookUpIds(['372099000123'])).toEqual([serialMatch.id, macAddressMatch.id]);
});

it('lists a device once when several identifiers match it', async () => {
  const device = await createDevice(tenant, { serial: 'SMBS0A1B2C3D', ponSerial: '534D42530A1B2C3D' });

  expect(await lookUpIds([device.serial, device.ponSerial])).toEqual([device.id]);
});

it('finds nothing for a truncated serial', async () => {
  await createDevice(tenant, { serial: 'ZTEG00112233' });

  expect(await lookUpIds(['ZTEG0011223'])).toEqual([]);
});

it('pages the devices in stock by serial', async () => {
  const otherTenant = await createTenant();
  const otherClient = await createClient(await createUser(otherTenant));
  for (const serial of ['C', 'a', 'B']) await createDevice(otherTenant, { serial });
  await createDevice(otherTenant, { serial: 'AA', state: 'returned' });

  const { body: firstPage } = await otherClient.get('/devices?state=stock&limit=2');
  const { body: lastPage } = await otherClient.get(`/devices?state=stock&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ serial: 'a' }, { serial: 'B' }]);
  expect(lastPage).toMatchObject({ items: [{ serial: 'C' }], nextCursor: null });
});
