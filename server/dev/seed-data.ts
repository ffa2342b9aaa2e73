import { existsSync, readFileSync } from 'node:fs';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { WriteScope } from '../src/http/write-route.js';
import type { ImportScope, UpsertResult } from '../src/modules/imports/batch-upsert.js';
import { getUserByEmail } from '../src/modules/users/users.service.js';

export const SEED_DIRECTORY = new URL('../../dev/seed/', import.meta.url);

/** A time in the tenant's zone, `day` days from today. */
const relativeTimeSchema = z.strictObject({ day: z.int(), time: z.iso.time() });

export interface SeedScope extends ImportScope {
  /** The tenant's directory in dev/seed/. */
  directory: string;
}

export function readSeedFile(path: string, reviver?: (key: string, value: unknown) => unknown): unknown {
  return JSON.parse(readFileSync(new URL(path, SEED_DIRECTORY), 'utf8'), reviver);
}

function resolveRelativeTime(key: string, value: unknown, timezone: string): unknown {
  const { data } = relativeTimeSchema.safeParse(value);
  if (!data) return value;
  const time = DateTime.fromISO(data.time, { zone: timezone }).plus({ days: data.day });
  // Only a due time may lie ahead: a seed at dawn must not record work from later in the day.
  return new Date(key === 'dueAt' ? time.toMillis() : Math.min(time.toMillis(), Date.now())).toISOString();
}

/** Reads the tenant's records of `resource`, with relative times resolved. A missing file means no records. */
export function readSeedRecords<Schema extends z.ZodType>(
  { directory, tenant }: SeedScope,
  resource: string,
  schema: Schema,
): z.output<Schema>[] {
  const path = `${directory}/${resource}.json`;
  if (!existsSync(new URL(path, SEED_DIRECTORY))) return [];
  return z
    .array(schema)
    .parse(readSeedFile(path, (key, value) => resolveRelativeTime(key, value, tenant.timezone)));
}

/** Returns the id of the written row, or throws if the upsert rejected the record. */
export function getWrittenId(result: UpsertResult | undefined): string {
  if (result && 'row' in result) return result.row.id;
  throw new Error(`A seed record was rejected: ${JSON.stringify(result)}`);
}

/** Builds the scope of a write that the user with `email` made in the app at `actionTime`. */
export async function buildWriteScope(
  { database, tenant }: SeedScope,
  email: string,
  actionTime: string,
): Promise<WriteScope> {
  const user = await getUserByEmail(database, tenant.id, email);
  return { database, actionTime, actor: { user, tenant, session: { tokenHash: '', expiresAt: actionTime } } };
}
