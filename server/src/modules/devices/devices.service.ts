import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import { ProblemError } from '../../http/problems.js';
import type { UserScope } from '../../http/route.js';
import { buildTextSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { listDevicesByIdentifiers, listDevicesByState } from './devices.repository.js';
import type { Device } from './devices.schemas.js';

export async function getDevicePage(
  { database, actor }: UserScope,
  query: { state: Device['state']; limit: number; cursor?: string },
): Promise<Page<Device>> {
  const rows = await listDevicesByState(database, actor.tenant.id, query.state, {
    afterSerial: decodeCursor(buildTextSchema(LIMITS.searchLength), query.cursor) ?? '',
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, (device) => device.serial);
}

export async function resolveDeviceId(
  { database, actor }: UserScope,
  identifiers: string[],
): Promise<string> {
  const [device] = await listDevicesByIdentifiers(database, actor.tenant.id, identifiers);
  if (device) return device.id;
  throw new ProblemError('device_not_found', `No device has the identifier "${identifiers[0]}".`, {
    serial: identifiers[0],
  });
}

/** Returns the device with `id` from `devices`, or throws unless it exists and is in stock. */
export function getStockDevice(devices: Device[], id: string): Device {
  const device = devices.find((candidate) => candidate.id === id);
  if (!device) throw new ProblemError('device_not_found', `Device ${id} does not exist.`);
  if (device.state !== 'stock') {
    throw new ProblemError(
      'device_not_in_stock',
      `Device ${id} has state "${device.state}"; expected "stock".`,
      { serial: device.serial },
    );
  }
  return device;
}
