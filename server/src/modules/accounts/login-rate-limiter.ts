import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Executor } from '../../database/connection.js';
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
      getKey: (attempt) => `${hashToken(attempt.email)}:${hashToken(attempt.clientAddress)}`,
    },
    { limiter: createLimiter('login_address', 200), getKey: (attempt) => hashToken(attempt.clientAddress) },
    { limiter: createLimiter('login_email', 100), getKey: (attempt) => hashToken(attempt.email) },
  ];

  return {
    async consumeAttempt(attempt) {
      try {
        for (const { limiter, getKey } of rules) await limiter.consume(getKey(attempt));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
        throw new ProblemError('rate_limited', `Too many failed logins; retry in ${retryAfterSeconds} s.`, {
          retryAfterSeconds,
        });
      }
    },
    async refundAttempt(attempt) {
      await Promise.all(rules.map(({ limiter, getKey }) => limiter.reward(getKey(attempt))));
    },
  };
}

/** Forgets the failed logins to `email` from every address. rate-limiter-flexible stores `<keyPrefix>:<key>`. */
export async function clearLoginAttempts(database: Executor, email: string): Promise<void> {
  const emailHash = hashToken(email.toLowerCase());
  await database.execute(sql`
    delete from rate_limits where key = ${`login_email:${emailHash}`} or starts_with(key, ${`login_pair:${emailHash}:`})`);
}
