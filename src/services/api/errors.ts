import type { Problem } from '@/types/api';

/** The server answered with a problem document. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
  }
}

/** The request timed out, had no route or was aborted. The server may have received it. */
export class ConnectivityError extends Error {}

/** Something other than the API answered, such as a proxy or a captive portal. */
export class UnexpectedResponseError extends Error {}

export function hasProblemCode(error: unknown, code: Problem['code']): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof ConnectivityError || error instanceof UnexpectedResponseError;
}
