import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from './connection.js';
import { definePreparedQuery } from './prepared-query.js';

function selectJsonArray<Value>(database: Executor, value: SQL<Value>, source: SQL) {
  return database
    .select({ values: sql<Value[]>`array_to_json(array(select ${value} from ${source}))` })
    .from(sql`(select) as single_row`);
}

/** Runs `select <value> from <source>`, where `source` holds every later clause too. */
export async function runJsonQuery<Value>(
  database: Executor,
  value: SQL<Value>,
  source: SQL,
): Promise<Value[]> {
  const [row] = await selectJsonArray(database, value, source);
  return row?.values ?? [];
}

/** Like `runJsonQuery`, as a prepared statement. The returned function takes the values of its placeholders. */
export function defineJsonQuery<Value>(
  name: string,
  value: SQL<Value>,
  source: SQL,
): (database: Executor, placeholderValues: Record<string, unknown>) => Promise<Value[]> {
  const prepareQuery = definePreparedQuery((database) =>
    selectJsonArray(database, value, source).prepare(name),
  );
  return async (database, placeholderValues) => {
    const [row] = await prepareQuery(database).execute(placeholderValues);
    return row?.values ?? [];
  };
}
