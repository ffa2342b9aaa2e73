import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { buildProjection, selectParent } from '../../database/projections.js';
import { defineJsonQuery } from '../../database/json-queries.js';
import { bindParameter, ROW_LIMIT, TENANT_ID } from '../../database/prepared-query.js';
import {
  attachments,
  changes,
  subscribers,
  tasks,
  textMessages,
  tickets,
  users,
} from '../../database/schema/index.js';
import type { WriteScope } from '../../http/write-route.js';
import { ATTACHMENT_PROJECTION } from '../attachments/attachments.projections.js';
import { TASK_PROJECTION } from '../tasks/tasks.projections.js';
import { TEXT_PROJECTION } from '../texts/texts.projections.js';
import { TICKET_PROJECTION } from '../tickets/tickets.projections.js';

type NewChange = Pick<
  typeof changes.$inferInsert,
  'tenantId' | 'type' | 'recordId' | 'taskId' | 'ticketId' | 'userId' | 'occurredAt'
>;

/** Selects `value` for a change of one of `types`, and null for any other. */
function selectForTypes<Value>(types: NewChange['type'][], value: SQL<Value>): SQL<Value | null> {
  return sql`case when ${inArray(changes.type, types).inlineParams()} then ${value} end`;
}

const TEXT_WITH_ACCOUNT_PROJECTION = buildProjection({
  text: TEXT_PROJECTION,
  accountNo: selectParent(subscribers.accountNo, subscribers, textMessages.subscriberId),
});

const CHANGE_PROJECTION = buildProjection({
  id: changes.id,
  feedIndex: changes.feedIndex,
  type: changes.type,
  recordId: changes.recordId,
  user: selectParent(
    buildProjection({ id: users.id, email: users.email, name: users.name }),
    users,
    changes.userId,
  ),
  occurredAt: changes.occurredAt,
  receivedAt: changes.receivedAt,
  task: selectParent(TASK_PROJECTION, tasks, changes.taskId),
  ticket: selectParent(TICKET_PROJECTION, tickets, changes.ticketId),
  textWithAccount: selectForTypes(
    ['text_created', 'text_status_changed'],
    selectParent(TEXT_WITH_ACCOUNT_PROJECTION, textMessages, changes.recordId),
  ),
  attachment: selectForTypes(
    ['attachment_uploaded'],
    selectParent(ATTACHMENT_PROJECTION, attachments, changes.recordId),
  ),
});
export type SequencedChange = typeof CHANGE_PROJECTION._.type;

const queryChanges = defineJsonQuery(
  'list_changes',
  CHANGE_PROJECTION,
  sql`${changes} where tenant_id = ${TENANT_ID} and feed_index > ${bindParameter('afterFeedIndex', 'bigint')}
    order by feed_index limit ${ROW_LIMIT}`,
);

/** Call it in the transaction of the change, after the rows that it refers to exist. */
export async function insertChange(database: Executor, change: NewChange): Promise<void> {
  await database.insert(changes).values(change);
}

/** Adds the signed-in user's action to the change feed. */
export function recordChange(
  { database, actor, actionTime }: WriteScope,
  change: Pick<NewChange, 'type' | 'recordId' | 'taskId' | 'ticketId'>,
): Promise<void> {
  return insertChange(database, {
    ...change,
    tenantId: actor.tenant.id,
    userId: actor.user.id,
    occurredAt: actionTime,
  });
}

/**
 * Appends up to `limit` committed changes to the tenant's feed. `database` is an open transaction.
 * Indexes start from the clock, in microseconds, so that those issued after a restore from a backup still
 * follow a cursor that was issued before it.
 */
export async function assignFeedIndexes(database: Executor, tenantId: string, limit: number): Promise<void> {
  // The lock lasts until the commit, so a reader with nothing to append does not take it.
  const { rowCount } = await database.execute(
    sql`select from changes where tenant_id = ${tenantId} and feed_index is null limit 1`,
  );
  if (rowCount === 0) return;
  await database.execute(
    sql`select pg_advisory_xact_lock(hashtext('demarc.changes'), hashtext(${tenantId}))`,
  );
  await database.execute(sql`
    with base as (
      select greatest(max(feed_index), (extract(epoch from clock_timestamp()) * 1e6)::bigint) as feed_index
      from changes where tenant_id = ${tenantId}
    ), unassigned as (
      select id, row_number() over (order by sequence_number) as row_index
      from changes where tenant_id = ${tenantId} and feed_index is null
      order by sequence_number limit ${limit}
    )
    update changes set feed_index = base.feed_index + unassigned.row_index
    from base, unassigned where changes.tenant_id = ${tenantId} and changes.id = unassigned.id`);
}

export function listChanges(
  database: Executor,
  tenantId: string,
  afterFeedIndex: number,
  limit: number,
): Promise<SequencedChange[]> {
  return queryChanges(database, { tenantId, afterFeedIndex, limit });
}
