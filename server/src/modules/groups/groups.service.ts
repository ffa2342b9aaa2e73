import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connection.js';
import { groups } from '../../database/schema/index.js';
import { buildTextSchema } from '../../http/schemas.js';
import {
  compareRows,
  generateRowId,
  rejectRecord,
  type ImportScope,
  type UpsertResult,
} from '../imports/batch-upsert.js';
import { findRowsByKeys } from '../imports/imports.repository.js';

const groupNameSchema = buildTextSchema(200).trim().min(1);

export const groupRecordSchema = z.strictObject({
  name: groupNameSchema,
  newName: groupNameSchema.optional(),
});
type GroupRecord = z.infer<typeof groupRecordSchema>;

export type Group = typeof groups.$inferSelect;

/** Returns the id of each group in `names`, ignoring case, and creates those that do not exist. */
export async function findOrCreateGroups(
  database: Executor,
  tenantId: string,
  names: string[],
): Promise<Map<string, string>> {
  const uniqueNames = [...new Set(names)];
  if (uniqueNames.length === 0) return new Map();
  await database.execute(sql`
    insert into ${groups} (tenant_id, name)
    select ${tenantId}, unnest(${sql.param(uniqueNames)}::text[]) on conflict do nothing`);
  const rows = await findRowsByKeys(
    database,
    tenantId,
    { table: groups, keyColumn: groups.name, fields: ['id'] },
    uniqueNames,
  );
  return new Map([...rows].map(([name, group]) => [name, group.id]));
}

export function listGroups(database: Executor, tenantId: string): Promise<Group[]> {
  return database.select().from(groups).where(eq(groups.tenantId, tenantId)).orderBy(groups.name);
}

export async function findGroup(
  database: Executor,
  tenantId: string,
  name: string,
): Promise<Group | undefined> {
  const [group] = await database
    .select()
    .from(groups)
    .where(and(eq(groups.tenantId, tenantId), sql`lower(${groups.name}) = lower(${name})`));
  return group;
}

/** Creates or renames a group. A repeated rename finds the group under `newName` and changes nothing. */
export async function upsertGroup(
  { database, tenant }: ImportScope,
  record: GroupRecord,
): Promise<UpsertResult<Group>> {
  const namedGroup = await findGroup(database, tenant.id, record.name);
  const newName = record.newName ?? namedGroup?.name ?? record.name;
  const renamedGroup = await findGroup(database, tenant.id, newName);
  if (namedGroup && renamedGroup && namedGroup.id !== renamedGroup.id) {
    return rejectRecord('newName', `Another group is named "${newName}"`);
  }

  const storedGroup = namedGroup ?? renamedGroup;
  const group = { tenantId: tenant.id, id: storedGroup?.id ?? generateRowId(), name: newName };
  await database
    .insert(groups)
    .values(group)
    .onConflictDoUpdate({ target: [groups.tenantId, groups.id], set: { name: newName } });
  return compareRows(group, storedGroup);
}
