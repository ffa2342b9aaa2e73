import { z } from 'zod';
import { eventSeverity, networkEvents } from '../../database/schema/index.js';
import { buildTextSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { findOrCreateGroups } from '../groups/groups.service.js';
import {
  compareRows,
  generateRowId,
  mergeNullable,
  rejectMissingField,
  rejectRecord,
  skipRecord,
  upsertBatch,
  type ImportScope,
  type UpsertResult,
} from '../imports/batch-upsert.js';
import { findRowsByKeys } from '../imports/imports.repository.js';
import { instantInputSchema, keySchema, labelSchema } from '../imports/imports.schemas.js';

const MAX_CLOCK_SKEW_MINUTES = 10;

const pastInstantSchema = instantInputSchema.refine(
  (time) => Date.parse(time) <= Date.now() + MAX_CLOCK_SKEW_MINUTES * 60_000,
  `Expected a time at most ${MAX_CLOCK_SKEW_MINUTES} minutes in the future`,
);

export const eventRecordSchema = z.strictObject({
  externalId: keySchema,
  group: labelSchema.optional(),
  kind: keySchema.overwrite((kind) => kind.toLowerCase().replace(/[\s-]+/g, '_')).optional(),
  severity: z.enum(eventSeverity.enumValues).optional(),
  summary: buildTextSchema(LIMITS.fieldValueLength).trim().nullish(),
  affectedCount: z.int32().min(0).optional(),
  occurredAt: pastInstantSchema.optional(),
  cleared: z.boolean().optional(),
  clearedAt: pastInstantSchema.optional(),
});
type EventRecord = z.infer<typeof eventRecordSchema>;

export type EventRow = Omit<typeof networkEvents.$inferSelect, 'tenantId'>;

const FIELDS = [
  'id',
  'externalId',
  'groupId',
  'kind',
  'severity',
  'summary',
  'affectedCount',
  'occurredAt',
  'clearedAt',
] as const;

function getClearedAt(record: EventRecord, stored: EventRow | undefined, now: string): string | null {
  if (record.clearedAt) return record.clearedAt;
  if (record.cleared) return stored?.clearedAt ?? now;
  if (!stored || record.cleared === false || hasOccurredAgain(record, stored)) return null;
  return stored.clearedAt;
}

function hasOccurredAgain({ occurredAt }: EventRecord, { clearedAt }: EventRow): boolean {
  return occurredAt !== undefined && clearedAt !== null && occurredAt > clearedAt;
}

/** A retry of the record that raised an event can arrive after the record that cleared it. */
function isDelayedRetry({ cleared, occurredAt }: EventRecord, stored: EventRow): boolean {
  return stored.clearedAt !== null && cleared === false && !!occurredAt && occurredAt <= stored.occurredAt;
}

function planEvent(
  record: EventRecord,
  stored: EventRow | undefined,
  groupIds: Map<string, string>,
): UpsertResult<EventRow> {
  const { externalId, kind = stored?.kind, severity = stored?.severity } = record;
  const groupId = record.group ? groupIds.get(record.group) : stored?.groupId;
  if (!groupId) return rejectMissingField('group');
  if (!kind) return rejectMissingField('kind');
  if (!severity) return rejectMissingField('severity');
  if (record.cleared === false && record.clearedAt) {
    return rejectRecord('clearedAt', 'Expected no value when cleared is false');
  }
  if (stored && isDelayedRetry(record, stored)) {
    return skipRecord(
      'cleared',
      `Event ${externalId} is cleared; to reopen it, send a later occurredAt or none`,
    );
  }

  const now = new Date().toISOString();
  const occurredAt = record.occurredAt ?? stored?.occurredAt ?? record.clearedAt ?? now;
  const row = {
    id: stored?.id ?? generateRowId(),
    externalId,
    groupId,
    kind,
    severity,
    summary: mergeNullable(record.summary, stored?.summary) || null,
    affectedCount: record.affectedCount ?? stored?.affectedCount ?? 0,
    occurredAt,
    clearedAt: getClearedAt(record, stored, now),
  };
  return compareRows(row, stored);
}

async function loadEventPlanner({ database, tenant }: ImportScope, records: EventRecord[]) {
  const storedRows = await findRowsByKeys(
    database,
    tenant.id,
    { table: networkEvents, keyColumn: networkEvents.externalId, isCaseSensitive: true, fields: FIELDS },
    records.map((record) => record.externalId),
  );
  const groupNames = records.flatMap((record) => record.group ?? []);
  const groupIds = await findOrCreateGroups(database, tenant.id, groupNames);
  return (record: EventRecord) => planEvent(record, storedRows.get(record.externalId), groupIds);
}

/** Creates or updates events by `externalId`, and creates the groups that they name. */
export function upsertEvents(scope: ImportScope, records: EventRecord[]): Promise<UpsertResult<EventRow>[]> {
  return upsertBatch(scope, networkEvents, records, loadEventPlanner);
}
