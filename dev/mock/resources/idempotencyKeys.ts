import { isDeepStrictEqual } from 'node:util';
import type { Request } from 'express';
import type { Schemas } from '@/types/api';
import { Collection, runTransaction } from '../Collection';
import type { OperationId, OperationInput, OperationResult } from '../http/operations';
import { ProblemError } from '../http/problems';
import { defineUserRoute, type Route } from '../http/routes';
import type { UserScope, WriteScope } from '../scopes';

type Outcome = { status: number; loadRecord(): unknown } | { error: ProblemError };

interface KeyRow {
  id: string;
  /** Absent if the key was cancelled before its write arrived. */
  payload?: unknown;
  outcome: Outcome;
}

interface WriteHandlers<Id extends OperationId> {
  /** Applies the write and returns the id of the record that the response holds. */
  write(scope: WriteScope, input: OperationInput<Id>): string;
  loadRecord(scope: UserScope, recordId: string): OperationResult<Id>;
}

const idempotencyKeys = new Collection<KeyRow>('Idempotency key');

function buildRowId({ user }: UserScope, key: string | undefined): string {
  return `${user.id}/${key}`;
}

/** Returns the row of `key`. An unused key first stores the values that `buildValues` returns. */
function claimKey(scope: UserScope, key: string | undefined, buildValues: () => Omit<KeyRow, 'id'>): KeyRow {
  const id = buildRowId(scope, key);
  if (!idempotencyKeys.findRow(scope, id)) idempotencyKeys.insertRow(scope, { id, ...buildValues() });
  return idempotencyKeys.getRow(scope, id);
}

function getActionTime(request: Request): string {
  return new Date(Date.now() - Math.max(Number(request.get('Action-Age-Ms') ?? 0), 0)).toISOString();
}

/** Defines a write that is applied at most once per `Idempotency-Key`. A replay returns the current record. */
export function defineWriteRoute<Id extends OperationId>(
  operationId: Id,
  { write, loadRecord }: NoInfer<WriteHandlers<Id>>,
): Route {
  return defineUserRoute(operationId, (scope, input, { request, successStatus }) => {
    function applyWrite(): Outcome {
      try {
        const actionTime = getActionTime(request);
        const recordId = runTransaction(scope.store, () => write({ ...scope, actionTime }, input));
        return { status: successStatus, loadRecord: () => loadRecord(scope, recordId) };
      } catch (error) {
        if (error instanceof ProblemError) return { error };
        throw error;
      }
    }

    const key = request.get('Idempotency-Key');
    const payload = [operationId, input.params, input.body];
    const row = claimKey(scope, key, () => ({ payload, outcome: applyWrite() }));
    if (row.payload && !isDeepStrictEqual(row.payload, payload)) {
      const detail = `Idempotency-Key ${key} was used with another payload.`;
      throw new ProblemError(422, 'idempotency_key_reused', detail);
    }
    if ('error' in row.outcome) throw row.outcome.error;
    return row.outcome.loadRecord() as OperationResult<Id>;
  });
}

function buildWriteOutcome({ outcome }: KeyRow): Schemas['WriteOutcome'] {
  return 'error' in outcome
    ? { status: outcome.error.problem.status, problem: outcome.error.problem }
    : { status: outcome.status, record: outcome.loadRecord() };
}

export const idempotencyKeyRoutes: Route[] = [
  defineUserRoute('getWriteOutcome', (scope, { params }) =>
    buildWriteOutcome(idempotencyKeys.getRow(scope, buildRowId(scope, params.key))),
  ),
  defineUserRoute('cancelWrite', (scope, { params: { key } }) => {
    const error = new ProblemError(409, 'request_cancelled', `Idempotency-Key ${key} was cancelled.`);
    return buildWriteOutcome(claimKey(scope, key, () => ({ outcome: { error } })));
  }),
];
