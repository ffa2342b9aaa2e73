import type { ProviderScope } from '../../http/provider-route.js';
import type { RowChange, UpsertResult } from '../imports/batch-upsert.js';
import type { EventRow } from './event-upsert.service.js';
import { listEventsByIds } from './events.repository.js';

function getMessageName(change: RowChange<EventRow>): string {
  if (change.outcome === 'created') return 'event:new';
  const { row, storedRow } = change;
  if (!row.clearedAt === !storedRow.clearedAt) return 'event:updated';
  return row.clearedAt ? 'event:cleared' : 'event:new';
}

export async function broadcastEventChanges(
  { database, tenant, broadcastAfterCommit }: ProviderScope,
  results: UpsertResult<EventRow>[],
): Promise<void> {
  const changes = results.flatMap((result) =>
    result.outcome === 'created' || result.outcome === 'updated' ? [result] : [],
  );
  const ids = changes.map(({ row }) => row.id);
  const events = await listEventsByIds(database, tenant.id, ids);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  for (const change of changes) broadcastAfterCommit(getMessageName(change), eventsById.get(change.row.id));
}
