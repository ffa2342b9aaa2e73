import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import { connectDatabase, type Database } from './database/connection.js';
import { createActorLoader, type ActorLoader } from './http/authentication.js';
import { createKeyedQueue, type KeyedQueue } from './http/keyed-queue.js';
import type { BroadcastEmitter } from './integrations/realtime/broadcasts.js';
import { createRelyingParty, type RelyingParty } from './integrations/oidc/relying-party.js';
import { createSmsGateway, type SmsGateway } from './integrations/sms/sms-gateway.js';
import { createFileStorage, type FileStorage } from './integrations/storage/file-storage.js';
import { createLogger } from './logger.js';
import { createLoginRateLimiter, type LoginRateLimiter } from './modules/accounts/login-rate-limiter.js';
import type { Settings } from './settings.js';

/** The long-lived dependencies of one server process. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  database: Database;
  actorLoader: ActorLoader;
  loginRateLimiter: LoginRateLimiter;
  /** Serializes the provider API's writes by tenant id. */
  enqueueProviderWrite: KeyedQueue;
  fileStorage: FileStorage;
  broadcasts: BroadcastEmitter;
  /** Undefined if the operator runs no gateway. */
  smsGateway: SmsGateway | undefined;
  /** Undefined if the operator has not set up single sign-on. */
  relyingParty: RelyingParty | undefined;
}

export function createServerContext(settings: Settings): ServerContext {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = connectDatabase(settings.DATABASE_URL, logger, {
    max: settings.DATABASE_POOL_SIZE,
    statement_timeout: settings.STATEMENT_TIMEOUT_MS,
    // Releases the locks of an instance that vanished without closing its connections.
    idle_in_transaction_session_timeout: 3 * settings.STATEMENT_TIMEOUT_MS,
  });
  return {
    settings,
    logger,
    database,
    actorLoader: createActorLoader(database),
    loginRateLimiter: createLoginRateLimiter(database.$client),
    enqueueProviderWrite: createKeyedQueue(),
    fileStorage: createFileStorage(settings),
    broadcasts: new EventEmitter(),
    smsGateway: createSmsGateway(settings),
    relyingParty: createRelyingParty(settings),
  };
}
