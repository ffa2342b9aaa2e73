import type { Request } from 'express';
import type { Executor } from '../database/connection.js';
import { findActor, type Actor } from '../modules/accounts/accounts.repository.js';
import { hashToken } from '../modules/accounts/credentials.js';
import { ProblemError } from './problems.js';

export type { Actor };

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

export async function authenticateRequest(database: Executor, request: Request): Promise<Actor> {
  const token = getBearerToken(request);
  const actor = token && (await findActor(database, hashToken(token)));
  if (!actor) {
    throw new ProblemError('unauthenticated', 'The Authorization header holds no valid session token.');
  }
  return actor;
}
