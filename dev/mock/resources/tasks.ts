import type { Schemas, Task, TaskSummary } from '@/types/api';
import { addDaysToDate, getDateInZone } from '@/utils/dates';
import { compareDueTimes } from '@/utils/tasks/compareDueTimes';
import { Collection } from '../Collection';
import { buildPage } from '../http/pagination';
import { defineUserRoute, type Route } from '../http/routes';
import type { TenantScope, UserScope } from '../scopes';
import { users } from './accounts';
import { devices, listDevicesBy } from './devices';
import { listNotes, type ParentValues } from './notes';
import { orders } from './orders';
import { subscribers } from './subscribers';
import { tickets } from './tickets';

/** Today and the seven days after it. */
const OFFLINE_DAY_COUNT = 8;

export type TaskRow = Omit<TaskSummary, 'subscriber'> &
  Pick<Task, 'instructions' | 'template' | 'fields' | 'assignedDeviceIds' | 'completionNoteId'>;

interface SwapRow {
  id: string;
  taskId: string;
  oldDeviceId: string | null;
  newDeviceId: string;
  swappedAt: string;
}

export const tasks = new Collection<TaskRow>('Task');
export const ontSwaps = new Collection<SwapRow>('ONT swap');

export function getNoteParent({ id, status }: TaskRow): ParentValues {
  return { parentType: 'task', parentId: id, isAddedAfterStart: status !== 'open' };
}

function listSwaps(scope: TenantScope, taskId: string): Schemas['OntSwap'][] {
  return ontSwaps
    .listRows(scope)
    .filter((swap) => swap.taskId === taskId)
    .map(({ id, oldDeviceId, newDeviceId, swappedAt }) => ({
      id,
      oldDevice: oldDeviceId ? devices.getRow(scope, oldDeviceId) : null,
      newDevice: devices.getRow(scope, newDeviceId),
      swappedAt,
    }));
}

export function getTask(scope: TenantScope, id: string): Task {
  const row = tasks.getRow(scope, id);
  return {
    ...row,
    subscriber: subscribers.getRow(scope, row.subscriberId),
    assigneeName: users.getRow(scope, row.assigneeId).name,
    previousAssigneeIds: [],
    orderNumber: row.orderId && orders.getRow(scope, row.orderId).number,
    templateId: row.template.id,
    assignedDevices: row.assignedDeviceIds.map((deviceId) => devices.getRow(scope, deviceId)),
    subscriberDevices: listDevicesBy(scope, 'subscriberId', row.subscriberId),
    swaps: listSwaps(scope, id),
    notes: listNotes(scope, getNoteParent(row)),
    tickets: tickets.listRows(scope).filter((ticket) => ticket.taskId === id),
  };
}

export function buildTaskSummary(scope: TenantScope, row: TaskRow): TaskSummary {
  const { id, tenantId, externalId, type, status, orderId, subscriberId, assigneeId } = row;
  const { dueAt, startedAt, completedAt, cancelledAt } = row;
  const subscriber = subscribers.getRow(scope, subscriberId);
  const times = { dueAt, startedAt, completedAt, cancelledAt };
  return { id, tenantId, externalId, type, status, orderId, subscriberId, subscriber, assigneeId, ...times };
}

/** Matches the user's tasks of `dayCount` days. A window from today adds tasks that were overdue at its start. */
function createWindowFilter(
  { tenant, user }: UserScope,
  date: string | undefined,
  dayCount: number,
): (task: TaskRow) => boolean {
  const getDate = (instant: string): string => getDateInZone(instant, tenant.timezone);
  const today = getDate(new Date().toISOString());
  const startDate = date ?? today;
  const endDate = addDaysToDate(startDate, dayCount);

  return ({ assigneeId, cancelledAt, dueAt, completedAt }) => {
    if (assigneeId !== user.id || cancelledAt || getDate(dueAt) >= endDate) return false;
    const isOverdue = startDate === today && (!completedAt || getDate(completedAt) >= today);
    return getDate(dueAt) >= startDate || isOverdue;
  };
}

export function listOfflineTasks(scope: UserScope, extraIds: string[]): Task[] {
  const isInWindow = createWindowFilter(scope, undefined, OFFLINE_DAY_COUNT);
  const rows = tasks.listRows(scope).filter((row) => isInWindow(row) || extraIds.includes(row.id));
  return rows.map(({ id }) => getTask(scope, id)).sort(compareDueTimes);
}

export const taskReadRoutes: Route[] = [
  defineUserRoute('listTasks', (scope, { query }) => {
    const rows = tasks.listRows(scope).filter(createWindowFilter(scope, query.date, 1));
    return buildPage(rows.map((row) => buildTaskSummary(scope, row)).sort(compareDueTimes), query);
  }),
  defineUserRoute('getTask', (scope, { params }) => getTask(scope, params.id)),
];
