import { orders, tasks, users } from '../../database/schema/index.js';
import { listCurrentTemplates } from '../task-templates/task-templates.repository.js';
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
import { findRowsByKeys } from './imports.repository.js';
import type { TaskRecord } from './imports.schemas.js';
import { findReferencedSubscribers, rejectUnknownAccount } from './subscriber-references.js';

const FIELDS = [
  'id',
  'externalId',
  'type',
  'templateId',
  'subscriberId',
  'orderId',
  'assigneeId',
  'previousAssigneeIds',
  'dueAt',
  'instructions',
  'status',
  'cancelledAt',
] as const;
type TaskRow = Pick<typeof tasks.$inferSelect, (typeof FIELDS)[number]>;
type References = Awaited<ReturnType<typeof loadReferences>>;

async function loadReferences(scope: ImportScope, records: TaskRecord[]) {
  const { database, tenant } = scope;
  return {
    templates: await listCurrentTemplates(database, tenant.id),
    subscribers: await findReferencedSubscribers(scope, records),
    assignees: await findRowsByKeys(
      database,
      tenant.id,
      { table: users, keyColumn: users.email, fields: ['id', 'isActive'] },
      records.map((record) => record.assigneeEmail),
    ),
    orders: await findRowsByKeys(
      database,
      tenant.id,
      { table: orders, keyColumn: orders.number, fields: ['id', 'subscriberId'] },
      records.map((record) => record.orderNumber),
    ),
  };
}

function resolveAssigneeId(
  { assigneeEmail }: TaskRecord,
  stored: TaskRow | undefined,
  { assignees }: References,
): string | Rejection {
  if (!assigneeEmail) return stored?.assigneeId ?? rejectMissingField('assigneeEmail');
  const assignee = assignees.get(assigneeEmail);
  if (!assignee) return rejectRecord('assigneeEmail', `No user of this tenant has email "${assigneeEmail}"`);
  if (assignee.isActive || assignee.id === stored?.assigneeId) return assignee.id;
  return rejectRecord('assigneeEmail', `User "${assigneeEmail}" is deactivated`);
}

/** A previous assignee keeps write access, because work done offline can arrive after a reassignment. */
function listPreviousAssigneeIds(stored: TaskRow | undefined, assigneeId: string): string[] {
  if (!stored) return [];
  if (stored.assigneeId === assigneeId) return stored.previousAssigneeIds;
  return [...new Set([...stored.previousAssigneeIds, stored.assigneeId])];
}

function buildTaskRow(
  record: TaskRecord,
  stored: TaskRow | undefined,
  references: References,
): TaskRow | Rejection {
  const { accountNo, orderNumber } = record;
  const type = record.type ?? stored?.type;
  if (!type) return rejectMissingField('type');
  const templateId =
    stored?.templateId ?? references.templates.find((template) => template.type === type)?.id;
  if (!templateId) return rejectRecord('type', `The tenant has no template for type "${type}"`);
  const dueAt = record.dueAt ?? stored?.dueAt;
  if (!dueAt) return rejectMissingField('dueAt');
  const subscriberId = accountNo ? references.subscribers.get(accountNo)?.id : stored?.subscriberId;
  if (!subscriberId) return accountNo ? rejectUnknownAccount(accountNo) : rejectMissingField('accountNo');
  const assigneeId = resolveAssigneeId(record, stored, references);
  if (typeof assigneeId !== 'string') return assigneeId;

  const order = orderNumber ? references.orders.get(orderNumber) : undefined;
  if (orderNumber && order?.subscriberId !== subscriberId) {
    return rejectRecord(
      'orderNumber',
      order
        ? `Order "${orderNumber}" belongs to another subscriber`
        : `No order has number "${orderNumber}"; import orders first`,
    );
  }

  return {
    id: stored?.id ?? generateRowId(),
    externalId: record.externalId,
    type,
    templateId,
    subscriberId,
    orderId: mergeNullable(orderNumber && order?.id, stored?.orderId),
    assigneeId,
    previousAssigneeIds: listPreviousAssigneeIds(stored, assigneeId),
    dueAt,
    instructions: mergeNullable(record.instructions, stored?.instructions),
    status: stored?.status ?? 'open',
    cancelledAt: stored?.cancelledAt ?? (record.status === 'cancelled' ? new Date().toISOString() : null),
  };
}

function getFinalStatus(row: TaskRow | undefined): 'completed' | 'cancelled' | undefined {
  if (row?.status === 'completed') return 'completed';
  return row?.cancelledAt ? 'cancelled' : undefined;
}

function planTask(
  record: TaskRecord,
  stored: TaskRow | undefined,
  references: References,
): UpsertResult<TaskRow> {
  const { externalId } = record;
  const row = buildTaskRow(record, stored, references);
  if ('outcome' in row) return row;
  const change = compareRows(row, stored);

  const finalStatus = getFinalStatus(stored);
  if (finalStatus) {
    const isUnchanged = change.outcome === 'unchanged' && (record.status ?? finalStatus) === finalStatus;
    return isUnchanged
      ? change
      : skipRecord('status', `Task ${externalId} is ${finalStatus} and cannot change`);
  }
  if (record.status === 'completed') {
    return skipRecord(
      'status',
      `Task ${externalId} can be completed only in the app; status "cancelled" withdraws it`,
    );
  }
  // A technician may already be working offline with this type's form, at this subscriber's address.
  if (stored && (row.type !== stored.type || row.subscriberId !== stored.subscriberId)) {
    return skipRecord(
      row.type === stored.type ? 'accountNo' : 'type',
      `Task ${externalId} keeps its type and subscriber; cancel it and use a new externalId`,
    );
  }
  return change;
}

async function loadTaskPlanner(scope: ImportScope, records: TaskRecord[]) {
  const storedRows = await findRowsByKeys(
    scope.database,
    scope.tenant.id,
    { table: tasks, keyColumn: tasks.externalId, isCaseSensitive: true, fields: FIELDS },
    records.map((record) => record.externalId),
  );
  const references = await loadReferences(scope, records);
  return (record: TaskRecord) => planTask(record, storedRows.get(record.externalId), references);
}

/** Creates, reassigns, reschedules or cancels tasks by `externalId`. */
export function upsertTasks(scope: ImportScope, records: TaskRecord[]): Promise<UpsertResult[]> {
  return upsertBatch(scope, tasks, records, loadTaskPlanner);
}
