import type { TaskSummary } from '@/types/api';
import type { UnsentChange } from '@/types/queue';
import type { TaskProjection } from '@/types/records';
import { getDateInZone, getDayOffset } from '@/utils/dates';
import { isFinalTask } from '@/utils/taskDetail/taskAccess';
import { isUnresolved } from '@/utils/tickets/ticketRules';
import { compareDueTimes } from './compareDueTimes';

/** `GET /sync` covers this many days after the day on which it is called. */
const SYNCED_DAYS_AHEAD = 7;
const GROUP_ORDER: TaskStatus[] = ['in_progress', 'open', 'completed'];

export type TaskStatus = TaskSummary['status'];

export interface TaskListEntry {
  record: TaskSummary;
  unsentChanges: UnsentChange[];
}

export type TaskListItem =
  { type: 'header'; status: TaskStatus; taskCount: number } | ({ type: 'task' } & TaskListEntry);

interface Calendar {
  today: string;
  timeZone: string;
}

export function isOverdue(task: TaskSummary, now: string): boolean {
  return !isFinalTask(task) && Date.parse(task.dueAt) < Date.parse(now);
}

/** True while an unfinished task has an unresolved ticket. A summary from the server carries no tickets. */
export function isEscalated(task: TaskSummary | TaskProjection): boolean {
  return !isFinalTask(task) && 'tickets' in task && task.tickets.some(isUnresolved);
}

/** Today also lists the earlier tasks that are unfinished or were completed today. */
export function isListedOnDate(task: TaskSummary, date: string, { today, timeZone }: Calendar): boolean {
  const dueDate = getDateInZone(task.dueAt, timeZone);
  if (date !== today || dueDate >= today) return dueDate === date;
  return task.completedAt === null || getDateInZone(task.completedAt, timeZone) >= today;
}

/** True if the stored tasks stand for the whole of `date`. Today always relies on them. */
export function isDateSynced(date: string, lastSyncTime: string, { today, timeZone }: Calendar): boolean {
  if (date <= today) return date === today;
  return getDayOffset(date, getDateInZone(lastSyncTime, timeZone)) <= SYNCED_DAYS_AHEAD;
}

/** The server's tasks replace the stored ones, except those with changes that the server has not seen. */
export function mergeRemoteTasks(
  storedEntries: TaskListEntry[],
  remoteTasks: TaskSummary[],
): TaskListEntry[] {
  const changedEntries = storedEntries.filter(({ unsentChanges }) => unsentChanges.length > 0);
  const remoteEntries = remoteTasks
    .filter((task) => !changedEntries.some(({ record }) => record.id === task.id))
    .map((record) => ({ record, unsentChanges: [] }));
  return [...changedEntries, ...remoteEntries];
}

export function filterByStatus(entries: TaskListEntry[], status: TaskStatus | undefined): TaskListEntry[] {
  return entries.filter(({ record }) => status === undefined || record.status === status);
}

/** Groups by status, with a header before each group and its tasks in order of due time. */
export function buildListItems(entries: TaskListEntry[]): TaskListItem[] {
  return GROUP_ORDER.flatMap((status): TaskListItem[] => {
    const group = filterByStatus(entries, status).sort((left, right) =>
      compareDueTimes(left.record, right.record),
    );
    if (group.length === 0) return [];
    return [
      { type: 'header', status, taskCount: group.length },
      ...group.map((entry) => ({ type: 'task' as const, ...entry })),
    ];
  });
}
