import { randomUUID } from 'node:crypto';
import { createDevice, createSubscriber } from '../support/factories.js';

export async function searchDevices({ tenant }) {
  const subscriber = await createSubscriber(tenant);
  await createDevice(tenant, { state: 'installed', subscriberId: subscriber.id });
  await createDevice(tenant, { serial: `${subscriber.accountNo}-1` });
  await createDevice(tenant, { model: subscriber.accountNo });
  return { query: { q: subscriber.accountNo } };
}

export async function lookUpDevices({ tenant }) {
  const device = await createDevice(tenant, { ponSerial: randomUUID() });
  return { body: { identifiers: [device.serial, device.ponSerial] } };
}

export async function listDevices({ tenant }) {
  await createDevice(tenant);
  await createDevice(tenant);
  return { query: { state: 'stock' } };
}

export async function syncStock({ tenant }) {
  await createDevice(tenant);
  return {};
}
