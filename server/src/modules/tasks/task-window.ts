import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import type { Actor } from '../../http/authentication.js';

/** Selects a user's tasks that are due from `start` (inclusive) to `end` (exclusive). */
export interface TaskWindow {
  assigneeId: string;
  start: string;
  end: string;
  /** Adds earlier tasks that are unfinished or were completed since `start`. */
  includesOverdue: boolean;
}

type TimeRange = Pick<TaskWindow, 'start' | 'end'>;

/** Each time zone conversion calls `Intl`, and a range needs several: a sixth of a task list request's time. */
const rangeCache = new LRUCache<string, TimeRange>({ max: 2_000 });

function getTimeRange(zone: string, firstDate: string, dayCount: number): TimeRange {
  const key = `${zone} ${firstDate} ${dayCount}`;
  const cachedRange = rangeCache.get(key);
  if (cachedRange) return cachedRange;

  const firstDay = DateTime.fromISO(firstDate, { zone });
  const range = {
    start: firstDay.toJSDate().toISOString(),
    end: firstDay.plus({ days: dayCount }).startOf('day').toJSDate().toISOString(),
  };
  rangeCache.set(key, range);
  return range;
}

/** Builds the window of `dayCount` days in the tenant's time zone, from `date` or today. */
export function buildTaskWindow(
  { user, tenant }: Actor,
  date: string | undefined,
  dayCount: number,
): TaskWindow {
  const today = DateTime.fromMillis(Date.now(), { zone: tenant.timezone }).toISODate() ?? '';
  const firstDate = date ?? today;
  return {
    assigneeId: user.id,
    ...getTimeRange(tenant.timezone, firstDate, dayCount),
    includesOverdue: firstDate === today,
  };
}
