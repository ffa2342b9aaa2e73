import { isDeepStrictEqual } from 'node:util';
import { v7 as generateUuidV7 } from 'uuid';
import type { Executor } from '../../database/connection.js';
import type { TenantRow } from '../tenants/tenants.repository.js';
import {
  insertRows,
  lockRows,
  lockTenantImports,
  updateRows,
  type TenantTable,
} from './imports.repository.js';

export interface ImportScope {
  /** An open transaction. The caller rolls it back if a result is `invalid`. */
  database: Executor;
  tenant: TenantRow;
  /** Applies a device's state even where that reverses an installation or a return. */
  allowRestock?: boolean;
}

/** `invalid` is a fault in the input. `skipped` is valid input that would undo newer work. */
export interface Rejection {
  outcome: 'invalid' | 'skipped';
  field: string;
  message: string;
}

export type RowChange<Row> =
  { outcome: 'created'; row: Row } | { outcome: 'updated' | 'unchanged'; row: Row; storedRow: Row };

export type UpsertResult<Row = { id: string }> = RowChange<Row> | Rejection;

/** Reads what `records` refer to, and returns the function that decides the result of each. */
type PlannerLoader<Input, Row> = (
  scope: ImportScope,
  records: Input[],
) => Promise<(record: Input) => UpsertResult<Row>>;

export function rejectRecord(field: string, message: string): Rejection {
  return { outcome: 'invalid', field, message };
}

export function rejectMissingField(field: string): Rejection {
  return rejectRecord(field, 'A value is required for a new record');
}

export function skipRecord(field: string, message: string): Rejection {
  return { outcome: 'skipped', field, message };
}

/** Returns the form in which two keys are equal. PostgreSQL's `lower` maps "İ" to "i" and every "Σ" to "σ". */
export function foldKeyCase(key: string): string {
  return key.replaceAll('İ', 'i').replaceAll('Σ', 'σ').toLowerCase();
}

/** Time-ordered ids append to an index, where random ids rewrite pages all over it. */
export function generateRowId(): string {
  return generateUuidV7();
}

export function compareRows<Row>(row: Row, storedRow: Row | undefined): RowChange<Row> {
  if (!storedRow) return { outcome: 'created', row };
  return { outcome: isDeepStrictEqual(row, storedRow) ? 'unchanged' : 'updated', row, storedRow };
}

/** Merges a nullable field: undefined keeps `storedValue`, and null clears it. */
export function mergeNullable<Value>(
  value: Value | null | undefined,
  storedValue: Value | null | undefined,
): Value | null {
  return value === undefined ? (storedValue ?? null) : value;
}

function listRows<Row>(results: UpsertResult<Row>[], outcome: 'created' | 'updated'): Row[] {
  return results.flatMap((result) => (result.outcome === outcome ? [result.row] : []));
}

/**
 * Writes `records`, whose keys are distinct, and returns one result per record in the same order.
 * Only rows that change are locked, so a long import of mostly unchanged rows does not block field work.
 */
export async function upsertBatch<Input, Row extends { id: string }>(
  scope: ImportScope,
  table: TenantTable,
  records: Input[],
  loadPlanner: PlannerLoader<Input, Row>,
): Promise<UpsertResult<Row>[]> {
  const { database, tenant } = scope;
  await lockTenantImports(database, tenant.id);
  const planRecord = await loadPlanner(scope, records);
  const resultsByRecord = new Map(records.map((record) => [record, planRecord(record)]));

  const updatedRecords = records.filter((record) => resultsByRecord.get(record)?.outcome === 'updated');
  if (updatedRecords.length > 0) {
    const updatedIds = listRows([...resultsByRecord.values()], 'updated').map((row) => row.id);
    await lockRows(database, tenant.id, table, updatedIds);
    // Field work can commit between the first read and the lock.
    const planLockedRecord = await loadPlanner(scope, updatedRecords);
    for (const record of updatedRecords) resultsByRecord.set(record, planLockedRecord(record));
  }

  const results = [...resultsByRecord.values()];
  await insertRows(database, tenant.id, table, listRows(results, 'created'));
  await updateRows(database, tenant.id, table, listRows(results, 'updated'));
  return results;
}
