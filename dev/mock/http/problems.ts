import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Problem } from '@/types/api';

type ProblemExtensions = Omit<Problem, 'title' | 'status' | 'code' | 'detail'>;

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(status: number, code: Problem['code'], detail: string, extensions?: ProblemExtensions) {
    super(detail);
    this.problem = { title: STATUS_CODES[status] ?? '', status, code, detail, ...extensions };
  }
}

export class ValidationError extends ProblemError {
  constructor(errors: NonNullable<Problem['errors']>, code: Problem['code'] = 'validation_failed') {
    super(422, code, errors.map(({ field, message }) => `${field}: ${message}`).join('; '), { errors });
  }
}

/** Express and its body parser set `status` on the error for an unreadable request. */
function convertToProblemError(error: Error & { status?: number }): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error.status === 413) return new ProblemError(413, 'body_too_large', error.message);
  if (error.status) return new ProblemError(400, 'malformed_request', error.message);
  console.error(error);
  return new ProblemError(500, 'internal_error', error.message);
}

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { problem } = convertToProblemError(error);
  response.status(problem.status).type('application/problem+json').json(problem);
};

export const handleUnknownRoute: RequestHandler = ({ method, path }) => {
  throw new ProblemError(404, 'not_found', `No mock route matches ${method} ${path}.`);
};
