import { and, Column, is, sql, type GetColumnData, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

// A projection is a response record, with its related records, as one SQL row value. The functions of
// json-queries.ts have PostgreSQL send it as JSON, which is far cheaper to parse than rows are to map.

type Field = AnyPgColumn | SQL;
type FieldValue<F> = F extends AnyPgColumn ? GetColumnData<F> : F extends SQL<infer Value> ? Value : never;

/** The format of `Date.prototype.toISOString`, which the `instant` column type returns. */
const INSTANT_FORMAT = sql.raw(`'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`);

function formatField(field: Field): SQLWrapper {
  const isInstant = is(field, Column) && field.getSQLType().startsWith('timestamp');
  return isInstant ? sql`to_char(${field} at time zone 'UTC', ${INSTANT_FORMAT})` : field;
}

export function buildProjection<Fields extends Record<string, Field>>(
  fields: Fields,
): SQL<{ [Name in keyof Fields]: FieldValue<Fields[Name]> }> {
  const columns = Object.entries(fields).map(
    ([name, field]) => sql`${formatField(field)} as ${sql.identifier(name)}`,
  );
  return sql`(select projection from (select ${sql.join(columns, sql`, `)}) as projection)`;
}

function matchForeignKey(foreignKey: AnyPgColumn, parentTable: PgTable): SQL {
  return sql`${parentTable}.tenant_id = ${foreignKey.table}.tenant_id and ${parentTable}.id = ${foreignKey}`;
}

/** Selects `field` of the row of `parentTable` that the enclosing query's `foreignKey` refers to. */
export function selectParent<F extends Field, ForeignKey extends AnyPgColumn>(
  field: F,
  parentTable: PgTable,
  foreignKey: ForeignKey,
): SQL<FieldValue<F> | Extract<GetColumnData<ForeignKey>, null>> {
  return sql`(select ${formatField(field)} from ${parentTable} where ${matchForeignKey(foreignKey, parentTable)})`;
}

/** Selects `field` of each row whose `foreignKey` refers to the enclosing query's row of `parentTable`. */
export function selectChildren<F extends Field>(
  field: F,
  parentTable: PgTable,
  foreignKey: AnyPgColumn,
  { where, orderBy, limit }: { where?: SQL; orderBy: SQLWrapper[]; limit?: number },
): SQL<FieldValue<F>[]> {
  return sql`array(
    select ${formatField(field)} from ${foreignKey.table} where ${and(matchForeignKey(foreignKey, parentTable), where)}
    order by ${sql.join(orderBy, sql`, `)} limit ${sql.raw(String(limit ?? 'all'))})`;
}
