import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { isTransientDatabaseError } from '../database/errors.js';
import { buildProblem, ProblemError, type Problem } from './problems.js';

/** The errors that Express and its body parser raise for an unreadable request. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499), limit: z.int().optional() });

export function sendProblem(response: Response, problem: Problem): void {
  if (problem.retryAfterSeconds !== undefined) response.set('Retry-After', String(problem.retryAfterSeconds));
  response.status(problem.status).type('application/problem+json').json(problem);
}

function convertToProblem(error: unknown, request: Request): Problem {
  if (error instanceof ProblemError) return error.problem;

  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.limit !== undefined) {
    return buildProblem(
      'body_too_large',
      `The request body exceeds the limit of ${requestError.limit} bytes.`,
    );
  }
  if (requestError) return buildProblem('malformed_request', 'The path or the JSON body cannot be decoded.');

  request.log.error({ error }, 'Request failed');
  if (isTransientDatabaseError(error))
    return buildProblem('service_unavailable', 'The database is busy or restarting; retry the request.');
  return buildProblem('internal_error', 'The server could not handle the request.');
}

/** Express identifies an error handler by its four parameters. Its own would print a query's bound values. */
export function handleError(error: unknown, request: Request, response: Response, _next: NextFunction): void {
  const problem = convertToProblem(error, request);
  if (response.headersSent) response.destroy();
  else sendProblem(response, problem);
}

export function handleUnknownRoute(request: Request, response: Response): void {
  sendProblem(response, buildProblem('not_found', `No route matches ${request.method} ${request.path}.`));
}
