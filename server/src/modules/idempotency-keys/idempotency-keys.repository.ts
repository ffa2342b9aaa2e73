import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { idempotencyKeys } from '../../database/schema/index.js';
import type { Actor } from '../../http/authentication.js';
import { problemSchema, type Problem } from '../../http/problems.js';

export type Outcome = { status: number; recordId: string } | { status: number; problem: Problem };

export interface StoredOutcome {
  operationId: string | null;
  requestHash: string | null;
  outcome: Outcome;
}

const prepareOutcomeQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.tenantId, sql.placeholder('tenantId')),
        eq(idempotencyKeys.userId, sql.placeholder('userId')),
        eq(idempotencyKeys.key, sql.placeholder('key')),
      ),
    )
    .prepare('find_outcome'),
);

const prepareOutcomeInsert = definePreparedQuery((database) =>
  database
    .insert(idempotencyKeys)
    .values({
      tenantId: sql.placeholder('tenantId'),
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      operationId: sql.placeholder('operationId'),
      requestHash: sql.placeholder('requestHash'),
      status: sql.placeholder('status'),
      recordId: sql.placeholder('recordId'),
      // The column's own encoder would store a missing problem as the JSON value null.
      problem: sql`${sql.placeholder('problem')}`,
    })
    .onConflictDoNothing()
    .prepare('insert_outcome'),
);

export async function findOutcome(
  database: Executor,
  { tenant, user }: Actor,
  key: string,
): Promise<StoredOutcome | undefined> {
  const [row] = await prepareOutcomeQuery(database).execute({ tenantId: tenant.id, userId: user.id, key });
  if (!row?.status) return undefined;
  const { operationId, requestHash, status, recordId, problem } = row;
  const outcome = recordId ? { status, recordId } : { status, problem: problemSchema.parse(problem) };
  return { operationId, requestHash, outcome };
}

/**
 * Stores the outcome of `key`, or returns the outcome that it already has. The insert waits for a concurrent
 * transaction that holds the same key.
 */
export async function claimIdempotencyKey(
  database: Executor,
  actor: Actor,
  key: string,
  { outcome, ...request }: StoredOutcome,
): Promise<StoredOutcome | undefined> {
  const { rowCount } = await prepareOutcomeInsert(database).execute({
    tenantId: actor.tenant.id,
    userId: actor.user.id,
    key,
    ...request,
    recordId: null,
    problem: null,
    ...outcome,
  });
  return rowCount === 1 ? undefined : findOutcome(database, actor, key);
}
