import { and, Column, is, sql, type GetColumnData, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

// PostgreSQL builds a response record, with its related records, as one JSON value. Parsing that value costs
// this process a fraction of what mapping rows column by column does.

type JsonField = AnyPgColumn | SQL;
type JsonValue<Field> = Field extends AnyPgColumn
  ? GetColumnData<Field>
  : Field extends SQL<infer Value>
    ? Value
    : never;
type JsonFields = Record<string, JsonField>;
export type JsonObject<Fields> = { [Name in keyof Fields]: JsonValue<Fields[Name]> };

/** The format of `Date.prototype.toISOString`, which the `instant` column type returns. */
const INSTANT_FORMAT = sql.raw(`'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`);

function convertField(field: JsonField): SQLWrapper {
  const isInstant = is(field, Column) && field.getSQLType().startsWith('timestamp');
  return isInstant ? sql`to_char(${field} at time zone 'UTC', ${INSTANT_FORMAT})` : field;
}

/** The names of `fields` become part of the statement, so they are never user input. */
export function buildJsonObject<Fields extends JsonFields>(fields: Fields): SQL<JsonObject<Fields>> {
  const pairs = Object.entries(fields).map(
    ([name, field]) => sql`${sql.raw(`'${name}'`)}, ${convertField(field)}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

function matchForeignKey(foreignKey: AnyPgColumn, parentTable: PgTable): SQL {
  return sql`${parentTable}.tenant_id = ${foreignKey.table}.tenant_id and ${parentTable}.id = ${foreignKey}`;
}

/** Selects `field` of the row of `parentTable` that the enclosing query's `foreignKey` refers to. */
export function selectParent<Field extends JsonField, ForeignKey extends AnyPgColumn>(
  field: Field,
  parentTable: PgTable,
  foreignKey: ForeignKey,
): SQL<JsonValue<Field> | Extract<GetColumnData<ForeignKey>, null>> {
  return sql`(select ${field} from ${parentTable} where ${matchForeignKey(foreignKey, parentTable)})`;
}

/** Selects `field` of each row whose `foreignKey` refers to the enclosing query's row of `parentTable`. */
export function selectChildren<Field extends JsonField>(
  field: Field,
  parentTable: PgTable,
  foreignKey: AnyPgColumn,
  { where, orderBy, limit }: { where?: SQL; orderBy: SQLWrapper[]; limit?: number },
): SQL<JsonValue<Field>[]> {
  return sql`array(
    select ${field} from ${foreignKey.table} where ${and(matchForeignKey(foreignKey, parentTable), where)}
    order by ${sql.join(orderBy, sql`, `)} limit ${sql.raw(String(limit ?? 'all'))})`;
}
