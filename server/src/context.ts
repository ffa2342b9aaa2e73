import type { Logger } from 'pino';
import { connectDatabase, type Database } from './database/connection.js';
import { createLogger } from './logger.js';
import { createLoginRateLimiter, type LoginRateLimiter } from './modules/accounts/login-rate-limiter.js';
import type { Settings } from './settings.js';

/** The long-lived dependencies of one server process. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  database: Database;
  loginRateLimiter: LoginRateLimiter;
}

export function createServerContext(settings: Settings): ServerContext {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = connectDatabase(settings.DATABASE_URL, logger);
  return { settings, logger, database, loginRateLimiter: createLoginRateLimiter(database.$client) };
}
