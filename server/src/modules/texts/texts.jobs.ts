import { z } from 'zod';
import type { Executor } from '../../database/connection.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import type { TextKey } from './text-delivery.repository.js';
import { failOverdueText, submitText } from './text-delivery.service.js';

/** How long after its expiry the report of a text may still be on its way. */
const REPORT_TIMEOUT_MS = 5 * 60_000;

const textKeySchema = z.object({ tenantId: z.uuid(), id: z.uuid() });

const submitTextJob: Job<TextKey> = {
  name: 'submit_text',
  payloadSchema: textKeySchema,
  // With the backoff, the last attempt starts about 4 minutes after the first.
  maxAttempts: 6,
  run: submitText,
};

const failOverdueTextJob: Job<TextKey> = {
  name: 'fail_overdue_text',
  payloadSchema: textKeySchema,
  maxAttempts: 25,
  run: failOverdueText,
};

export const textJobs: Job[] = [submitTextJob, failOverdueTextJob];

export async function enqueueTextJobs(database: Executor, key: TextKey, expiresAt: Date): Promise<void> {
  await enqueueJob(database, submitTextJob, key);
  await enqueueJob(database, failOverdueTextJob, key, new Date(expiresAt.getTime() + REPORT_TIMEOUT_MS));
}
