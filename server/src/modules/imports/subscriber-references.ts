import { subscribers } from '../../database/schema/index.js';
import { rejectRecord, type ImportScope, type Rejection } from './batch-upsert.js';
import { findRowsByKeys } from './imports.repository.js';

/** Returns the subscribers that `records` name, by account number. */
export function findReferencedSubscribers(
  { database, tenant }: ImportScope,
  records: { accountNo?: string | null }[],
): Promise<Map<string, { id: string }>> {
  return findRowsByKeys(
    database,
    tenant.id,
    { table: subscribers, keyColumn: subscribers.accountNo, fields: ['id'] },
    records.map((record) => record.accountNo),
  );
}

export function rejectUnknownAccount(accountNo: string): Rejection {
  return rejectRecord(
    'accountNo',
    `No subscriber has account number "${accountNo}"; import subscribers first`,
  );
}
