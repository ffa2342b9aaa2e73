import { z } from 'zod';
import { buildProblem, NotFoundError, problemSchema } from '../../http/problems.js';
import { defineUserRoute, type Route, type UserScope } from '../../http/route.js';
import { idInputSchema } from '../../http/schemas.js';
import { claimIdempotencyKey, findOutcome, type StoredOutcome } from './idempotency-keys.repository.js';

const keyParamsSchema = z.object({ key: idInputSchema });

const writeOutcomeSchema = z
  .object({
    status: z.int().describe('The HTTP status of the write.'),
    record: z
      .unknown()
      .optional()
      .describe("After a success: the current record, in the write's response format."),
    problem: problemSchema.optional(),
  })
  .meta({ id: 'WriteOutcome' });

type WriteOutcome = z.infer<typeof writeOutcomeSchema>;

async function cancelIdempotencyKey(scope: UserScope, key: string): Promise<StoredOutcome> {
  const problem = buildProblem('request_cancelled', `Idempotency-Key ${key} was cancelled.`);
  const cancellation = { operationId: null, requestHash: null, outcome: { status: problem.status, problem } };
  return (await claimIdempotencyKey(scope.database, scope.actor, key, cancellation)) ?? cancellation;
}

/** Builds the routes that report the outcome of a write to one of `resourceRoutes`. */
export function createIdempotencyKeyRoutes(resourceRoutes: Route[]): Route[] {
  async function loadWriteOutcome(
    scope: UserScope,
    { operationId, outcome }: StoredOutcome,
  ): Promise<WriteOutcome> {
    if ('problem' in outcome) return outcome;
    const route = resourceRoutes.find(({ declaration }) => declaration.operationId === operationId);
    if (!route?.loadRecord) throw new Error(`No write route has operationId "${operationId}".`);
    const record = await route.loadRecord(scope, outcome.recordId);
    return { status: outcome.status, record: route.declaration.response.parse(record) };
  }

  return [
    defineUserRoute(
      {
        operationId: 'getWriteOutcome',
        summary: 'Read the stored outcome of a write. An unknown key is a 404.',
        method: 'get',
        path: '/idempotency-keys/{key}',
        params: keyParamsSchema,
        response: writeOutcomeSchema,
      },
      async (scope, { params }) => {
        const stored = await findOutcome(scope.database, scope.actor, params.key);
        if (!stored) throw new NotFoundError('Idempotency key', params.key);
        return loadWriteOutcome(scope, stored);
      },
    ),
    defineUserRoute(
      {
        operationId: 'cancelWrite',
        summary: 'Store a rejection for a key that has no outcome, so that a late request cannot apply.',
        method: 'post',
        path: '/idempotency-keys/{key}/cancel',
        params: keyParamsSchema,
        response: writeOutcomeSchema,
      },
      async (scope, { params }) => loadWriteOutcome(scope, await cancelIdempotencyKey(scope, params.key)),
    ),
  ];
}
