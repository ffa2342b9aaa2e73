import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/connection.js';

export interface JobAttempt {
  /** True if a thrown error will not be followed by another attempt. */
  isLast: boolean;
}

/** A background job. A thrown error schedules another attempt with exponential backoff. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts: number;
  run(payload: Payload, context: ServerContext, attempt: JobAttempt): Promise<void>;
}

/** Inside a transaction, the job runs only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Executor,
  job: Job<Payload>,
  payload: Payload,
  runAt?: Date,
): Promise<void> {
  await database.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, run_at => ${runAt?.toISOString() ?? null}::timestamptz, max_attempts => ${job.maxAttempts})`,
  );
}
