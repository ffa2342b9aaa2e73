import type { Executor } from './connection.js';

/** Returns the function that gives an executor's prepared query. It is built once per connection. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Executor) => Query,
): (database: Executor) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return (database) => {
    const { session } = database._;
    const query = queriesBySession.get(session) ?? prepareQuery(database);
    queriesBySession.set(session, query);
    return query;
  };
}
