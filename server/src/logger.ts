import { pino, type Logger } from 'pino';
import { unwrapQueryError } from './database/errors.js';
import type { Settings } from './settings.js';

/** Keeps the type and stack only: the other properties of a PostgreSQL error hold row values. */
export function serializeError(error: unknown): { type: string; stack?: string } {
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? { type: cause.name, stack: cause.stack } : { type: typeof cause };
}

export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
