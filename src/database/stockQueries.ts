import { inArray } from 'drizzle-orm';
import type { Device } from '@/types/api';
import type { Sql } from './LocalDatabase';
import { stockDevices } from './schema';

export async function deleteStockDevices(sql: Sql, ids: string[]): Promise<void> {
  if (ids.length > 0) await sql.delete(stockDevices).where(inArray(stockDevices.id, ids));
}

export async function clearStock(sql: Sql): Promise<void> {
  await sql.delete(stockDevices);
}

/** Stores the devices that are in stock and removes the others. */
export async function applyStockChanges(sql: Sql, devices: Device[]): Promise<void> {
  await deleteStockDevices(
    sql,
    devices.map((device) => device.id),
  );
  const rows = devices
    .filter((device) => device.state === 'stock')
    .map((data) => ({ id: data.id, serialKey: data.serial.toLowerCase(), data }));
  if (rows.length > 0) await sql.insert(stockDevices).values(rows);
}
