import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, foreignKey, uuid, type AnyPgColumn, type ForeignKeyBuilder } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that TypeScript reads and writes as an ISO 8601 string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A 64-bit transaction id, which TypeScript reads and writes as a decimal string. */
export const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** Builds a lower-case key in code point order, in which the values with one prefix are one index range. */
export function buildSearchKey(value: SQLWrapper): SQL {
  return sql`(lower(${value}) collate "C")`;
}

/** Builds the end of the range of search keys that start with `prefix`: it and then the highest code point. */
export function buildPrefixEnd(prefix: SQLWrapper): SQL {
  return sql`(${prefix} || '\u{10FFFF}')`;
}

export const CURRENT_TIME = sql`now()`;

/** The columns of every tenant table. The table declares `(tenantId, id)` as its primary key. */
export const tenantRecordColumns = {
  tenantId: uuid().notNull(),
  id: uuid().notNull().defaultRandom(),
};

/** Builds a composite foreign key, so that PostgreSQL refuses a reference to another tenant's record. */
export function buildTenantForeignKey(
  name: string,
  columns: [tenantId: AnyPgColumn, recordId: AnyPgColumn],
  target: { tenantId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [target.tenantId, target.id] });
}
