import type { Device } from '@/types/api';

/** A device from the stock cache has no `accountNo`. */
export type SearchableDevice = Device & { accountNo?: string | null };

export function startsWithQuery(value: string, query: string): boolean {
  return value.toLowerCase().startsWith(query.trim().toLowerCase());
}

/** Returns the length of the shortest matching value, or Infinity if none matches. */
function getMatchLength({ serial, model, accountNo }: SearchableDevice, query: string): number {
  const values = accountNo ? [serial, model, accountNo] : [serial, model];
  return Math.min(...values.filter((value) => startsWithQuery(value, query)).map((value) => value.length));
}

function compareSerials(left: Device, right: Device): number {
  return left.serial.toLowerCase() < right.serial.toLowerCase() ? -1 : 1;
}

/** Lists the devices that match `query` in the server's order: ONTs, the shorter match, in stock, serial. */
export function rankDevices<Item extends SearchableDevice>(devices: Item[], query: string): Item[] {
  return devices
    .map((device) => ({ device, matchLength: getMatchLength(device, query) }))
    .filter(({ matchLength }) => matchLength !== Infinity)
    .sort(
      (left, right) =>
        Number(right.device.kind === 'ONT') - Number(left.device.kind === 'ONT') ||
        left.matchLength - right.matchLength ||
        Number(right.device.state === 'stock') - Number(left.device.state === 'stock') ||
        compareSerials(left.device, right.device),
    )
    .map(({ device }) => device);
}
