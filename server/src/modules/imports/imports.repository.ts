import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection.js';
import { deviceStateChanges } from '../../database/schema/index.js';

// Lookups are lateral subqueries with a limit, which forces one index probe per key. A plain join is planned
// from statistics that a running import outgrows, and then scans the whole tenant for every batch.

export type TenantTable = PgTable & { tenantId: PgColumn; id: PgColumn };

export interface KeyLookup<Table extends TenantTable, Field> {
  table: Table;
  keyColumn: PgColumn;
  isCaseSensitive?: boolean;
  fields: readonly Field[];
}

function joinList(items: SQL[]): SQL {
  return sql.join(items, sql`, `);
}

function getColumn(table: PgTable, field: string): PgColumn {
  const column = getTableColumns(table)[field];
  if (!column) throw new Error(`The table has no column for field "${field}".`);
  return column;
}

function quoteColumnName(field: string): SQL {
  return sql`${sql.identifier(toSnakeCase(field))}`;
}

/** Returns the rows that exist, by the spelling of the key in `keys`. */
export async function findRowsByKeys<
  Table extends TenantTable,
  Field extends keyof Table['$inferSelect'] & string,
>(
  database: Executor,
  tenantId: string,
  { table, keyColumn, isCaseSensitive, fields }: KeyLookup<Table, Field>,
  keys: (string | null | undefined)[],
): Promise<Map<string, Pick<Table['$inferSelect'], Field>>> {
  const uniqueKeys = [...new Set(keys)].filter((key) => typeof key === 'string');
  if (uniqueKeys.length === 0) return new Map();

  const columns = fields.map((field) => [field, getColumn(table, field)] as const);
  const { rows } = await database.execute<{ lookupKey: string } & Record<string, unknown>>(sql`
    select input.key as "lookupKey", stored.*
    from unnest(${sql.param(uniqueKeys)}::text[]) as input(key), lateral (
      select ${joinList(columns.map(([field, column]) => sql`${column} as ${sql.identifier(field)}`))}
      from ${table}
      where ${table.tenantId} = ${tenantId}
        and ${isCaseSensitive ? sql`${keyColumn} = input.key` : sql`lower(${keyColumn}) = lower(input.key)`}
      limit 1
    ) as stored`);

  return new Map(
    rows.map((row) => {
      const entries = columns.map(([field, column]) => [
        field,
        row[field] === null ? null : column.mapFromDriverValue(row[field]),
      ]);
      return [row.lookupKey, Object.fromEntries(entries)];
    }),
  );
}

/** Locks the rows in id order, as field work does. */
export async function lockRows(
  database: Executor,
  tenantId: string,
  table: TenantTable,
  ids: string[],
): Promise<void> {
  await database.execute(sql`
    select count(*) from unnest(${sql.param(ids.toSorted())}::uuid[]) as input(id), lateral (
      select from ${table} where ${table.tenantId} = ${tenantId} and ${table.id} = input.id
      limit 1 for no key update
    ) as stored`);
}

function buildInsert(tenantId: string, table: PgTable, fields: string[], rows: object[]): SQL {
  const definitions = fields.map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(getColumn(table, field).getSQLType())}`,
  );
  return sql`
    insert into ${table} (tenant_id, ${joinList(fields.map(quoteColumnName))})
    select ${tenantId}, input.* from json_to_recordset(${JSON.stringify(rows)}) as input(${joinList(definitions)})`;
}

/** Inserts `rows`, which all have the same fields, in one statement. */
export async function insertRows(
  database: Executor,
  tenantId: string,
  table: PgTable,
  rows: object[],
): Promise<void> {
  if (!rows[0]) return;
  await database.execute(buildInsert(tenantId, table, Object.keys(rows[0]), rows));
}

/** Overwrites existing rows by id. ON CONFLICT always probes the primary key, whatever the statistics say. */
export async function updateRows(
  database: Executor,
  tenantId: string,
  table: TenantTable,
  rows: { id: string }[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const assignments = fields
    .filter((field) => field !== 'id')
    .map(quoteColumnName)
    .map((name) => sql`${name} = excluded.${name}`);
  await database.execute(
    sql`${buildInsert(tenantId, table, fields, rows)} on conflict (tenant_id, id) do update set ${joinList(assignments)}`,
  );
}

/** Serializes the tenant's imports until the transaction ends, so that two cannot insert the same key. */
export async function lockTenantImports(database: Executor, tenantId: string): Promise<void> {
  await database.execute(
    sql`select pg_advisory_xact_lock(hashtext('demarc.imports'), hashtext(${tenantId}))`,
  );
}

export async function analyzeTable(database: Executor, table: PgTable): Promise<void> {
  await database.execute(sql`analyze (skip_locked) ${table}`);
}

/** Returns those of `deviceIds` whose latest state change was made by a user. */
export async function findDeviceIdsChangedByFieldWork(
  database: Executor,
  tenantId: string,
  deviceIds: string[],
): Promise<Set<string>> {
  if (deviceIds.length === 0) return new Set();
  const latestUserId = database
    .select({ userId: deviceStateChanges.userId })
    .from(deviceStateChanges)
    .where(and(eq(deviceStateChanges.tenantId, tenantId), eq(deviceStateChanges.deviceId, sql`input.id`)))
    .orderBy(desc(deviceStateChanges.sequenceNumber))
    .limit(1);
  const { rows } = await database.execute<{ id: string }>(
    sql`select input.id from unnest(${sql.param(deviceIds)}::uuid[]) as input(id) where ${latestUserId} is not null`,
  );
  return new Set(rows.map((row) => row.id));
}
