import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { subscribers } from '../../database/schema/index.js';
import { findOrCreateGroups } from '../groups/groups.service.js';
import type { TenantRow } from '../tenants/tenants.repository.js';
import {
  compareRows,
  generateRowId,
  mergeNullable,
  rejectMissingField,
  upsertBatch,
  type ImportScope,
  type UpsertResult,
} from './batch-upsert.js';
import { findRowsByKeys } from './imports.repository.js';
import type { SubscriberRecord } from './imports.schemas.js';

const FIELDS = [
  'id',
  'accountNo',
  'name',
  'phone',
  'email',
  'address',
  'plan',
  'status',
  'groupId',
  'balanceCents',
  'lastPaymentAt',
] as const;
type SubscriberRow = Pick<typeof subscribers.$inferSelect, (typeof FIELDS)[number]>;

/** Returns E.164 for one valid number. Other text is kept, since E.164 would drop an extension or a remark. */
function normalizePhone(text: string, region: string): string {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : text;
}

export function normalizeSubscriber(record: SubscriberRecord, tenant: TenantRow): SubscriberRecord {
  return record.phone ? { ...record, phone: normalizePhone(record.phone, tenant.phoneRegion) } : record;
}

async function loadSubscriberPlanner({ database, tenant }: ImportScope, records: SubscriberRecord[]) {
  const storedRows = await findRowsByKeys(
    database,
    tenant.id,
    { table: subscribers, keyColumn: subscribers.accountNo, fields: FIELDS },
    records.map((record) => record.accountNo),
  );
  const groupIds = await findOrCreateGroups(
    database,
    tenant.id,
    records.flatMap((record) => record.group ?? []),
  );

  return (record: SubscriberRecord): UpsertResult<SubscriberRow> => {
    const stored = storedRows.get(record.accountNo);
    const name = record.name ?? stored?.name;
    if (!name) return rejectMissingField('name');

    const row = {
      id: stored?.id ?? generateRowId(),
      accountNo: stored?.accountNo ?? record.accountNo,
      name,
      phone: mergeNullable(record.phone, stored?.phone) ?? '',
      email: mergeNullable(record.email, stored?.email),
      address: mergeNullable(record.address, stored?.address) ?? '',
      plan: mergeNullable(record.plan, stored?.plan) ?? '',
      status: record.status ?? stored?.status ?? 'active',
      groupId: mergeNullable(record.group && groupIds.get(record.group), stored?.groupId),
      balanceCents: record.balanceCents ?? stored?.balanceCents ?? 0,
      lastPaymentAt: mergeNullable(record.lastPaymentAt, stored?.lastPaymentAt),
    };
    return compareRows(row, stored);
  };
}

/** Takes the output of `normalizeSubscriber`. */
export function upsertNormalizedSubscribers(
  scope: ImportScope,
  records: SubscriberRecord[],
): Promise<UpsertResult[]> {
  return upsertBatch(scope, subscribers, records, loadSubscriberPlanner);
}

/** Creates or updates subscribers by `accountNo`, and creates the groups that they name. */
export function upsertSubscribers(scope: ImportScope, records: SubscriberRecord[]): Promise<UpsertResult[]> {
  return upsertNormalizedSubscribers(
    scope,
    records.map((record) => normalizeSubscriber(record, scope.tenant)),
  );
}
