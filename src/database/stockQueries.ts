import { inArray, or, sql as sqlTemplate } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Device } from '@/types/api';
import { findBestMatch, type IdentifierMatch } from '@/utils/devices/matchIdentifiers';
import { rankDevices } from '@/utils/devices/rankDevices';
import type { Sql } from './LocalDatabase';
import { stockDevices } from './schema';

export async function deleteStockDevices(sql: Sql, ids: string[]): Promise<void> {
  if (ids.length > 0) await sql.delete(stockDevices).where(inArray(stockDevices.id, ids));
}

export async function clearStock(sql: Sql): Promise<void> {
  await sql.delete(stockDevices);
}

function buildStockRow(device: Device): typeof stockDevices.$inferInsert {
  return {
    id: device.id,
    kindRank: device.kind === 'ONT' ? 0 : 1,
    serialKey: device.serial.toLowerCase(),
    modelKey: device.model.toLowerCase(),
    ponSerialKey: device.ponSerial?.toLowerCase(),
    macAddressKey: device.macAddress?.toLowerCase(),
    data: device,
  };
}

/** Stores the devices that are in stock and removes the others. */
export async function applyStockChanges(sql: Sql, devices: Device[]): Promise<void> {
  await deleteStockDevices(
    sql,
    devices.map((device) => device.id),
  );
  const rows = devices.filter((device) => device.state === 'stock').map(buildStockRow);
  if (rows.length > 0) await sql.insert(stockDevices).values(rows);
}

export async function findStockMatch(sql: Sql, identifiers: string[]): Promise<IdentifierMatch | undefined> {
  const keys = identifiers.map((identifier) => identifier.toLowerCase());
  const { serialKey, ponSerialKey, macAddressKey, data } = stockDevices;
  const rows = await sql
    .select({ data })
    .from(stockDevices)
    .where(or(inArray(serialKey, keys), inArray(ponSerialKey, keys), inArray(macAddressKey, keys)))
    .orderBy(serialKey);
  return findBestMatch(
    rows.map((row) => row.data),
    identifiers,
  );
}

async function listBestMatches(
  sql: Sql,
  key: SQLiteColumn,
  prefix: string,
  limit: number,
): Promise<Device[]> {
  const rows = await sql
    .select({ data: stockDevices.data })
    .from(stockDevices)
    // With a range condition, SQLite would use the lookup index and sort every match of a short prefix.
    .where(sqlTemplate`instr(${key}, ${prefix}) = 1`)
    .orderBy(stockDevices.kindRank, sqlTemplate`length(${key})`, stockDevices.serialKey)
    .limit(limit);
  return rows.map((row) => row.data);
}

/** Lists the first `limit` cached devices whose serial or model starts with `query`, in the server's order. */
export async function searchStock(sql: Sql, query: string, limit: number): Promise<Device[]> {
  const prefix = query.trim().toLowerCase();
  const matches = [
    ...(await listBestMatches(sql, stockDevices.serialKey, prefix, limit)),
    ...(await listBestMatches(sql, stockDevices.modelKey, prefix, limit)),
  ];
  const devicesById = new Map(matches.map((device) => [device.id, device]));
  return rankDevices([...devicesById.values()], query).slice(0, limit);
}
