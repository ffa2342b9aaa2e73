import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { idempotencyKeys } from '../../database/schema/index.js';
import type { Actor } from '../../http/authentication.js';
import { problemSchema, type Problem } from '../../http/problems.js';

export type Outcome = { status: number; recordId: string } | { status: number; problem: Problem };

export interface StoredOutcome {
  operationId: string | null;
  requestHash: string | null;
  outcome: Outcome;
}

function matchKey({ tenant, user }: Actor, key: string): SQL | undefined {
  return and(
    eq(idempotencyKeys.tenantId, tenant.id),
    eq(idempotencyKeys.userId, user.id),
    eq(idempotencyKeys.key, key),
  );
}

export async function findOutcome(
  database: Executor,
  actor: Actor,
  key: string,
): Promise<StoredOutcome | undefined> {
  const [row] = await database.select().from(idempotencyKeys).where(matchKey(actor, key));
  if (!row?.status) return undefined;
  const { operationId, requestHash, status, recordId, problem } = row;
  const outcome = recordId ? { status, recordId } : { status, problem: problemSchema.parse(problem) };
  return { operationId, requestHash, outcome };
}

/**
 * Inserts the key, or returns its stored outcome. The insert waits for a concurrent transaction that holds
 * the same key. A caller that receives `undefined` must call `saveOutcome` in the same transaction.
 */
export async function claimIdempotencyKey(
  database: Executor,
  actor: Actor,
  key: string,
  request: Omit<StoredOutcome, 'outcome'>,
): Promise<StoredOutcome | undefined> {
  const { rowCount } = await database
    .insert(idempotencyKeys)
    .values({ tenantId: actor.tenant.id, userId: actor.user.id, key, ...request })
    .onConflictDoNothing();
  return rowCount === 1 ? undefined : findOutcome(database, actor, key);
}

export async function saveOutcome(
  database: Executor,
  actor: Actor,
  key: string,
  outcome: Outcome,
): Promise<void> {
  await database.update(idempotencyKeys).set(outcome).where(matchKey(actor, key));
}
