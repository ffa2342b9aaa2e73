import { devices, deviceStateChanges } from '../../database/schema/index.js';
import {
  compareRows,
  generateRowId,
  mergeNullable,
  rejectMissingField,
  rejectRecord,
  skipRecord,
  upsertBatch,
  type ImportScope,
  type Rejection,
  type UpsertResult,
} from './batch-upsert.js';
import { findDeviceIdsChangedByFieldWork, findRowsByKeys, insertRows } from './imports.repository.js';
import type { DeviceRecord } from './imports.schemas.js';
import { findReferencedSubscribers, rejectUnknownAccount } from './subscriber-references.js';

const FIELDS = ['id', 'serial', 'model', 'kind', 'state', 'subscriberId', 'ponSerial', 'macAddress'] as const;
type DeviceRow = Pick<typeof devices.$inferSelect, (typeof FIELDS)[number]>;
type Assignment = Pick<DeviceRow, 'state' | 'subscriberId'>;

function resolveAssignment(
  { state: requestedState, accountNo }: DeviceRecord,
  stored: DeviceRow | undefined,
  subscribers: Map<string, { id: string }>,
): Assignment | Rejection {
  const state = requestedState ?? (accountNo ? 'installed' : (stored?.state ?? 'stock'));
  if (state === 'stock' && accountNo) {
    return rejectRecord('accountNo', `Expected no account number for state "stock"; found "${accountNo}"`);
  }
  // Inventory systems keep the last account on a returned device.
  if (state !== 'installed') return { state, subscriberId: null };

  const subscriberId = accountNo ? subscribers.get(accountNo)?.id : stored?.subscriberId;
  if (subscriberId) return { state, subscriberId };
  return accountNo
    ? rejectUnknownAccount(accountNo)
    : rejectRecord('accountNo', 'A value is required for state "installed"');
}

function hasAssignmentChanged(assignment: Assignment, stored: Assignment): boolean {
  return assignment.state !== stored.state || assignment.subscriberId !== stored.subscriberId;
}

function checkAssignmentChange(
  assignment: Assignment,
  stored: DeviceRow,
  isFieldWork: boolean,
): Rejection | undefined {
  if (isFieldWork && hasAssignmentChanged(assignment, stored)) {
    return skipRecord(
      assignment.state === stored.state ? 'accountNo' : 'state',
      `Device ${stored.serial} was ${stored.state} by a technician; only an explicit restock changes that`,
    );
  }
  if (stored.state === 'installed' && assignment.state === 'stock') {
    return skipRecord('state', `Device ${stored.serial} is installed; only an explicit restock changes that`);
  }
  return undefined;
}

async function loadDevicePlanner(scope: ImportScope, records: DeviceRecord[]) {
  const { database, tenant } = scope;
  const storedRows = await findRowsByKeys(
    database,
    tenant.id,
    { table: devices, keyColumn: devices.serial, fields: FIELDS },
    records.map((record) => record.serial),
  );
  const subscribers = await findReferencedSubscribers(scope, records);
  const fieldWorkIds = await findDeviceIdsChangedByFieldWork(
    database,
    tenant.id,
    [...storedRows.values()].filter((row) => row.state !== 'stock').map((row) => row.id),
  );

  return (record: DeviceRecord): UpsertResult<DeviceRow> => {
    const stored = storedRows.get(record.serial);
    const model = record.model ?? stored?.model;
    if (!model) return rejectMissingField('model');
    const kind = record.kind ?? stored?.kind;
    if (!kind) return rejectMissingField('kind');

    const assignment = resolveAssignment(record, stored, subscribers);
    if ('outcome' in assignment) return assignment;
    if (stored && !scope.allowRestock) {
      const rejection = checkAssignmentChange(assignment, stored, fieldWorkIds.has(stored.id));
      if (rejection) return rejection;
    }

    const row = {
      id: stored?.id ?? generateRowId(),
      serial: stored?.serial ?? record.serial,
      model,
      kind,
      state: assignment.state,
      subscriberId: assignment.subscriberId,
      ponSerial: mergeNullable(record.ponSerial, stored?.ponSerial),
      macAddress: mergeNullable(record.macAddress, stored?.macAddress),
    };
    return compareRows(row, stored);
  };
}

/** Creates or updates devices by `serial`, and appends each change of state or subscriber to their history. */
export async function upsertDevices(scope: ImportScope, records: DeviceRecord[]): Promise<UpsertResult[]> {
  const results = await upsertBatch(scope, devices, records, loadDevicePlanner);
  const occurredAt = new Date().toISOString();
  const stateChanges = results.flatMap((result) =>
    result.outcome === 'updated' && hasAssignmentChanged(result.row, result.storedRow)
      ? {
          deviceId: result.row.id,
          fromState: result.storedRow.state,
          toState: result.row.state,
          subscriberId: result.row.subscriberId ?? result.storedRow.subscriberId,
          occurredAt,
        }
      : [],
  );
  await insertRows(scope.database, scope.tenant.id, deviceStateChanges, stateChanges);
  return results;
}
