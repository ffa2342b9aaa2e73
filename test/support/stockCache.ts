import { randomUUID } from 'node:crypto';
import { LocalDatabase } from '@/database/LocalDatabase';
import { applyStockChanges } from '@/database/stockQueries';
import type { Device } from '@/types/api';
import { splitIntoChunks } from '@/utils/collections';
import { openNodeSqliteConnection } from '../fakes/openNodeSqliteConnection';

/** Builds an ONT in stock. */
export function buildDevice(values: Partial<Device>): Device {
  return {
    id: randomUUID(),
    serial: 'HWTC00000000',
    ponSerial: null,
    macAddress: null,
    model: 'HG8245H',
    kind: 'ONT',
    state: 'stock',
    subscriberId: null,
    ...values,
  };
}

export async function openStockCache(devices: Device[]): Promise<LocalDatabase> {
  const database = await LocalDatabase.open(await openNodeSqliteConnection());
  for (const chunk of splitIntoChunks(devices, 500))
    await database.write('stock', (sql) => applyStockChanges(sql, chunk));
  return database;
}
