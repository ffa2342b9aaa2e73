import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection failure, transaction rollback, insufficient resources, lock timeout, operator intervention. */
const TRANSIENT_SQLSTATE_CLASSES = ['08', '40', '53', '55', '57'];

/** The connection errors to which pg and pg-pool give no code. */
const CONNECTION_ERROR_MESSAGES = [
  'timeout exceeded when trying to connect',
  'Connection terminated unexpectedly',
  'Client has encountered a connection error and is not queryable',
];

/** Returns the driver's error. Drizzle's wrapper holds bound values in its message and must not be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError)
    return TRANSIENT_SQLSTATE_CLASSES.includes(cause.code?.slice(0, 2) ?? '');
  if (!(cause instanceof Error)) return false;
  return (
    ('code' in cause && ['ECONNREFUSED', 'ECONNRESET', 'EPIPE'].includes(String(cause.code))) ||
    CONNECTION_ERROR_MESSAGES.includes(cause.message)
  );
}
