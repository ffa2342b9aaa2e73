import DataLoader from 'dataloader';
import type { Request } from 'express';
import type { Executor } from '../database/connection.js';
import { findActors, type Actor } from '../modules/accounts/accounts.repository.js';
import { hashToken } from '../modules/accounts/credentials.js';
import { ProblemError } from './problems.js';

export type { Actor };

export type ActorLoader = DataLoader<string, Actor | undefined>;

/**
 * Looks up the token hashes of the requests that arrive together in one query. It caches nothing, so a session
 * that has ended is refused at once.
 */
export function createActorLoader(database: Executor): ActorLoader {
  return new DataLoader((tokenHashes) => findActors(database, tokenHashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

export async function authenticateRequest(actorLoader: ActorLoader, request: Request): Promise<Actor> {
  const token = getBearerToken(request);
  const actor = token && (await actorLoader.load(hashToken(token)));
  if (!actor) {
    throw new ProblemError('unauthenticated', 'The Authorization header holds no valid session token.');
  }
  return actor;
}
