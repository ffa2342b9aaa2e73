import { upsertDevices } from '../src/modules/imports/device-upsert.service.js';
import {
  deviceRecordSchema,
  orderRecordSchema,
  subscriberRecordSchema,
} from '../src/modules/imports/imports.schemas.js';
import { upsertOrders } from '../src/modules/imports/order-upsert.service.js';
import { upsertSubscribers } from '../src/modules/imports/subscriber-upsert.service.js';
import { getWrittenId, readSeedRecords, type SeedScope } from './seed-data.js';

export async function seedSubscribers(scope: SeedScope): Promise<void> {
  const results = await upsertSubscribers(
    scope,
    readSeedRecords(scope, 'subscribers', subscriberRecordSchema),
  );
  results.forEach(getWrittenId);
}

export async function seedDevices(scope: SeedScope): Promise<void> {
  const results = await upsertDevices(scope, readSeedRecords(scope, 'devices', deviceRecordSchema));
  results.forEach(getWrittenId);
}

export async function seedOrders(scope: SeedScope): Promise<void> {
  const results = await upsertOrders(scope, readSeedRecords(scope, 'orders', orderRecordSchema));
  results.forEach(getWrittenId);
}
