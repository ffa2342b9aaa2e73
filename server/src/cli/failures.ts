import { CommanderError } from 'commander';
import pg from 'pg';
import { unwrapQueryError } from '../database/errors.js';
import { ValidationError } from '../http/problems.js';
import { CsvImportError, type RowMessage } from '../modules/imports/csv/csv-errors.js';

export const EXIT_CODES = { refused: 1, usage: 2, database: 3 } as const;

/** Undefined table, undefined column. */
const MISSING_SCHEMA_SQLSTATES = ['42P01', '42703'];

export class DatabaseUnavailableError extends Error {}

interface Failure {
  exitCode: number;
  message: string;
  errors?: RowMessage[];
}

export function formatRowMessage({ row, column, message }: RowMessage): string {
  return `  Row ${row}${column ? `, column ${column}` : ''}: ${message}`;
}

export function getErrorMessage(error: unknown): string {
  // A host name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

function describeFailure(error: unknown): Failure {
  if (error instanceof CsvImportError) {
    return {
      exitCode: EXIT_CODES.refused,
      message: `Nothing was imported. ${error.message}`,
      errors: error.errors,
    };
  }
  if (error instanceof DatabaseUnavailableError)
    return { exitCode: EXIT_CODES.database, message: error.message };
  if (error instanceof ValidationError) {
    const lines = error.problem.errors?.map(({ field, message }) => `${field}: ${message}`) ?? [];
    return { exitCode: EXIT_CODES.refused, message: lines.join('\n') };
  }

  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError && MISSING_SCHEMA_SQLSTATES.includes(cause.code ?? '')) {
    return {
      exitCode: EXIT_CODES.database,
      message: 'The database schema is missing or out of date. Run "npm run migrate".',
    };
  }
  return cause === error
    ? { exitCode: EXIT_CODES.refused, message: getErrorMessage(error) }
    : { exitCode: EXIT_CODES.database, message: `PostgreSQL failed: ${getErrorMessage(cause)}` };
}

/** Prints `error` without a stack trace and returns the exit code. */
export function reportFailure(error: unknown, isJson: boolean): number {
  // Commander has already printed the help or the usage error.
  if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : EXIT_CODES.usage;

  const { exitCode, message, errors = [] } = describeFailure(error);
  console.error([message, ...errors.map(formatRowMessage)].join('\n'));
  if (isJson) console.log(JSON.stringify({ error: message, errors }, null, 2));
  return exitCode;
}
