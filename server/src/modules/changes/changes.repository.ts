import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { changes, subscribers, users } from '../../database/schema/index.js';
import type { WriteScope } from '../../http/write-route.js';

type NewChange = Pick<
  typeof changes.$inferInsert,
  'tenantId' | 'type' | 'recordId' | 'taskId' | 'ticketId' | 'userId' | 'occurredAt'
>;

export type ChangeRow = typeof changes.$inferSelect & { user: { id: string; email: string; name: string } };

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

export async function listChanges(
  database: Executor,
  tenantId: string,
  afterFeedIndex: number,
  limit: number,
): Promise<ChangeRow[]> {
  const rows = await database
    .select({ change: changes, user: { id: users.id, email: users.email, name: users.name } })
    .from(changes)
    .innerJoin(users, and(eq(users.tenantId, changes.tenantId), eq(users.id, changes.userId)))
    .where(and(eq(changes.tenantId, tenantId), gt(changes.feedIndex, afterFeedIndex)))
    .orderBy(changes.feedIndex)
    .limit(limit);
  return rows.map(({ change, user }) => ({ ...change, user }));
}

export async function findAccountNo(
  database: Executor,
  tenantId: string,
  subscriberId: string,
): Promise<string | undefined> {
  const [subscriber] = await database
    .select({ accountNo: subscribers.accountNo })
    .from(subscribers)
    .where(and(eq(subscribers.tenantId, tenantId), eq(subscribers.id, subscriberId)));
  return subscriber?.accountNo;
}
