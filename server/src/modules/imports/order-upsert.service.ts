import { orders, type OrderHistoryEntry } from '../../database/schema/index.js';
import {
  compareRows,
  generateRowId,
  rejectMissingField,
  skipRecord,
  upsertBatch,
  type ImportScope,
  type UpsertResult,
} from './batch-upsert.js';
import { findRowsByKeys } from './imports.repository.js';
import type { OrderRecord } from './imports.schemas.js';
import { findReferencedSubscribers, rejectUnknownAccount } from './subscriber-references.js';

const FIELDS = ['id', 'number', 'subscriberId', 'type', 'status', 'history'] as const;
type OrderRow = Pick<typeof orders.$inferSelect, (typeof FIELDS)[number]>;
type OrderStatus = OrderRow['status'];
type Timeline = { status?: OrderStatus; history: OrderHistoryEntry[] };
type StatusChange = { status: OrderStatus; at?: string };

const STATUS_RANKS: Record<OrderStatus, number> = {
  new: 0,
  scheduled: 1,
  in_progress: 2,
  completed: 3,
  cancelled: 3,
};

/** A change applies if it is dated after the whole history, or if it moves forward and is not a repeat. */
function isApplicable(timeline: Timeline, { status, at }: StatusChange): boolean {
  if (!timeline.status) return true;
  if (status === timeline.status) return false;
  if (at && timeline.history.every((entry) => entry.at < at)) return true;
  const isRepeat = at && timeline.history.some((entry) => entry.status === status && entry.at >= at);
  return !isRepeat && STATUS_RANKS[status] > STATUS_RANKS[timeline.status];
}

function applyStatusChange(timeline: Timeline, change: StatusChange): Timeline {
  if (!isApplicable(timeline, change)) return timeline;
  const { status, at = new Date().toISOString() } = change;
  const previousAt = timeline.history.at(-1)?.at ?? at;
  return { status, history: [...timeline.history, { status, at: at > previousAt ? at : previousAt }] };
}

function listStatusChanges({ history = [], status, statusAt }: OrderRecord, isNew: boolean): StatusChange[] {
  const changes: StatusChange[] = history.toSorted(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  );
  if (status) return [...changes, { status, at: statusAt }];
  return isNew && changes.length === 0 ? [{ status: 'new', at: statusAt }] : changes;
}

async function loadOrderPlanner(scope: ImportScope, records: OrderRecord[]) {
  const storedRows = await findRowsByKeys(
    scope.database,
    scope.tenant.id,
    { table: orders, keyColumn: orders.number, fields: FIELDS },
    records.map((record) => record.number),
  );
  const subscribers = await findReferencedSubscribers(scope, records);

  return (record: OrderRecord): UpsertResult<OrderRow> => {
    const { accountNo } = record;
    const stored = storedRows.get(record.number);
    const type = record.type ?? stored?.type;
    if (!type) return rejectMissingField('type');
    const subscriberId = accountNo ? subscribers.get(accountNo)?.id : stored?.subscriberId;
    if (!subscriberId) return accountNo ? rejectUnknownAccount(accountNo) : rejectMissingField('accountNo');
    if (stored && stored.subscriberId !== subscriberId) {
      return skipRecord(
        'accountNo',
        `Order ${stored.number} belongs to another subscriber; cancel it and use a new number`,
      );
    }

    const changes = listStatusChanges(record, !stored);
    const { status = 'new', history } = changes.reduce(applyStatusChange, stored ?? { history: [] });
    const requestedStatus = changes.at(-1)?.status ?? status;
    if (stored && status !== requestedStatus) {
      return skipRecord(
        'status',
        `Order ${stored.number} has status "${status}", which is newer than "${requestedStatus}"`,
      );
    }

    const id = stored?.id ?? generateRowId();
    return compareRows(
      { id, number: stored?.number ?? record.number, subscriberId, type, status, history },
      stored,
    );
  };
}

/** Creates or updates orders by `number`, and appends each status change to their history. */
export function upsertOrders(scope: ImportScope, records: OrderRecord[]): Promise<UpsertResult[]> {
  return upsertBatch(scope, orders, records, loadOrderPlanner);
}
