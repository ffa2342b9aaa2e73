import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from './connection.js';
import { defineJsonQuery } from './json-queries.js';
import { bindParameter, RECORD_ID, ROW_LIMIT, TENANT_ID } from './prepared-query.js';
import type { attachments, notes } from './schema/index.js';

type ParentType = 'task' | 'ticket';

type ThreadQuery<Value> = (
  database: Executor,
  tenantId: string,
  parent: { parentType: ParentType; parentId: string },
  page: { afterSequenceNumber: number; limit: number },
) => Promise<Value[]>;

/** Defines the query of one page of the rows of `table` that belong to a task or a ticket, in order of receipt. */
export function defineThreadQuery<Value>(
  name: string,
  value: SQL<Value>,
  table: typeof notes | typeof attachments,
): ThreadQuery<Value> {
  const defineQuery = (parentType: ParentType) =>
    defineJsonQuery(
      `${name}_of_${parentType}`,
      value,
      sql`${table} where tenant_id = ${TENANT_ID} and ${table[`${parentType}Id`]} = ${RECORD_ID}
        and sequence_number > ${bindParameter('afterSequenceNumber', 'bigint')}
        order by sequence_number limit ${ROW_LIMIT}`,
    );
  const queries = { task: defineQuery('task'), ticket: defineQuery('ticket') };
  return (database, tenantId, { parentType, parentId }, page) =>
    queries[parentType](database, { tenantId, id: parentId, ...page });
}
