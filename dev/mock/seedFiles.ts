import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getDateInZone } from '@/utils/dates';
import type { SeedScope } from './scopes';

export const SEED_DIRECTORY = path.resolve(__dirname, '../seed');

/** A time in the tenant's zone, `day` days from today. */
function isRelativeTime(value: unknown): value is { day: number; time: string } {
  return typeof value === 'object' && value !== null && 'day' in value && 'time' in value;
}

function resolveRelativeTime(key: string, value: unknown, timeZone: string): unknown {
  if (!isRelativeTime(value)) return value;
  const date = addDaysToDate(getDateInZone(new Date().toISOString(), timeZone), value.day);
  const timeMs = parseISO(`${date}T${value.time}`, { in: tz(timeZone) }).getTime();
  // Only a due time may lie ahead: a seed at dawn must not record work from later in the day.
  return new Date(key === 'dueAt' ? timeMs : Math.min(timeMs, Date.now())).toISOString();
}

/** Reads the tenant's records of `resource`, with relative times resolved. A missing file means no records. */
export function readSeedRecords<SeedRecord>(
  { directory, tenant }: SeedScope,
  resource: string,
): SeedRecord[] {
  const filePath = path.join(SEED_DIRECTORY, directory, `${resource}.json`);
  if (!existsSync(filePath)) return [];
  return JSON.parse(readFileSync(filePath, 'utf8'), (key, value) =>
    resolveRelativeTime(key, value, tenant.timezone),
  );
}
