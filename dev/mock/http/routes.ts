import type { Request, Response } from 'express';
import type { ServerState, UserScope } from '../scopes';
import {
  getOperation,
  type Operation,
  type OperationId,
  type OperationInput,
  type OperationResult,
} from './operations';
import { ProblemError } from './problems';

export interface Route extends Omit<Operation<OperationId>, 'parseInput'> {
  /** Returns the JSON body, or sends `response` itself. It is synchronous, so requests cannot interleave. */
  handleRequest(request: Request, state: ServerState, response: Response): unknown;
}

export function getBearerToken(request: Request): string {
  return request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
}

function authenticateRequest(request: Request, { sessionsByToken }: ServerState): UserScope {
  const session = sessionsByToken.get(getBearerToken(request));
  if (session && Date.parse(session.expiresAt) > Date.now()) return session.scope;
  throw new ProblemError(401, 'unauthenticated', 'The Authorization header holds no valid session token.');
}

export function definePublicRoute<Id extends OperationId>(
  operationId: Id,
  handle: (input: OperationInput<Id>, state: ServerState) => NoInfer<OperationResult<Id>>,
): Route {
  const { parseInput, ...operation } = getOperation(operationId);
  return { ...operation, handleRequest: (request, state) => handle(parseInput(request), state) };
}

/** Defines a route for a signed-in user. A route that changes a tenant's records uses `defineWriteRoute`. */
export function defineUserRoute<Id extends OperationId>(
  operationId: Id,
  handle: (
    scope: UserScope,
    input: OperationInput<Id>,
    context: { request: Request; state: ServerState; successStatus: number },
  ) => NoInfer<OperationResult<Id>>,
): Route {
  const { parseInput, ...operation } = getOperation(operationId);
  const { successStatus } = operation;
  return {
    ...operation,
    handleRequest: (request, state) =>
      handle(authenticateRequest(request, state), parseInput(request), { request, state, successStatus }),
  };
}

/** Defines a route for a signed-in user that reads or writes bytes, and sends its own response. */
export function defineFileRoute(
  operationId: OperationId,
  handle: (scope: UserScope, id: string, request: Request, response: Response) => void,
): Route {
  const { parseInput, ...operation } = getOperation(operationId);
  return {
    ...operation,
    handleRequest(request, state, response) {
      const scope = authenticateRequest(request, state);
      parseInput(request);
      handle(scope, String(request.params.id), request, response.status(operation.successStatus));
    },
  };
}
