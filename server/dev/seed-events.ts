import { eventRecordSchema, upsertEvents } from '../src/modules/events/event-upsert.service.js';
import { getWrittenId, readSeedRecords, type SeedScope } from './seed-data.js';

export async function seedEvents(scope: SeedScope): Promise<void> {
  const results = await upsertEvents(scope, readSeedRecords(scope, 'events', eventRecordSchema));
  results.forEach(getWrittenId);
}
