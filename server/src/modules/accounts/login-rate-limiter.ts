import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from '../../http/problems.js';
import { hashToken } from './credentials.js';

const WINDOW_SECONDS = 15 * 60;

export interface LoginAttempt {
  email: string;
  clientAddress: string;
}

export interface LoginRateLimiter {
  /** Counts the attempt before its password is checked, so that parallel attempts cannot pass the limit. */
  consumeAttempt(attempt: LoginAttempt): Promise<void>;
  refundAttempt(attempt: LoginAttempt): Promise<void>;
}

export function createLoginRateLimiter(pool: pg.Pool): LoginRateLimiter {
  const createLimiter = (keyPrefix: string, points: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });

  // Narrowest first: one address is refused before it can use up an account's allowance for every address.
  const rules: { limiter: RateLimiterPostgres; getKey(attempt: LoginAttempt): string }[] = [
    {
      limiter: createLimiter('login_pair', 10),
      getKey: (attempt) => `${attempt.clientAddress} ${attempt.email}`,
    },
    { limiter: createLimiter('login_address', 200), getKey: (attempt) => attempt.clientAddress },
    { limiter: createLimiter('login_email', 100), getKey: (attempt) => attempt.email },
  ];

  return {
    async consumeAttempt(attempt) {
      try {
        for (const { limiter, getKey } of rules) await limiter.consume(hashToken(getKey(attempt)));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
        throw new ProblemError('rate_limited', `Too many failed logins; retry in ${retryAfterSeconds} s.`, {
          retryAfterSeconds,
        });
      }
    },
    async refundAttempt(attempt) {
      await Promise.all(rules.map(({ limiter, getKey }) => limiter.reward(hashToken(getKey(attempt)))));
    },
  };
}
