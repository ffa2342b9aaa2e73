import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection failure, transaction rollback, insufficient resources, lock timeout, operator intervention. */
const TRANSIENT_SQLSTATE_CLASSES = ['08', '40', '53', '55', '57'];

/** Returns the driver's error. Drizzle's wrapper holds bound values in its message and must not be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError && TRANSIENT_SQLSTATE_CLASSES.includes(cause.code?.slice(0, 2) ?? '')
  );
}
