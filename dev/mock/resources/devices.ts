import { randomUUID } from 'node:crypto';
import type { Device, Schemas } from '@/types/api';
import { findBestMatch } from '@/utils/devices/matchIdentifiers';
import { rankDevices } from '@/utils/devices/rankDevices';
import { Collection } from '../Collection';
import { buildPage, parseCursor } from '../http/pagination';
import { ProblemError } from '../http/problems';
import { defineUserRoute, type Route } from '../http/routes';
import type { SeedScope, TenantScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { getSubscriberId, subscribers } from './subscribers';

type SeedDevice = Pick<Device, 'serial' | 'model' | 'kind' | 'state'> &
  Partial<Record<'ponSerial' | 'macAddress' | 'accountNo', string>>;

export const devices = new Collection<Device>('Device');

/** A stock cursor is the number of these changes that the client has received. */
const deviceChanges = new Collection<{ id: string; deviceId: string }>('Device change');

export function seedDevices(scope: SeedScope): void {
  for (const { accountNo, ...record } of readSeedRecords<SeedDevice>(scope, 'devices')) {
    const subscriberId = accountNo ? getSubscriberId(scope, accountNo) : null;
    devices.insertRow(scope, {
      id: randomUUID(),
      ponSerial: null,
      macAddress: null,
      ...record,
      subscriberId,
    });
  }
}

/** Lists the devices that have the given property value, by serial. */
export function listDevicesBy<Field extends keyof Device>(
  scope: TenantScope,
  field: Field,
  value: Device[Field],
): Device[] {
  return devices
    .listRows(scope)
    .filter((device) => device[field] === value)
    .sort((left, right) => left.serial.localeCompare(right.serial));
}

/** Lists the exact matches of a label, best match first. */
function listLabelMatches(candidates: Device[], identifiers: string[]): Device[] {
  const bestDevice = findBestMatch(candidates, identifiers)?.device;
  if (!bestDevice) return [];
  const otherDevices = candidates.filter((device) => device !== bestDevice);
  return [bestDevice, ...listLabelMatches(otherDevices, identifiers)];
}

export function resolveDeviceId(scope: TenantScope, identifiers: string[]): string {
  const match = findBestMatch(devices.listRows(scope), identifiers);
  if (match) return match.device.id;
  const [serial] = identifiers;
  throw new ProblemError(422, 'device_not_found', `No device has the identifier "${serial}".`, { serial });
}

export function getStockDevice(scope: TenantScope, id: string): Device {
  const device = devices.findRow(scope, id);
  if (!device) throw new ProblemError(422, 'device_not_found', `Device ${id} does not exist.`);
  if (device.state === 'stock') return device;
  const detail = `Device ${id} has state "${device.state}"; expected "stock".`;
  throw new ProblemError(409, 'device_not_in_stock', detail, { serial: device.serial });
}

export function changeDeviceState(
  scope: TenantScope,
  deviceId: string,
  values: Pick<Device, 'state' | 'subscriberId'>,
): void {
  devices.updateRow(scope, deviceId, values);
  deviceChanges.insertRow(scope, { id: randomUUID(), deviceId });
}

function buildDeviceMatch(scope: TenantScope, device: Device): Schemas['DeviceMatch'] {
  const { subscriberId } = device;
  return { ...device, accountNo: subscriberId && subscribers.getRow(scope, subscriberId).accountNo };
}

function getStockSyncPage(scope: TenantScope, cursor: string | undefined): Schemas['StockSyncPage'] {
  const changedIds = deviceChanges.listRows(scope).map(({ deviceId }) => deviceId);
  const items =
    cursor === undefined
      ? listDevicesBy(scope, 'state', 'stock')
      : [...new Set(changedIds.slice(parseCursor(cursor)))].map((id) => devices.getRow(scope, id));
  return { items, cursor: String(changedIds.length), hasMore: false, isReset: cursor === undefined };
}

export const deviceRoutes: Route[] = [
  defineUserRoute('searchDevices', (scope, { query }) => {
    const candidates = query.state ? listDevicesBy(scope, 'state', query.state) : devices.listRows(scope);
    const matches = candidates.map((device) => buildDeviceMatch(scope, device));
    return { items: rankDevices(matches, query.q).slice(0, query.limit) };
  }),
  defineUserRoute('lookUpDevices', (scope, { body }) => {
    const matches = listLabelMatches(devices.listRows(scope), body.identifiers);
    return { items: matches.map((device) => buildDeviceMatch(scope, device)) };
  }),
  defineUserRoute('listDevices', (scope, { query }) =>
    buildPage(listDevicesBy(scope, 'state', query.state), query),
  ),
  defineUserRoute('syncStock', (scope, { query }) => getStockSyncPage(scope, query.cursor)),
];
