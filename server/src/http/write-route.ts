import { createHash } from 'node:crypto';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Executor } from '../database/connection.js';
import { isTransientDatabaseError } from '../database/errors.js';
import {
  claimIdempotencyKey,
  type Outcome,
  type StoredOutcome,
} from '../modules/idempotency-keys/idempotency-keys.repository.js';
import { authenticateRequest } from './authentication.js';
import { sendProblem } from './error-handler.js';
import { buildProblem, ProblemError } from './problems.js';
import {
  parseRouteInput,
  sendResult,
  type Route,
  type RouteDeclaration,
  type RouteInput,
  type UserScope,
} from './route.js';
import { idInputSchema, parseInput } from './schemas.js';

const MAX_ACTION_AGE_MS = 365 * 24 * 60 * 60 * 1000;

export const writeHeadersSchema = z.object({
  'idempotency-key': idInputSchema.describe(
    'Identifies the write. A repeated key returns the stored outcome.',
  ),
  'action-age-ms': z.coerce
    .number()
    .int()
    .optional()
    .describe('Milliseconds from the user action to this request, by the client clock.'),
});

export interface WriteScope extends UserScope {
  /** When the user acted: the server time minus the age that the client reported. */
  actionTime: string;
}

interface WriteHandlers<Input, Result> {
  /** Returns the id of the record that the response holds. */
  getRecordId(input: Input): string;
  write(scope: WriteScope, input: Input): Promise<void>;
  loadRecord(scope: UserScope, recordId: string): Promise<Result>;
}

function getActionTime(actionAgeMs = 0): string {
  return new Date(Date.now() - Math.min(Math.max(actionAgeMs, 0), MAX_ACTION_AGE_MS)).toISOString();
}

/** Sorts object keys, so that equal payloads have equal hashes. */
function sortObjectKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)));
}

function hashRequest(operationId: string, input: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify([operationId, input], sortObjectKeys))
    .digest('base64url');
}

function getReplayedOutcome(stored: StoredOutcome, key: string, requestHash: string): Outcome {
  if (stored.requestHash !== null && stored.requestHash !== requestHash) {
    throw new ProblemError('idempotency_key_reused', `Idempotency-Key ${key} was used with another payload.`);
  }
  return stored.outcome;
}

/** Converts a failed write to the outcome to store. A transient error is rethrown, so that nothing is stored. */
function getFailedOutcome(error: unknown, logger: Logger): Outcome {
  if (error instanceof ProblemError) return { status: error.problem.status, problem: error.problem };
  if (isTransientDatabaseError(error)) throw error;
  logger.error({ error }, 'Write failed');
  return { status: 500, problem: buildProblem('write_failed', 'The write failed and was rolled back.') };
}

/**
 * Defines a write that is applied at most once per `Idempotency-Key`. The key commits with the write, as its
 * success, or else after the rollback, as its rejection. Whichever request stores the key first decides the outcome.
 */
export function defineWriteRoute<Params, Query, Body, Result>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  { getRecordId, write, loadRecord }: WriteHandlers<RouteInput<Params, Query, Body>, NoInfer<Result>>,
): Route {
  const { operationId, status = 200 } = declaration;
  return {
    declaration,
    security: 'session',
    loadRecord,
    async handleRequest(request, response, { database, actorLoader }) {
      const actor = await authenticateRequest(actorLoader, request);
      const headers = parseInput(writeHeadersSchema, request.headers, 'headers');
      const input = parseRouteInput(declaration, request);
      const key = headers['idempotency-key'];
      const actionTime = getActionTime(headers['action-age-ms']);
      const requestHash = hashRequest(operationId, input);

      async function applyWrite(transaction: Executor): Promise<Outcome> {
        const outcome = { status, recordId: getRecordId(input) };
        const stored = await claimIdempotencyKey(transaction, actor, key, {
          operationId,
          requestHash,
          outcome,
        });
        if (stored) return getReplayedOutcome(stored, key, requestHash);
        await write({ database: transaction, actor, actionTime }, input);
        return outcome;
      }

      async function storeFailure(error: unknown): Promise<Outcome> {
        const outcome = getFailedOutcome(error, request.log);
        const stored = await claimIdempotencyKey(database, actor, key, { operationId, requestHash, outcome });
        return stored ? getReplayedOutcome(stored, key, requestHash) : outcome;
      }

      const outcome = await database.transaction(applyWrite).catch(storeFailure);
      if ('problem' in outcome) sendProblem(response, outcome.problem);
      else sendResult(response, declaration, await loadRecord({ database, actor }, outcome.recordId));
    },
  };
}
